import { foldSearchText, getSearchWords } from '@letterdone/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import { mergeLazily, orderLazily } from '../db/ordered-rows';
import type { ProviderSearchQuery } from '../providers/search-query';
import { ONE_DAY } from '../sync/store/search-entries';
import { HEADER_COLUMN_LIST, type HeaderRow } from './message-headers';
import type { PagePosition } from './page-cursor';

export interface SearchRequest {
  query: ProviderSearchQuery;
  /** Results sort by arrival time, so `sortedAt` is the `received_at` of the previous page's last row. */
  position: PagePosition | undefined;
  rowCount: number;
}

/** SQL condition on `messages`. Mail clients delete a folder by moving it under Trash. */
export const IS_SEARCHABLE = sql<boolean>`(
  presence in ('present', 'unconfirmed') and not exists (
    select from folders as folder join folders as excluded using (account_id)
    where folder.id = any(messages.folder_ids) and excluded.role in ('trash', 'spam')
      and starts_with(folder.name || '/', excluded.name || '/')
  )
)`;

function joinConditions(conditions: RawBuilder<unknown>[]): RawBuilder<unknown> {
  return sql.join([sql`true`, ...conditions], sql` and `);
}

function containsWords(text: string): RawBuilder<unknown> {
  return joinConditions(getSearchWords(text).map((word) => sql`strpos(search_text, ${word}) > 0`));
}

/** The days that may have a match, newest first. */
function selectCandidateDays(
  accountIds: string[],
  { query, position }: SearchRequest,
): RawBuilder<unknown> {
  const hasWords = containsWords(`${query.text} ${query.from ?? ''}`);
  const conditions = [sql`(search_text is null or ${hasWords})`];
  if (query.after) conditions.push(sql`starts_at > ${query.after}::timestamptz - ${ONE_DAY}`);
  if (query.before) conditions.push(sql`starts_at < ${query.before}`);
  if (position) conditions.push(sql`starts_at <= ${position.sortedAt}`);
  const accountQueries = accountIds.map(
    (accountId) => sql`
      select account_id, starts_at from search_days
      where account_id = ${accountId} and ${joinConditions(conditions)}
    `,
  );
  return mergeLazily(accountQueries, sql`starts_at desc`);
}

/** The matches in the candidate day named `day`, newest first. */
function selectMatchingEntries({ query, position }: SearchRequest): RawBuilder<unknown> {
  const conditions = [containsWords(query.text)];
  if (query.from) {
    conditions.push(
      sql`strpos(split_part(search_text, ${'\n'}, 1), ${foldSearchText(query.from)}) > 0`,
    );
  }
  if (query.after) conditions.push(sql`received_at >= ${query.after}`);
  if (query.before) conditions.push(sql`received_at < ${query.before}`);
  if (position) {
    conditions.push(sql`(received_at, message_id) < (${position.sortedAt}, ${position.messageId})`);
  }
  const entries = sql`
    select received_at, message_id from search_entries
    where account_id = day.account_id and ${joinConditions(conditions)}
      and received_at >= day.starts_at and received_at < day.starts_at + ${ONE_DAY}
  `;
  return orderLazily(entries, sql`received_at desc, message_id desc`);
}

/**
 * Reads days, newest first, until it has `rowCount` matches. `with ties` completes the last day in
 * every account. Only those rows are sorted, so no estimate can make the planner read them all.
 */
export async function searchIndex(
  db: Database,
  accountIds: string[],
  request: SearchRequest,
): Promise<HeaderRow[]> {
  if (accountIds.length === 0) return [];
  const { rowCount } = request;
  const { hasAttachment } = request.query;
  const { rows } = await sql<HeaderRow>`
    select * from (
      select day_page.* from ${selectCandidateDays(accountIds, request)} as day
      cross join lateral (
        select message.* from ${selectMatchingEntries(request)} as entry
        cross join lateral (
          select ${HEADER_COLUMN_LIST} from messages
          where id = entry.message_id and ${IS_SEARCHABLE}
            and ${hasAttachment === undefined ? sql`true` : sql`has_attachments = ${hasAttachment}`}
          offset 0
        ) as message
        order by entry.received_at desc, entry.message_id desc limit ${rowCount}
      ) as day_page
      order by day.starts_at desc fetch first ${rowCount} rows with ties
    ) as match
    order by received_at desc, id desc limit ${rowCount}
  `.execute(db);
  return rows;
}
