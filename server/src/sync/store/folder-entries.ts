import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../db/database';

export async function incrementRevision(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<void> {
  await transaction
    .updateTable('sync_states')
    .set({ revision: sql`revision + 1` })
    .where('account_id', '=', accountId)
    .execute();
}

/**
 * Executes `statement`, which returns `messages` rows that have no entries, and derives their list
 * rows and unread counts in the same query.
 */
export async function executeWithFolderEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  statement: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    with message as (${statement}), inserted as (
      insert into folder_entries
        (message_id, folder_id, thread_id, sorted_at, unread, has_attachments, snoozed)
      select message.id, folders.id, thread_id, sorted_at, unread, has_attachments,
        snoozed_until is not null and role is not distinct from 'inbox'
      from message
      cross join unnest(message.folder_ids) as membership (folder_id)
      join folders on folders.id = membership.folder_id
      where presence in ('present', 'unconfirmed')
      returning folder_id, unread and not snoozed as is_counted
    ), incremented_revision as (
      update sync_states set revision = revision + 1 where account_id = ${accountId}
    )
    update folders set unread_count = unread_count + counts.count
    from (select folder_id, count(*) from inserted where is_counted group by folder_id) as counts
    where folders.id = counts.folder_id
  `.execute(transaction);
}

export async function deleteFolderEntries(
  transaction: DatabaseTransaction,
  messageIds: string[],
): Promise<void> {
  await sql`
    with deleted as (
      delete from folder_entries where message_id = any(${messageIds})
      returning folder_id, unread and not snoozed as is_counted
    )
    update folders set unread_count = unread_count - counts.count
    from (select folder_id, count(*) from deleted where is_counted group by folder_id) as counts
    where folders.id = counts.folder_id
  `.execute(transaction);
}

/** Call it after changing rows of `messages`. */
export async function rebuildFolderEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  messageIds: string[],
): Promise<void> {
  if (messageIds.length === 0) return;
  await deleteFolderEntries(transaction, messageIds);
  const selection = sql`select * from messages where id = any(${messageIds})`;
  await executeWithFolderEntries(transaction, accountId, selection);
}
