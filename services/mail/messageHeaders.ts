import { messageHeaderSchema } from '@letterdone/core';
import { queryOptions } from '@tanstack/react-query';
import type { z } from 'zod';
import { UnreachableError, type Backend } from '../api/backend';
import { readCachedJson, writeCachedJson } from '../device/cachedJson';
import { listSearchableHeaders } from './messageLists';
import { queryClient } from '../api/queryClient';
import { HEADERS_QUERY_KEY, THREADS_QUERY_KEY } from '../api/queryKeys';

const THREAD_GC_TIME_MS = 5 * 60_000;

/** Stores the response in the file cache, and answers from there when the server is unreachable. */
async function fetchWithStoredFallback<Value>(
  queryKey: readonly string[],
  schema: z.ZodType<Value>,
  fetchValue: () => Promise<Value>,
): Promise<Value> {
  const cacheKey = queryKey.join('/');
  try {
    const value = await fetchValue();
    void writeCachedJson(cacheKey, value);
    return value;
  } catch (error) {
    // A value in memory is at least as new as the stored one.
    if (!(error instanceof UnreachableError) || queryClient.getQueryData(queryKey)) throw error;
    const storedValue = await readCachedJson(cacheKey, schema);
    if (!storedValue) throw error;
    return storedValue;
  }
}

/** One header. A list or search result supplies it for the first render. */
export function createHeaderQuery(backend: Backend, id: string) {
  return queryOptions({
    queryKey: [...HEADERS_QUERY_KEY, id],
    queryFn: ({ queryKey, signal }) =>
      fetchWithStoredFallback(queryKey, messageHeaderSchema, () =>
        backend.getMessageHeader({ params: { id }, signal }),
      ),
    initialData: () => listSearchableHeaders().find((header) => header.id === id),
    initialDataUpdatedAt: 0,
    // The next opening starts from the list again, which the status poll keeps current.
    gcTime: 0,
  });
}

export function createThreadQuery(backend: Backend, id: string) {
  return queryOptions({
    queryKey: [...THREADS_QUERY_KEY, id],
    queryFn: ({ queryKey, signal }) =>
      fetchWithStoredFallback(
        queryKey,
        messageHeaderSchema.array(),
        async () => (await backend.getThread({ params: { id }, signal })).messages,
      ),
    gcTime: THREAD_GC_TIME_MS,
  });
}
