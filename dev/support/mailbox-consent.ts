import { endpoints, type ConsentGrant, type OAuthProvider } from '@letterdone/core';
import type { IMAPServer } from 'imapkit';
import { createHash, randomBytes } from 'node:crypto';
import type { ApiCaller } from './api-caller';

interface MailboxConsent {
  provider: OAuthProvider;
  address: string;
  /** Set to sign in to a linked account again. */
  accountId?: string;
}

/** Runs the consent flow against a Google or Microsoft stand-in, without a browser. */
export async function requestMailboxGrant(
  callApi: ApiCaller,
  imapkit: IMAPServer,
  { provider, address, accountId }: MailboxConsent,
): Promise<ConsentGrant> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  const { authorizationUrl, state } = await callApi(endpoints.startMailboxConsent, {
    body: { provider, accountId, codeChallenge, returnUrl: 'letterdone://consent' },
  });

  imapkit.control.queueOAuthDecision({ decision: 'approve', user: address });
  const url = new URL(authorizationUrl);
  url.searchParams.set('login_hint', address);
  const { headers } = await fetch(url, { redirect: 'manual' });
  const code = new URL(headers.get('Location') ?? url).searchParams.get('code');
  if (!code)
    throw new Error(`The ${provider} stand-in returned no authorization code for ${address}`);
  return { code, codeVerifier, state };
}
