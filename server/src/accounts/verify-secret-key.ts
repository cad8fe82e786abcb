import type { ServerParts } from '../context';
import { SettingsError } from '../runtime/settings';
import { decryptCredentials } from './credentials';

/** A server with the wrong key would fail on every account, and write rows under a second key. */
export async function verifySecretKey({
  db,
  secrets,
}: Pick<ServerParts, 'db' | 'secrets'>): Promise<void> {
  const account = await db
    .selectFrom('mail_accounts')
    .selectAll()
    .orderBy('created_at')
    .limit(1)
    .executeTakeFirst();
  try {
    if (account) decryptCredentials(secrets, account);
  } catch {
    throw new SettingsError(
      'SECRET_KEY does not decrypt the stored credentials. To change keys, set PREVIOUS_SECRET_KEY to the old one.',
    );
  }
}
