import type { MailAccountRow } from '../db/tables/accounts';
import type { ImapLogin } from '../providers/imap/imap-adapter';
import type { Secrets } from '../runtime/secrets';

export type AccountCredentials = { kind: 'imap'; login: ImapLogin };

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
