import {
  ApiError,
  type ConsentGrant,
  type ConsentRequest,
  type ConsentStart,
  type OAuthProvider,
} from '@letterdone/core';
import type { ServerContext } from '../context';
import { ProviderError } from '../providers/provider-error';
import { consumeConsentState, createConsentState } from './consent-states';
import { verifyIdToken, type ProviderIdentity } from './id-tokens';
import { getOAuthClient } from './oauth-client';
import { requestTokens, type TokenResponse } from './token-requests';
import { VENDOR_POLICIES } from './vendor-policies';

interface MailboxConsent {
  userId: string;
  /** Preselects the mailbox that signs in again. */
  loginHint?: string;
}

interface RedeemedConsent {
  provider: OAuthProvider;
  identity: ProviderIdentity;
  tokens: TokenResponse;
}

function requireAllowedReturnUrl({ webApp, otherAppUrls }: ServerContext, returnUrl: string): void {
  const appUrls = ['letterdone://', webApp.url, ...otherAppUrls];
  if (appUrls.some((appUrl) => returnUrl === `${appUrl}consent`)) return;
  throw new ApiError('invalid_request', 'returnUrl is not an address of the app', {
    field: 'returnUrl',
  });
}

function getScopeParameters(
  provider: OAuthProvider,
  mailbox: MailboxConsent | null,
): Record<string, string> {
  const policy = VENDOR_POLICIES[provider];
  if (!mailbox) return { scope: policy.signInScopes.join(' '), prompt: 'select_account' };
  return {
    scope: [...policy.supportingScopes, ...policy.mailScopes].join(' '),
    ...policy.mailboxParameters,
    ...(mailbox.loginHint && { login_hint: mailbox.loginHint, prompt: policy.reauthPrompt }),
  };
}

/** Without `mailbox`, the consent is a sign-in and asks for identity only. */
export async function startConsent(
  context: ServerContext,
  request: ConsentRequest,
  mailbox: MailboxConsent | null,
): Promise<ConsentStart> {
  const client = getOAuthClient(context, request.provider);
  requireAllowedReturnUrl(context, request.returnUrl);
  const { state, nonce } = await createConsentState(context, request, mailbox?.userId ?? null);
  const parameters = new URLSearchParams({
    response_type: 'code',
    client_id: client.clientId,
    redirect_uri: client.redirectUri,
    code_challenge: request.codeChallenge,
    code_challenge_method: 'S256',
    state,
    nonce,
    ...getScopeParameters(request.provider, mailbox),
  });
  return { authorizationUrl: `${client.authorizationUrl}?${parameters.toString()}`, state };
}

/** While an account is being connected, a ProviderError gets the codes of a failed test-connect. */
export function throwConnectionError(error: unknown): never {
  throw error instanceof ProviderError ? error.toConnectionError() : error;
}

export async function redeemConsent(
  context: ServerContext,
  grant: ConsentGrant,
  userId: string | null,
): Promise<RedeemedConsent> {
  const { provider, nonce } = await consumeConsentState(context, grant, userId);
  const client = getOAuthClient(context, provider);
  const tokens = await requestTokens(client, {
    grant_type: 'authorization_code',
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: client.redirectUri,
  }).catch(throwConnectionError);
  return { provider, tokens, identity: await verifyIdToken(client, tokens.id_token ?? '', nonce) };
}
