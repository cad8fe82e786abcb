import type { OAuthProvider } from '@letterdone/core';
import type { MailAccountRow } from '../db/tables/accounts';
import type { OAuthTokens } from '../oauth/token-requests';
import type { ImapLogin } from '../providers/imap/imap-adapter';
import type { Secrets } from '../runtime/secrets';

export type AccountCredentials =
  { kind: 'imap'; login: ImapLogin } | { kind: OAuthProvider; tokens: OAuthTokens };

export function encryptCredentials(
  secrets: Secrets,
  accountId: string,
  credentials: AccountCredentials,
): Buffer {
  return secrets.encrypt(JSON.stringify(credentials), accountId);
}

export function decryptCredentials(secrets: Secrets, account: MailAccountRow): AccountCredentials {
  return JSON.parse(
    secrets.decrypt(account.encrypted_credentials, account.id).toString(),
  ) as AccountCredentials;
}

export function isSameImapLogin(first: AccountCredentials, second: AccountCredentials): boolean {
  if (first.kind !== 'imap' || second.kind !== 'imap') return false;
  return (
    first.login.imap.host === second.login.imap.host &&
    first.login.imap.port === second.login.imap.port &&
    first.login.username.toLowerCase() === second.login.username.toLowerCase()
  );
}
