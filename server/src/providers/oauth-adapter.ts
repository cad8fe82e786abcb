import type { MailProvider } from './mail-provider';

/**
 * Resolves with a valid access token, or rejects with a ProviderError. After a 401, pass the
 * `rejectedToken` to get a new one.
 */
export type AccessTokenSource = (rejectedToken?: string) => Promise<string>;

export interface MailboxProfile {
  /** Lower case. */
  address: string;
  maxMessageBytes: number;
}

export interface OAuthAdapter {
  /** Reads the mailbox once. Rejects with the ApiError `mailbox_unavailable` or a ProviderError. */
  testConnection(getAccessToken: AccessTokenSource): Promise<MailboxProfile>;
  createProvider(login: { address: string; getAccessToken: AccessTokenSource }): MailProvider;
}
