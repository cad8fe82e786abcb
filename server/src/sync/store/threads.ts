import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../db/database';
import { assignThreads, type ThreadKey } from './assign-threads';
import type { FoundMessage } from './message-rows';
import { toRelation } from './sql-values';

const KEY_COLUMN_TYPES = { key_hash: 'text', thread_id: 'uuid', subject_hash: 'text' } as const;

async function mergeThreads(
  transaction: DatabaseTransaction,
  accountId: string,
  mergedThreadIds: Map<string, string>,
): Promise<void> {
  if (mergedThreadIds.size === 0) return;
  await sql`
    with merges (replaced_id, surviving_id) as (
      select * from unnest(${[...mergedThreadIds.keys()]}::uuid[], ${[...mergedThreadIds.values()]}::uuid[])
    ), merged_messages as (
      update messages set thread_id = surviving_id from merges where thread_id = replaced_id
    ), merged_entries as (
      update folder_entries set thread_id = surviving_id from merges where thread_id = replaced_id
    )
    update thread_keys set thread_id = surviving_id from merges
    where thread_id = replaced_id and account_id = ${accountId}
  `.execute(transaction);
}

function insertThreadKeys(accountId: string, keys: ThreadKey[]): RawBuilder<unknown> {
  return sql`
    insert into thread_keys (account_id, key_hash, thread_id, subject_hash)
    select ${accountId}, * from ${toRelation(keys, KEY_COLUMN_TYPES)} as thread_key
  `;
}

/** Returns the thread id of each of the new `messages`, and merges the threads that they join. */
export async function storeThreads(
  transaction: DatabaseTransaction,
  accountId: string,
  messages: FoundMessage[],
): Promise<string[]> {
  const keysByMessage = messages.map((message) => message.threadKeys);
  const keyHashes = keysByMessage.flat().map((key) => key.key_hash);
  // One index probe for each key, as in findMessageStates.
  const { rows: storedKeys } = await sql<ThreadKey>`
    select key_hash, thread_id, subject_hash
    from unnest(${[...new Set(keyHashes)]}::text[]) as value
    cross join lateral (
      select * from thread_keys where account_id = ${accountId} and key_hash = value offset 0
    ) as thread_key
  `.execute(transaction);
  const { threadIds, changedKeys, mergedThreadIds } = assignThreads(keysByMessage, storedKeys);

  await mergeThreads(transaction, accountId, mergedThreadIds);
  // The account's lock rules out a conflict of new keys, and checking for one slows the insert.
  const storedHashes = new Set(storedKeys.map((key) => key.key_hash));
  const updatedKeys = changedKeys.filter((key) => storedHashes.has(key.key_hash));
  const newKeys = changedKeys.filter((key) => !storedHashes.has(key.key_hash));
  await sql`
    with updated as (
      ${insertThreadKeys(accountId, updatedKeys)}
      on conflict (account_id, key_hash) do update set subject_hash = excluded.subject_hash
    )
    ${insertThreadKeys(accountId, newKeys)}
  `.execute(transaction);
  return threadIds;
}
