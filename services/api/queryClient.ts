import { ApiError } from '@letterdone/core';
import { QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps a query's data on the device, so that it shows after an offline start. */
    queryMeta: { persist?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const GC_TIME_MS = 24 * 60 * 60_000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && error.code === 'service_unavailable';
}

/** With `networkMode: 'always'` an offline call fails with UnreachableError and never pauses. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: shouldRetryQuery,
      staleTime: STALE_TIME_MS,
      gcTime: GC_TIME_MS,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
