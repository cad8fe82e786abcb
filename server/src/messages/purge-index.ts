import { sql, type RawBuilder } from 'kysely';
import type { Database, DatabaseTransaction } from '../db/database';
import { lockAccounts } from '../sync/account-state';
import { deleteSearchEntries, type SearchEntryKey } from '../sync/store/search-entries';

/** For this long, a repeated action is recognised and a restored message gets its id back. */
const RETENTION_MS = 30 * 24 * 60 * 60_000;

async function purgeMessages(
  transaction: DatabaseTransaction,
  accountId: string,
  isExpired: RawBuilder<boolean>,
): Promise<void> {
  await lockAccounts(transaction, [accountId]);
  const { rows } = await sql<SearchEntryKey>`
    with purged as (
      delete from messages where account_id = ${accountId} and ${isExpired}
      returning received_at, id, thread_id
    ), purged_keys as (
      delete from thread_keys
      where account_id = ${accountId} and thread_id in (select thread_id from purged)
        and not exists (
          select id from messages where thread_id = thread_keys.thread_id and not ${isExpired}
        )
    )
    select received_at, id as message_id from purged
  `.execute(transaction);
  await deleteSearchEntries(transaction, accountId, rows);
}

export async function purgeMailIndex(db: Database, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  await db.deleteFrom('message_actions').where('finished_at', '<', cutoff).execute();
  const isExpired = sql<boolean>`(presence = 'gone' and presence_changed_at < ${cutoff})`;
  const accounts = await db
    .selectFrom('messages')
    .select('account_id')
    .distinct()
    .where(isExpired)
    .execute();
  for (const { account_id: accountId } of accounts) {
    await db
      .transaction()
      .execute((transaction) => purgeMessages(transaction, accountId, isExpired));
  }
}
