import type { SearchPage } from '@letterdone/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listSearchableHeaders } from '../services/mail/messageLists';
import { SEARCH_QUERY_KEY } from '../services/api/queryKeys';
import { applyActionToHeaders } from '../utils/mailActions';
import {
  hasSearchCriteria,
  mergeSearchResults,
  searchHeaders,
  type SearchQuery,
} from '../utils/mailSearch';
import { isDiscarded, omitThread } from '../utils/messageFilter';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { usePendingMailActions } from './usePendingMailActions';
import { useServices } from './useServices';

/** A provider search is expensive, so it waits until the user has stopped typing. */
const DEBOUNCE_MS_BY_SCOPE = { index: 120, providers: 700 };
const NO_PAGES: SearchPage[] = [];

function useServerSearch(query: SearchQuery, scope: 'index' | 'providers', isEnabled: boolean) {
  const { backend } = useServices();
  const [settledQuery, submit] = useDebouncedValue(query, DEBOUNCE_MS_BY_SCOPE[scope]);
  const result = useInfiniteQuery({
    queryKey: [...SEARCH_QUERY_KEY, scope, query],
    queryFn: ({ pageParam, signal }) =>
      backend.searchMessages({ query: { ...query, scope, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled && settledQuery === query,
    refetchOnWindowFocus: false,
    gcTime: 60_000,
  });
  return { result, submit, pages: result.data?.pages ?? NO_PAGES };
}

export type MailSearch = ReturnType<typeof useMailSearch>;

/** Searches the device's headers at once, then the server's index, then the providers. */
export function useMailSearch(query: SearchQuery) {
  const isOnline = useIsOnline();
  const pendingActions = usePendingMailActions();
  const isActive = hasSearchCriteria(query);
  const index = useServerSearch(query, 'index', isActive && isOnline);
  const providers = useServerSearch(query, 'providers', isActive && isOnline);
  /** The most complete source that has answered. It supplies the next pages. */
  const primary = providers.pages.length > 0 ? providers : index;

  const rows = useMemo(() => {
    if (!isActive) return [];
    const otherMatches =
      providers.pages.length > 0
        ? index.pages.flatMap((page) => page.messages)
        : searchHeaders(listSearchableHeaders(), query).map(omitThread);
    const matches = mergeSearchResults(primary.pages, otherMatches);
    return pendingActions.reduce(applyActionToHeaders, matches).filter((row) => !isDiscarded(row));
  }, [isActive, query, index.pages, providers.pages, primary.pages, pendingActions]);

  const { hasNextPage, isFetching, fetchNextPage } = primary.result;
  return {
    query,
    rows,
    isActive,
    isOnline,
    isSearching:
      isActive && isOnline && (providers.result.isPending || providers.result.isFetching),
    error: isOnline ? providers.result.error : null,
    failedAccountIds: providers.pages.flatMap((page) => page.failedAccounts),
    truncatedAccountIds: providers.pages.flatMap((page) => page.truncatedAccounts),
    hasMoreRows: isOnline && hasNextPage,
    loadMoreRows: () => {
      if (isOnline && hasNextPage && !isFetching) void fetchNextPage();
    },
    submit: providers.submit,
    retry: () => void providers.result.refetch(),
  };
}
