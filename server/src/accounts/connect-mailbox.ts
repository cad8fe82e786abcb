import { ApiError, type ConsentGrant, type ImapAccountInput } from '@letterdone/core';
import type { ServerContext } from '../context';
import { redeemConsent, throwConnectionError } from '../oauth/consent';
import { convertTokenResponse } from '../oauth/token-requests';
import { hasMailScopes } from '../oauth/vendor-policies';
import type { AccountCredentials } from './credentials';

/** A mailbox whose credentials have just passed the test-connect. */
export interface ConnectedMailbox {
  address: string;
  senderName: string;
  credentials: AccountCredentials;
  maxMessageBytes: number | null;
}

export async function connectImapMailbox(
  { providers }: ServerContext,
  input: ImapAccountInput,
): Promise<ConnectedMailbox> {
  const { login, maxMessageBytes } = await providers.imap.testConnection(input);
  return {
    address: input.address,
    senderName: '',
    credentials: { kind: 'imap', login },
    maxMessageBytes,
  };
}

export async function connectOAuthMailbox(
  context: ServerContext,
  userId: string,
  grant: ConsentGrant,
): Promise<ConnectedMailbox> {
  const { provider, identity, tokens: response } = await redeemConsent(context, grant, userId);
  if (!response.refresh_token || !hasMailScopes(provider, response.scope)) {
    throw new ApiError('scopes_missing', 'The consent lacks a mail scope or offline access');
  }
  const tokens = convertTokenResponse(response, response.refresh_token, context.clock.now());
  const profile = await context.providers[provider]
    .testConnection(() => Promise.resolve(tokens.accessToken))
    .catch(throwConnectionError);
  return { ...profile, senderName: identity.name, credentials: { kind: provider, tokens } };
}
