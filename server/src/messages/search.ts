import type { endpoints, ParsedRequest, SearchPage } from '@letterdone/core';
import { getAccountRow, listAccountRows } from '../accounts/account-queries';
import type { ServerContext } from '../context';
import { toMessageHeaders, type HeaderRow } from './message-headers';
import { decodePageCursor, encodePageCursor } from './page-cursor';
import { searchIndex, type SearchRequest } from './search-index';
import { searchProvider, type ProviderHits } from './search-provider';

type SearchQuery = ParsedRequest<typeof endpoints.searchMessages>['query'];

function createSearchRequest({
  q,
  from,
  hasAttachment,
  after,
  before,
  cursor,
  limit,
}: SearchQuery): SearchRequest {
  const toDate = (bound?: string) => (bound ? new Date(bound) : undefined);
  return {
    query: {
      text: q,
      from: from || undefined,
      hasAttachment,
      after: toDate(after),
      before: toDate(before),
    },
    position: cursor ? decodePageCursor(cursor) : undefined,
    rowCount: limit + 1,
  };
}

function mergeNewestFirst(rows: HeaderRow[]): HeaderRow[] {
  const uniqueRows = [...new Map(rows.map((row) => [row.id, row])).values()];
  return uniqueRows.sort(
    (first, second) =>
      second.received_at.getTime() - first.received_at.getTime() || (first.id < second.id ? 1 : -1),
  );
}

/** Every source supplies a full page past the cursor, so their merged top rows have no gap. */
export async function searchMessages(
  context: ServerContext,
  userId: string,
  query: SearchQuery,
): Promise<SearchPage> {
  const { db } = context;
  const request = createSearchRequest(query);
  const accounts = query.accountId
    ? [await getAccountRow(db, userId, query.accountId)]
    : await listAccountRows(db, userId);
  const shownAccounts = accounts.filter(
    ({ status }) => query.accountId ?? status !== 'needsReauth',
  );
  const askedAccounts = query.scope === 'providers' ? accounts : [];
  const [indexRows, providerHits] = await Promise.all([
    searchIndex(
      db,
      shownAccounts.map(({ id }) => id),
      request,
    ),
    Promise.all(askedAccounts.map(({ id }) => searchProvider(context, id, request))),
  ]);

  const rows = mergeNewestFirst([...indexRows, ...providerHits.flatMap((hits) => hits.rows)]);
  const pageRows = rows.slice(0, query.limit);
  const lastRow = rows.length > query.limit ? pageRows.at(-1) : undefined;
  const getAccountIds = (outcome: ProviderHits['outcome']) =>
    providerHits.filter((hits) => hits.outcome === outcome).map((hits) => hits.accountId);
  return {
    messages: await toMessageHeaders(db, pageRows),
    nextCursor: lastRow
      ? encodePageCursor({ sortedAt: lastRow.received_at, messageId: lastRow.id })
      : null,
    failedAccounts: getAccountIds('failed'),
    truncatedAccounts: getAccountIds('truncated'),
  };
}
