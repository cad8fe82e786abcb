import type { MessageHeader, SearchPage } from '@letterdone/core';
import type { InfiniteData } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import {
  applyActionToHeader,
  applyActionToHeaders,
  type MailAction,
} from '../../utils/mailActions';
import { matchesCriteria, type MessageFilter } from '../../utils/messageFilter';
import { applyActionToPages, listRows, mergePage, type ListPage } from '../../utils/messagePages';
import type { Backend } from '../api/backend';
import { queryClient } from '../api/queryClient';
import {
  getListQueryKey,
  HEADERS_QUERY_KEY,
  LISTS_QUERY_KEY,
  SEARCH_QUERY_KEY,
  THREADS_QUERY_KEY,
} from '../api/queryKeys';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

/** The data of a list's query: what the server last returned, without the pending actions. */
export interface MessageListData {
  pages: ListPage[];
}

function getCachedPages(filter: MessageFilter): ListPage[] {
  return queryClient.getQueryData<MessageListData>(getListQueryKey(filter))?.pages ?? [];
}

/** Fetches the page at `cursor`, and returns the cached list with that page merged in. */
export async function fetchListPage(
  backend: Backend,
  filter: MessageFilter,
  cursor: string | null,
  signal: AbortSignal,
): Promise<MessageListData> {
  const pages = getCachedPages(filter);
  const generation = (pages[0]?.generation ?? 0) + (cursor === null ? 1 : 0);
  // The extra rows let a page that has grown still reach the start of the next one.
  const cachedRowCount = pages.find((page) => page.cursor === cursor)?.rows.length ?? 0;
  const limit = Math.min(cachedRowCount + PAGE_SIZE, MAX_PAGE_SIZE);
  const query = { ...filter, limit, cursor: cursor ?? undefined };
  const response = await backend.listMessages({ query, signal });
  return { pages: mergePage(getCachedPages(filter), { cursor, generation }, response) };
}

/** Approximates a narrowed list from the cached list of its whole folder. */
export function createProvisionalPages(filter: MessageFilter): ListPage[] {
  const folderRows = listRows(getCachedPages({ folder: filter.folder, group: filter.group }));
  const rows = folderRows.filter((row) => matchesCriteria(row, filter));
  return [{ cursor: null, rows, end: null, generation: 0 }];
}

/** Most recently updated first. */
function listCachedLists(): { filter: MessageFilter; pages: ListPage[] }[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: LISTS_QUERY_KEY })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .map(({ queryKey }) => {
      const filter = queryKey.at(-1) as MessageFilter;
      return { filter, pages: getCachedPages(filter) };
    });
}

/** The rows of all cached lists. A message that several lists hold appears newest version first. */
export function listCachedHeaders(): MessageHeader[] {
  return listCachedLists().flatMap(({ pages }) => pages.flatMap((page) => page.rows));
}

/** The headers of the cached lists, conversations and recent searches, with duplicates. */
export function listSearchableHeaders(): MessageHeader[] {
  const threads = queryClient.getQueriesData<MessageHeader[]>({ queryKey: THREADS_QUERY_KEY });
  const searches = queryClient.getQueriesData<InfiniteData<SearchPage>>({
    queryKey: SEARCH_QUERY_KEY,
  });
  return [
    ...listCachedHeaders(),
    ...threads.flatMap(([, headers]) => headers ?? []),
    ...searches.flatMap(([, data]) => data?.pages ?? []).flatMap((page) => page.messages),
  ];
}

/** Writes an acknowledged action into each cached query that it affects. */
export function applyActionToCaches(action: MailAction): void {
  for (const { filter, pages } of listCachedLists()) {
    const changedPages = applyActionToPages(pages, action, filter);
    if (shallow(changedPages, pages)) continue;
    queryClient.setQueryData<MessageListData>(getListQueryKey(filter), { pages: changedPages });
  }
  queryClient.setQueriesData<MessageHeader>(
    { queryKey: HEADERS_QUERY_KEY },
    (header) => header && applyActionToHeader(header, action),
  );
  queryClient.setQueriesData<MessageHeader[]>(
    { queryKey: THREADS_QUERY_KEY },
    (headers) => headers && applyActionToHeaders(headers, action),
  );
  queryClient.setQueriesData<InfiniteData<SearchPage>>(
    { queryKey: SEARCH_QUERY_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          messages: applyActionToHeaders(page.messages, action),
        })),
      },
  );
}
