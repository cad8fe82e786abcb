import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logoImage from '../../../assets/images/logo.png';
import { useSignInLinkHandler } from '../../../hooks/useSignIn';
import { isRequestedAddress } from '../../../store/requestedSignIn';
import { AppText, Backdrop } from '../../ui';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { LinkConfirmation } from './LinkConfirmation';
import { ProviderButtons } from './ProviderButtons';

// Classes cannot override the intrinsic size that the browser sets inline.
const logoStyle = { width: 84, height: 84, alignSelf: 'center' } as const;

type SignInStep = { name: 'email' } | { name: 'link' | 'code'; email: string; code?: string };

export function WelcomeScreen() {
  const { t } = useTranslation(['welcome', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  const [emailText, setEmailText] = useState('');
  const [step, setStep] = useState<SignInStep>({ name: 'email' });
  const showEmailStep = () => setStep({ name: 'email' });

  useSignInLinkHandler((link) => {
    void isRequestedAddress(link.email).then((isRequested) =>
      setStep({ name: isRequested ? 'code' : 'link', ...link }),
    );
  });

  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" className="flex-1" style={{ paddingTop: top }}>
        <ScrollView
          contentContainerClassName="grow justify-center"
          keyboardShouldPersistTaps="handled"
        >
          <View
            className="w-full max-w-md gap-2 self-center px-6 pt-6"
            style={{ paddingBottom: bottom + 24 }}
          >
            <Image source={logoImage} alt="" aria-hidden style={logoStyle} />
            <AppText role="heading" className="pt-3 text-center font-bold text-3xl">
              {step.name === 'email' ? t('common:appName') : t(`${step.name}.title`)}
            </AppText>
            {step.name === 'link' && (
              <LinkConfirmation
                email={step.email}
                onConfirm={() => setStep({ ...step, name: 'code' })}
                onChangeAddress={showEmailStep}
              />
            )}
            {step.name === 'code' && (
              <CodeForm
                key={step.code}
                email={step.email}
                linkCode={step.code}
                onChangeAddress={showEmailStep}
              />
            )}
            {step.name === 'email' && (
              <>
                <AppText className="pb-12 text-center text-lg text-secondary">
                  {t('tagline')}
                </AppText>
                <EmailForm
                  value={emailText}
                  onChangeText={setEmailText}
                  onMailSent={(email) => setStep({ name: 'code', email })}
                />
                <ProviderButtons />
              </>
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}
