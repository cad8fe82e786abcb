import type { endpoints, MessagePage, ParsedRequest } from '@letterdone/core';
import { sql, type RawBuilder } from 'kysely';
import { getAccountRow } from '../accounts/account-queries';
import type { Database } from '../db/database';
import type { ListFilter } from '../db/tables/mail-index';
import { getUserFolder, isFolderRole } from './folders';
import { HEADER_COLUMNS, toMessageHeaders, type HeaderRow } from './message-headers';
import { loadPageWithinHorizons } from './older-mail';
import { decodePageCursor, encodePageCursor } from './page-cursor';
import { addThreadSummaries } from './threads';

const PAGE_COLUMNS = sql.join(HEADER_COLUMNS.map((name) => sql.ref(`messages.${name}`)));

type ListQuery = ParsedRequest<typeof endpoints.listMessages>['query'];

/** With all that the rest of a list needs to know of them, which saves it two queries. */
async function findListedFolders(db: Database, userId: string, { folder, accountId }: ListQuery) {
  if (accountId) await getAccountRow(db, userId, accountId);
  const hasHorizon = sql<boolean>`exists (
    select from sync_scopes where account_id = folders.account_id and horizon_at is not null
  )`;
  let query = db
    .selectFrom('folders')
    .innerJoin('mail_accounts', 'mail_accounts.id', 'folders.account_id')
    .selectAll('folders')
    .select(hasHorizon.as('has_horizon'))
    .where('mail_accounts.user_id', '=', userId);
  if (accountId) query = query.where('folders.account_id', '=', accountId);

  const role = folder === 'snoozed' ? 'inbox' : folder;
  if (!isFolderRole(role)) {
    await getUserFolder(db, userId, folder);
    return query.where('folders.id', '=', folder).execute();
  }
  if (!accountId) query = query.where('mail_accounts.status', '<>', 'needsReauth');
  return query.where('folders.role', '=', role).execute();
}

/** SQL condition on the `folder_entries` row named `alias`. */
function matchesFilters(alias: string, query: ListQuery): RawBuilder<unknown> {
  const entry = sql.table(alias);
  const conditions = [sql`${entry}.snoozed = ${query.folder === 'snoozed'}`];
  if (query.unread !== undefined) conditions.push(sql`${entry}.unread = ${query.unread}`);
  if (query.hasAttachment !== undefined) {
    conditions.push(sql`${entry}.has_attachments = ${query.hasAttachment}`);
  }
  return sql.join(conditions, sql` and `);
}

/**
 * The entries of the folder `listed.id` from the cursor on. The null limit cuts nothing, but makes
 * the planner read in index order even where stale statistics show the folder as small.
 */
function selectOrderedEntries(query: ListQuery): RawBuilder<unknown> {
  const conditions = [sql`entry.folder_id = listed.id`, matchesFilters('entry', query)];
  if (query.cursor) {
    const { sortedAt, messageId } = decodePageCursor(query.cursor);
    conditions.push(sql`(sorted_at, message_id) < (${sortedAt}, ${messageId})`);
  }
  return sql`
    select * from folder_entries as entry where ${sql.join(conditions, sql` and `)}
    order by sorted_at desc, message_id desc limit (select null::integer)
  `;
}

function isNewestOfThread(query: ListQuery): RawBuilder<unknown> {
  return sql`entry.message_id = (
    select newest.message_id from folder_entries as newest
    where newest.thread_id = entry.thread_id and newest.folder_id = entry.folder_id
      and ${matchesFilters('newest', query)}
    order by newest.sorted_at desc, newest.message_id desc limit 1
  )`;
}

/** Reads `rowCount` rows of each folder and merges them, so a page costs the same at any depth. */
async function loadPageRows(
  db: Database,
  folderIds: string[],
  query: ListQuery,
  rowCount: number,
): Promise<HeaderRow[]> {
  const { rows } = await sql<HeaderRow>`
    select ${PAGE_COLUMNS} from (
      select folder_page.* from unnest(${folderIds}::uuid[]) as listed (id)
      cross join lateral (
        select sorted_at, message_id from (${selectOrderedEntries(query)}) as entry
        where ${query.group === 'thread' ? isNewestOfThread(query) : sql`true`}
        order by sorted_at desc, message_id desc limit ${rowCount}
      ) as folder_page
      order by sorted_at desc, message_id desc limit ${rowCount}
    ) as page
    join messages on messages.id = page.message_id
    order by page.sorted_at desc, page.message_id desc
  `.execute(db);
  return rows;
}

function getListFilter({ unread, hasAttachment }: ListQuery): ListFilter {
  if (unread) return 'unread';
  return hasAttachment ? 'attachments' : 'all';
}

export async function listMessages(
  db: Database,
  userId: string,
  query: ListQuery,
): Promise<MessagePage> {
  const folders = await findListedFolders(db, userId, query);
  const lazyFolderIds = folders.filter((folder) => folder.has_horizon).map((folder) => folder.id);
  const folderIds = folders.map((folder) => folder.id);
  const { rows, hasMore } = await loadPageWithinHorizons(db, {
    // Every snoozed message is indexed.
    folderIds: query.folder === 'snoozed' ? [] : lazyFolderIds,
    filter: getListFilter(query),
    limit: query.limit,
    isFirstPage: !query.cursor,
    loadRows: () => loadPageRows(db, folderIds, query, query.limit + 1),
  });
  const lastRow = hasMore ? rows.at(-1) : undefined;
  const headers = await toMessageHeaders(db, rows, folders);
  const view = { folderIds, snoozed: query.folder === 'snoozed' };
  return {
    messages: query.group === 'thread' ? await addThreadSummaries(db, headers, view) : headers,
    nextCursor: lastRow
      ? encodePageCursor({ sortedAt: lastRow.sorted_at, messageId: lastRow.id })
      : null,
  };
}
