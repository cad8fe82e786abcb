import { sql } from 'kysely';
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

/** Derives the list rows and unread counts of messages that have no entries yet. */
export async function insertFolderEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  messageIds: string[],
): Promise<void> {
  await sql`
    with inserted as (
      insert into folder_entries
        (message_id, folder_id, thread_id, sorted_at, unread, has_attachments, snoozed)
      select messages.id, folders.id, thread_id, sorted_at, unread, has_attachments,
        snoozed_until is not null and role is not distinct from 'inbox'
      from messages
      cross join unnest(messages.folder_ids) as membership (folder_id)
      join folders on folders.id = membership.folder_id
      where messages.id = any(${messageIds}) and presence in ('present', 'unconfirmed')
      returning folder_id, unread and not snoozed as is_counted
    ), incremented_revision as (
      update sync_states set revision = revision + 1 where account_id = ${accountId}
    )
    update folders set unread_count = unread_count + counts.count
    from (select folder_id, count(*) from inserted where is_counted group by folder_id) as counts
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
  await sql`
    with deleted as (
      delete from folder_entries where message_id = any(${messageIds})
      returning folder_id, unread and not snoozed as is_counted
    )
    update folders set unread_count = unread_count - counts.count
    from (select folder_id, count(*) from deleted where is_counted group by folder_id) as counts
    where folders.id = counts.folder_id
  `.execute(transaction);
  await insertFolderEntries(transaction, accountId, messageIds);
}
