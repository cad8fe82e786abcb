import type { endpoints, MessagePage, ParsedRequest } from '@letterdone/core';
import { sql, type RawBuilder } from 'kysely';
import { getAccountRow } from '../accounts/account-queries';
import type { Database } from '../db/database';
import { mergeLazily } from '../db/ordered-rows';
import { AS_PREPARED } from '../db/prepared-statements';
import type { ListFilter } from '../db/tables/mail-index';
import { getUserFolder, isFolderRole } from './folders';
import { HEADER_COLUMN_LIST, toMessageHeaders, type HeaderRow } from './message-headers';
import { loadPageWithinHorizons } from './older-mail';
import { decodePageCursor, encodePageCursor, type PagePosition } from './page-cursor';
import { selectThreadSummary } from './threads';

const NEWEST_FIRST = sql`sorted_at desc, message_id desc`;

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
    .select(['folders.id', 'folders.name', 'folders.role', 'folders.is_label'])
    .select(hasHorizon.as('has_horizon'))
    .where('mail_accounts.user_id', '=', userId)
    .modifyEnd(AS_PREPARED);
  if (accountId) query = query.where('folders.account_id', '=', accountId);

  const role = folder === 'snoozed' ? 'inbox' : folder;
  if (!isFolderRole(role)) {
    await getUserFolder(db, userId, folder);
    return query.where('folders.id', '=', folder).execute();
  }
  if (!accountId) query = query.where('mail_accounts.status', '<>', 'needsReauth');
  return query.where('folders.role', '=', role).execute();
}

/** SQL condition on the `folder_entries` row named `alias`. Only literals match a partial index. */
function matchesFilters(alias: string, query: ListQuery): RawBuilder<unknown> {
  const filters = {
    snoozed: query.folder === 'snoozed',
    unread: query.unread,
    has_attachments: query.hasAttachment,
  };
  const conditions = Object.entries(filters).flatMap(([column, value]) =>
    value === undefined ? [] : sql`${sql.id(alias, column)} = ${sql.lit(value)}`,
  );
  return sql.join(conditions, sql` and `);
}

/** The entries of `folderIds` from `position` on, so a page costs the same at any depth. */
function selectOrderedEntries(
  folderIds: string[],
  query: ListQuery,
  position: PagePosition | undefined,
): RawBuilder<unknown> {
  const conditions = [matchesFilters('entry', query)];
  if (position) {
    conditions.push(sql`(sorted_at, message_id) < (${position.sortedAt}, ${position.messageId})`);
  }
  const isListed = sql.join(conditions, sql` and `);
  const folderQueries = folderIds.map(
    (folderId) => sql`
      select sorted_at, message_id, thread_id, folder_id from folder_entries as entry
      where folder_id = ${folderId} and ${isListed}
    `,
  );
  return mergeLazily(folderQueries, NEWEST_FIRST);
}

function isNewestOfThread(query: ListQuery): RawBuilder<unknown> {
  return sql`entry.message_id = (
    select newest.message_id from folder_entries as newest
    where newest.thread_id = entry.thread_id and newest.folder_id = entry.folder_id
      and ${matchesFilters('newest', query)}
    order by newest.sorted_at desc, newest.message_id desc limit 1
  )`;
}

async function loadPageRows(
  db: Database,
  folderIds: string[],
  query: ListQuery,
  position: PagePosition | undefined,
): Promise<HeaderRow[]> {
  if (folderIds.length === 0) return [];
  const isGrouped = query.group === 'thread';
  const threadSummary = selectThreadSummary(folderIds, query.folder === 'snoozed');
  // With a limit that it can read, the planner would plan each call again.
  const { rows } = await sql<HeaderRow>`
    select message.* from (
      select sorted_at, message_id from ${selectOrderedEntries(folderIds, query, position)} as entry
      where ${isGrouped ? isNewestOfThread(query) : sql`true`}
      order by ${NEWEST_FIRST} limit (select ${query.limit + 1}::integer)
    ) as page
    cross join lateral (
      select ${HEADER_COLUMN_LIST} ${isGrouped ? sql`, ${threadSummary} as thread` : sql``}
      from messages where id = page.message_id offset 0
    ) as message
    order by page.sorted_at desc, page.message_id desc
    ${AS_PREPARED}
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
  const position = query.cursor ? decodePageCursor(query.cursor) : undefined;
  const folders = await findListedFolders(db, userId, query);
  const lazyFolderIds = folders.filter((folder) => folder.has_horizon).map((folder) => folder.id);
  const folderIds = folders.map((folder) => folder.id);
  const { rows, hasMore } = await loadPageWithinHorizons(db, {
    // Every snoozed message is indexed.
    folderIds: query.folder === 'snoozed' ? [] : lazyFolderIds,
    filter: getListFilter(query),
    limit: query.limit,
    isFirstPage: !query.cursor,
    loadRows: () => loadPageRows(db, folderIds, query, position),
  });
  const lastRow = hasMore ? rows.at(-1) : undefined;
  return {
    messages: await toMessageHeaders(db, rows, folders),
    nextCursor: lastRow
      ? encodePageCursor({ sortedAt: lastRow.sorted_at, messageId: lastRow.id })
      : null,
  };
}
