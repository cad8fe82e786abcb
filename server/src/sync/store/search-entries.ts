import { foldSearchText } from '@letterdone/core';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseTransaction } from '../../db/database';
import type { Tables } from '../../db/tables';
import { toStorableText, type FoundMessage } from './message-rows';
import { toRecordset } from './sql-values';

/** Bounds the text that a new message makes PostgreSQL rewrite. */
const MAX_DAY_TEXT_BYTES = 65_536;

const START_OF_ARRIVAL_DAY = sql`date_trunc('day', received_at, 'UTC')`;

export type SearchEntryKey = Omit<Tables['search_entries'], 'search_text'>;

function createSearchEntry({ row, source }: FoundMessage) {
  const recipients = [...source.headers.to, ...source.headers.cc];
  const recipientText = recipients.map(({ name, address }) => `${name} ${address}`).join(' ');
  const senderText = `${row.from_name} ${row.from_address}`.replaceAll('\n', ' ');
  return {
    message_id: row.id,
    received_at: row.received_at,
    search_text: foldSearchText(`${senderText}\n${row.subject} ${toStorableText(recipientText)}`),
  };
}

/** `entries` names a relation with the columns of `search_entries`. Null text stays null. */
function appendToSearchDays(entries: RawBuilder<unknown>): RawBuilder<unknown> {
  const limitLength = (text: RawBuilder<unknown>) =>
    sql`case when octet_length(${text}) <= ${MAX_DAY_TEXT_BYTES} then ${text} end`;
  return sql`
    insert into search_days (account_id, starts_at, search_text)
    select account_id, ${START_OF_ARRIVAL_DAY}, ${limitLength(sql`string_agg(search_text, ' ')`)}
    from ${entries} group by 1, 2
    on conflict (account_id, starts_at) do update
      set search_text = ${limitLength(sql`search_days.search_text || ' ' || excluded.search_text`)}
  `;
}

export async function insertSearchEntries(
  transaction: DatabaseTransaction,
  accountId: string,
  messages: FoundMessage[],
): Promise<void> {
  await sql`
    with inserted as (
      insert into search_entries (account_id, received_at, message_id, search_text)
      select ${accountId}, received_at, message_id, search_text
      from ${toRecordset('search_entries', messages.map(createSearchEntry))}
      returning *
    )
    ${appendToSearchDays(sql`inserted`)}
  `.execute(transaction);
}

/** Also rebuilds the days of `keys`, so that no text of a deleted message remains. */
export async function deleteSearchEntries(
  transaction: DatabaseTransaction,
  keys: SearchEntryKey[],
): Promise<void> {
  const deletedKeys = toRecordset('search_entries', keys);
  const affectedDays = sql`select account_id, ${START_OF_ARRIVAL_DAY} from ${deletedKeys}`;
  await sql`
    with deleted_days as (
      delete from search_days where (account_id, starts_at) in (${affectedDays})
    )
    delete from search_entries
    where (account_id, received_at, message_id) in (
      select account_id, received_at, message_id from ${deletedKeys}
    )
  `.execute(transaction);
  await sql`
    with remaining as (
      select entry.* from (${affectedDays} group by 1, 2) as day (account_id, starts_at)
      join search_entries as entry on entry.account_id = day.account_id
        and received_at >= starts_at and received_at < starts_at + interval '24 hours'
    )
    ${appendToSearchDays(sql`remaining`)}
  `.execute(transaction);
}
