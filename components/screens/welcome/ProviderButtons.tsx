import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequestConsent } from '../../../hooks/useConsent';
import { useSignInProviders } from '../../../hooks/useSignIn';
import { ACCOUNT_KIND_ICONS } from '../../settings/accountKindIcons';
import { AppText, TextButton } from '../../ui';

export function ProviderButtons() {
  const { t } = useTranslation('consent');
  const providers = useSignInProviders();
  const { mutate: requestConsent, isPending, variables: purpose } = useRequestConsent();

  return (
    // The reserved height keeps the form in place when the providers arrive.
    <View className="min-h-36 gap-2.5">
      {providers.length > 0 && (
        <AppText className="pt-1 text-center text-sm text-muted">{t('or')}</AppText>
      )}
      {providers.map((provider) => (
        <TextButton
          key={provider}
          variant="secondary"
          icon={ACCOUNT_KIND_ICONS[provider]}
          label={t('continueWith', { provider: t(`providers.${provider}`) })}
          busy={isPending && purpose.provider === provider}
          disabled={isPending && purpose.provider !== provider}
          onPress={() => requestConsent({ type: 'signIn', provider })}
        />
      ))}
    </View>
  );
}
