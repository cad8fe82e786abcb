import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clearSignInLink, useSignInLinkStore } from '../../../store/signInLink';
import { AppText, Backdrop } from '../../ui';
import { AppLogo } from './AppLogo';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function WelcomeScreen() {
  const { t } = useTranslation(['welcome', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  const link = useSignInLinkStore((state) => state.link);
  const [emailText, setEmailText] = useState('');
  const [mailedAddress, setMailedAddress] = useState<string | null>(null);
  const codeAddress = link?.email ?? mailedAddress;

  function returnToEmailForm() {
    clearSignInLink();
    setMailedAddress(null);
  }

  return (
    <Backdrop>
      <KeyboardAvoidingView behavior="padding" className="flex-1" style={{ paddingTop: top }}>
        <ScrollView
          contentContainerClassName="grow justify-center"
          keyboardShouldPersistTaps="handled"
        >
          <View
            className="w-full max-w-md gap-2 self-center px-6 pt-6"
            style={{ paddingBottom: bottom + 40 }}
          >
            <AppLogo />
            <AppText role="heading" className="pt-3 text-center font-bold text-3xl">
              {codeAddress ? t('code.title') : t('common:appName')}
            </AppText>
            {codeAddress ? (
              <CodeForm
                key={link?.code}
                email={codeAddress}
                linkCode={link?.code}
                onChangeAddress={returnToEmailForm}
              />
            ) : (
              <>
                <AppText className="pb-12 text-center text-lg text-secondary">
                  {t('tagline')}
                </AppText>
                <EmailForm
                  value={emailText}
                  onChangeText={setEmailText}
                  onMailSent={setMailedAddress}
                />
              </>
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Backdrop>
  );
}
