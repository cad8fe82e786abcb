import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../db/database';
import type { FoundMessage } from './message-rows';
import { toRelation } from './sql-values';

/** Bounds the text that a new message makes PostgreSQL rewrite. */
const MAX_DAY_TEXT_BYTES = 65_536;

/** Unlike `1 day`, this does not depend on the session's time zone. */
export const ONE_DAY = sql`interval '24 hours'`;
const START_OF_ARRIVAL_DAY = sql`date_trunc('day', received_at, 'UTC')`;
const KEY_COLUMN_TYPES = { received_at: 'timestamptz', message_id: 'uuid' } as const;

export interface SearchEntryKey {
  received_at: Date;
  message_id: string;
}

/** Null where `text` is null, or its distinct words exceed MAX_DAY_TEXT_BYTES. */
function selectDistinctWords(text: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select string_agg(word, ' ')
    from (select distinct unnest(string_to_array(replace(${text}, ${'\n'}, ' '), ' ')) as word) as words
    having sum(octet_length(word) + 1) <= ${MAX_DAY_TEXT_BYTES}
  )`;
}

/** `entries` names a relation with the columns of `search_entries`. */
function appendToSearchDays(entries: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    insert into search_days (account_id, starts_at, search_text)
    select account_id, starts_at, ${selectDistinctWords(sql`day_text`)}
    from (
      select account_id, ${START_OF_ARRIVAL_DAY} as starts_at, string_agg(search_text, ' ') as day_text
      from ${entries} group by 1, 2
    ) as day
    on conflict (account_id, starts_at) do update
      set search_text = ${selectDistinctWords(sql`search_days.search_text || ' ' || excluded.search_text`)}
  `;
}

export async function insertSearchEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  messages: FoundMessage[],
): Promise<void> {
  const entries = messages.map(({ row, searchText }) => ({
    received_at: row.received_at,
    message_id: row.id,
    search_text: searchText,
  }));
  await sql`
    with inserted as (
      insert into search_entries (account_id, received_at, message_id, search_text)
      select ${accountId}, *
      from ${toRelation(entries, { ...KEY_COLUMN_TYPES, search_text: 'text' })} as entry
      returning *
    )
    ${appendToSearchDays(sql`inserted`)}
  `.execute(transaction);
}

/** Also rebuilds the days of `keys`, so that no text of a deleted message remains. */
export async function deleteSearchEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  keys: SearchEntryKey[],
): Promise<void> {
  const deletedKeys = toRelation(keys, KEY_COLUMN_TYPES);
  const days = sql`(select distinct ${START_OF_ARRIVAL_DAY} as starts_at from ${deletedKeys} as entry)`;
  await sql`
    with deleted_days as (
      delete from search_days where account_id = ${accountId} and starts_at in ${days}
    )
    delete from search_entries
    where account_id = ${accountId} and (received_at, message_id) in ${deletedKeys}
  `.execute(transaction);
  await sql`
    with remaining as (
      select entry.* from ${days} as day
      join search_entries as entry on account_id = ${accountId}
        and received_at >= starts_at and received_at < starts_at + ${ONE_DAY}
    )
    ${appendToSearchDays(sql`remaining`)}
  `.execute(transaction);
}
