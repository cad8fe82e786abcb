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

/** Derives the list rows and unread counts of the `messages` rows that `source` returns. */
export async function insertFolderEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  source: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    with message as (${source}), inserted as (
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

/** Call it after changing rows of `messages`, or pass the statement that changes and returns them. */
export async function rebuildFolderEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  messageIds: string[],
  changedRows: RawBuilder<unknown> = sql`select * from messages where id = any(${messageIds})`,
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
  await insertFolderEntries(transaction, accountId, changedRows);
}
