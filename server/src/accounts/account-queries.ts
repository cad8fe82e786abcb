import { ApiError, type MailAccount } from '@letterdone/core';
import type { Database } from '../db/database';
import type { MailAccountRow } from '../db/tables/accounts';

type AccountChanges = Partial<
  Pick<MailAccount, 'displayName' | 'senderName' | 'colour' | 'signature'>
>;

export function createAccountNotFoundError(accountId: string): ApiError {
  return new ApiError('not_found', `No account has the id ${accountId}`);
}

export function convertAccountRow(row: MailAccountRow): MailAccount {
  return {
    id: row.id,
    userId: row.user_id,
    kind: row.kind,
    address: row.address,
    displayName: row.display_name,
    senderName: row.sender_name,
    colour: row.colour,
    signature: row.signature,
    imapHost: row.imap_host,
    imapPort: row.imap_port,
    smtpHost: row.smtp_host,
    smtpPort: row.smtp_port,
    tls: row.tls,
    maxMessageBytes: row.max_message_bytes,
    status: row.status,
    lastSyncAt: row.last_sync_at?.toISOString() ?? null,
    syncing: !row.first_sync_done,
  };
}

export function listAccountRows(db: Database, userId: string): Promise<MailAccountRow[]> {
  return db
    .selectFrom('mail_accounts')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .execute();
}

/** Throws `not_found` for an unknown id, and for another user's. */
export function getAccountRow(
  db: Database,
  userId: string,
  accountId: string,
): Promise<MailAccountRow> {
  return db
    .selectFrom('mail_accounts')
    .selectAll()
    .where('user_id', '=', userId)
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(() => createAccountNotFoundError(accountId));
}

export function updateAccountRow(
  db: Database,
  userId: string,
  accountId: string,
  changes: AccountChanges,
): Promise<MailAccountRow> {
  return (
    db
      .updateTable('mail_accounts')
      // `id` keeps the SET list non-empty when `changes` is empty.
      .set({
        id: accountId,
        display_name: changes.displayName,
        sender_name: changes.senderName,
        colour: changes.colour,
        signature: changes.signature,
      })
      .where('user_id', '=', userId)
      .where('id', '=', accountId)
      .returningAll()
      .executeTakeFirstOrThrow(() => createAccountNotFoundError(accountId))
  );
}
