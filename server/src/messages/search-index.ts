import { foldSearchText, getSearchWords } from '@letterdone/core';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/database';
import type { MessageRow } from '../db/tables/mail-index';
import type { ProviderSearchQuery } from '../providers/search-query';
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

function getEntryConditions({ query, position }: SearchRequest): RawBuilder<unknown>[] {
  const conditions = getSearchWords(query.text).map(
    (word) => sql`strpos(search_text, ${word}) > 0`,
  );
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
  return [sql`account_id = account.id`, ...conditions];
}

/**
 * Scans each account's search entries, newest first, until it has `rowCount` matches. The null
 * limit and `offset 0` hold the planner to that order, whatever it estimates for the words.
 */
export async function searchIndex(
  db: Database,
  accountIds: string[],
  request: SearchRequest,
): Promise<MessageRow[]> {
  const { hasAttachment } = request.query;
  const { rows } = await sql<MessageRow>`
    select account_page.* from unnest(${accountIds}::uuid[]) as account (id)
    cross join lateral (
      select message.* from (
        select received_at, message_id from search_entries
        where ${sql.join(getEntryConditions(request), sql` and `)}
        order by received_at desc, message_id desc limit (select null::integer)
      ) as entry
      cross join lateral (
        select * from messages
        where id = entry.message_id and ${IS_SEARCHABLE}
          and ${hasAttachment === undefined ? sql`true` : sql`has_attachments = ${hasAttachment}`}
        offset 0
      ) as message
      order by entry.received_at desc, entry.message_id desc limit ${request.rowCount}
    ) as account_page
    order by account_page.received_at desc, account_page.id desc limit ${request.rowCount}
  `.execute(db);
  return rows;
}
