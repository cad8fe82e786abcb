import type { OAuthProvider } from '@letterdone/core';
import { AuthRequest } from 'expo-auth-session';
import { readValue, removeValues, writeValues } from '../../store/deviceStorage';
import { getDeviceKey } from '../../store/storageKeys';
import { getDeviceRegion } from '../../utils/deviceRegion';
import type { Backend } from '../api/backend';
import { getConsentReturnUrl, openConsentPage } from './consentBrowser';

const PENDING_CONSENT_KEY = getDeviceKey('pending-consent');

export type ConsentPurpose =
  | { type: 'signIn' | 'link'; provider: OAuthProvider }
  | { type: 'reauth'; provider: OAuthProvider; accountId: string };

/** The query parameters of the return address. */
export interface ConsentResponse {
  state?: string;
  code?: string;
  error?: string;
}

interface PendingConsent {
  purpose: ConsentPurpose;
  state: string;
  codeVerifier: string;
}

/** Shows the provider's consent page. Resolves to null if the page closed without a response. */
export async function requestConsent(
  backend: Backend,
  purpose: ConsentPurpose,
): Promise<ConsentResponse | null> {
  const returnUrl = getConsentReturnUrl();
  // The server is the OAuth client, so it supplies the client id, the URL and the state.
  const request = new AuthRequest({ clientId: '', redirectUri: returnUrl });
  await request.getAuthRequestConfigAsync();
  const { codeChallenge, codeVerifier } = request;
  if (!codeChallenge || !codeVerifier) throw new Error('AuthRequest created no PKCE pair');

  const body = { provider: purpose.provider, codeChallenge, returnUrl };
  const accountId = purpose.type === 'reauth' ? purpose.accountId : undefined;
  const { authorizationUrl, state } =
    purpose.type === 'signIn'
      ? await backend.startProviderSignIn({ body: { ...body, region: getDeviceRegion() } })
      : await backend.startMailboxConsent({ body: { ...body, accountId } });
  request.state = state;

  // Stored, because the response can arrive in a new process or a reloaded page.
  const pendingConsent: PendingConsent = { purpose, state, codeVerifier };
  await writeValues([[PENDING_CONSENT_KEY, pendingConsent]]);
  const result = await openConsentPage(request, authorizationUrl);
  return 'params' in result ? result.params : null;
}

/** Null unless this device requested the consent that has `state`. */
export async function findPendingConsent(
  state: string | undefined,
): Promise<PendingConsent | null> {
  const pendingConsent = await readValue<PendingConsent>(PENDING_CONSENT_KEY);
  return pendingConsent?.state === state ? pendingConsent : null;
}

export function removePendingConsent(): Promise<void> {
  return removeValues([PENDING_CONSENT_KEY]);
}
