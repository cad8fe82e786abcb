import type { QueryKey } from '@tanstack/react-query';
import { readCaches, removeCache, writeCache } from '../../store/deviceCache';
import { queryClient } from './queryClient';

const CACHE_NAME_PREFIX = 'queries/';
const MAX_TOTAL_JSON_LENGTH = 1_000_000;
const MAX_PAGE_COUNT = 4;

interface PersistedQuery {
  queryKey: QueryKey;
  queryHash: string;
  data: unknown;
  updatedAt: number;
}

/** The JSON length of each persisted query by its hash, least recently written first. */
const jsonLengths = new Map<string, number>();

function isPagedData(data: unknown): data is { pages: unknown[]; pageParams?: unknown[] } {
  return typeof data === 'object' && data !== null && 'pages' in data && Array.isArray(data.pages);
}

function limitPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    ...data,
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams?.slice(0, MAX_PAGE_COUNT),
  };
}

function recordJsonLength(query: PersistedQuery): void {
  jsonLengths.delete(query.queryHash);
  jsonLengths.set(query.queryHash, JSON.stringify(query).length);
}

function evictInactiveQueries(): void {
  let totalLength = [...jsonLengths.values()].reduce((sum, length) => sum + length, 0);
  for (const [queryHash, length] of jsonLengths) {
    if (totalLength <= MAX_TOTAL_JSON_LENGTH) return;
    if (queryClient.getQueryCache().get(queryHash)?.isActive()) continue;
    totalLength -= length;
    jsonLengths.delete(queryHash);
    void removeCache(CACHE_NAME_PREFIX + queryHash);
  }
}

function persistQuery(queryHash: string): void {
  const query = queryClient.getQueryCache().get(queryHash);
  // A restored query has no `meta` until a screen observes it.
  if (!query || !(query.meta?.persist || jsonLengths.has(queryHash))) return;
  const persistedQuery: PersistedQuery = {
    queryKey: query.queryKey,
    queryHash,
    data: limitPages(query.state.data),
    updatedAt: query.state.dataUpdatedAt,
  };
  void writeCache(CACHE_NAME_PREFIX + queryHash, persistedQuery);
  recordJsonLength(persistedQuery);
  evictInactiveQueries();
}

/** Writes each result of a query with `meta.persist` to the device cache, until unsubscribed. */
export function startQueryPersistence(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') {
      persistQuery(event.query.queryHash);
    }
  });
}

/** Loads the persisted queries as invalidated, so that each shows at once and is then refetched. */
export async function restoreQueries(): Promise<void> {
  const persistedQueries = await readCaches<PersistedQuery>(CACHE_NAME_PREFIX);
  persistedQueries.sort((first, second) => first.updatedAt - second.updatedAt);
  for (const persistedQuery of persistedQueries) {
    const { queryKey, data, updatedAt } = persistedQuery;
    queryClient
      .getQueryCache()
      .build(queryClient, { queryKey })
      .setState({ status: 'success', data, dataUpdatedAt: updatedAt, isInvalidated: true });
    recordJsonLength(persistedQuery);
  }
}

export function clearQueries(): void {
  jsonLengths.clear();
  queryClient.clear();
}
