import { ApiError } from '@letterdone/core';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompleteConsent, useRequestConsent } from '../../../hooks/useConsent';
import { useErrorText } from '../../../hooks/useErrorText';
import { useSessionStore } from '../../../store/session';
import type { StackScreenProps } from '../../navigation/routes';
import { ErrorState, LoadingState, ScreenFrame } from '../../ui';

/** The usual messages of these codes are about IMAP passwords and hosts. */
function getConsentMessageKey(error: Error) {
  if (!(error instanceof ApiError)) return undefined;
  return error.code === 'sign_in_failed' || error.code === 'server_unreachable'
    ? error.code
    : undefined;
}

/** The return address of a provider's consent page. It exists with and without a session. */
export function ConsentScreen({ navigation, route }: StackScreenProps<'Consent'>) {
  const { t } = useTranslation('consent');
  const getErrorText = useErrorText();
  const isSignedIn = useSessionStore(({ session }) => session !== null);
  const { completeConsent, error, purpose } = useCompleteConsent();
  const consentRequest = useRequestConsent();
  const { state, code, error: consentError } = route.params ?? {};

  const leaveScreen = useEffectEvent(() => {
    // After a sign-in, the new session replaces this screen.
    if (!code) navigation.goBack();
    else if (isSignedIn) navigation.popTo('Tabs', { screen: 'Inbox' });
  });
  // Android delivers a response twice, so this depends on its values and not on `route.params`.
  useEffect(() => {
    completeConsent({ state, code, error: consentError }, { onSuccess: () => leaveScreen() });
  }, [completeConsent, state, code, consentError]);

  const messageKey = error && getConsentMessageKey(error);
  return (
    <ScreenFrame
      title={purpose ? t(`providers.${purpose.provider}`) : undefined}
      onBack={() => navigation.goBack()}
    >
      {error && !consentRequest.isPending ? (
        <ErrorState
          title={getErrorText(error).title}
          message={messageKey ? t(`messages.${messageKey}`) : getErrorText(error).message}
          onRetry={purpose ? () => consentRequest.mutate(purpose) : undefined}
        />
      ) : (
        <LoadingState message={t('connecting')} />
      )}
    </ScreenFrame>
  );
}
