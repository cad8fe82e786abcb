import { ApiError, consentErrorSchema, type ConsentGrant } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { i18n } from '../locales';
import { applySavedAccount } from '../services/account/accountChanges';
import type { Backend } from '../services/api/backend';
import {
  findPendingConsent,
  removePendingConsent,
  requestConsent,
  type ConsentPurpose,
  type ConsentResponse,
} from '../services/account/consent';
import { showErrorToast } from '../services/api/errorText';
import { startSession } from '../services/account/session';
import { getDeviceLocale } from '../utils/deviceRegion';
import { hideToast, showToast } from '../utils/toast';
import { useServices } from './useServices';

function showCancelledToast(): void {
  showToast({
    tone: 'info',
    title: i18n.t('cancelled.title', { ns: 'consent' }),
    message: i18n.t('cancelled.message', { ns: 'consent' }),
  });
}

/** Opens a provider's consent page. The Consent screen handles the response. */
export function useRequestConsent() {
  const { backend } = useServices();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (purpose: ConsentPurpose) => requestConsent(backend, purpose),
    // Android can report no response and then deliver it as a link, which opens the same screen.
    onSuccess: (response) =>
      response ? navigation.navigate('Consent', response) : showCancelledToast(),
    onError: showErrorToast,
  });
}

async function redeemGrant(
  backend: Backend,
  purpose: ConsentPurpose,
  grant: ConsentGrant,
): Promise<void> {
  if (purpose.type === 'signIn') {
    return startSession(
      await backend.signInWithProvider({ body: { ...grant, ...getDeviceLocale() } }),
    );
  }
  const account =
    purpose.type === 'reauth'
      ? await backend.reauthenticateAccount({ params: { id: purpose.accountId }, body: grant })
      : await backend.linkAccount({ body: { ...grant, kind: purpose.provider } });
  applySavedAccount(account);
  showToast({ title: i18n.t('connected', { ns: 'accounts', address: account.address }) });
}

/** Acts on a provider's response. `purpose` is set once the response matches a request. */
export function useCompleteConsent() {
  const { backend } = useServices();
  const [purpose, setPurpose] = useState<ConsentPurpose | null>(null);

  async function completeConsent({ state, code, error }: ConsentResponse): Promise<void> {
    const pendingConsent = await findPendingConsent(state);
    hideToast();
    if (!pendingConsent)
      throw new ApiError('invalid_oauth_state', 'state matches no request of this device');
    setPurpose(pendingConsent.purpose);

    const consentError = consentErrorSchema.safeParse(error).data;
    if (code) {
      await redeemGrant(backend, pendingConsent.purpose, {
        code,
        state: pendingConsent.state,
        codeVerifier: pendingConsent.codeVerifier,
      });
    } else if (consentError === 'cancelled') {
      showCancelledToast();
    } else {
      const errorCode =
        consentError === 'admin_approval_required' ? consentError : 'sign_in_failed';
      throw new ApiError(errorCode, `The consent ended with the error ${consentError}`);
    }
    await removePendingConsent();
  }

  const { mutate, error } = useMutation({ mutationFn: completeConsent });
  return { completeConsent: mutate, error, purpose };
}
