import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { getListQueryKey, MAIL_QUERY_KEY } from '../services/api/queryKeys';
import { fetchListPage } from '../services/mail/messageLists';
import type { MessageFilter } from '../utils/messageFilter';
import { findDueCursor, type ListPage } from '../utils/messagePages';
import { RETRY_INTERVAL_MS } from './useMessageList';
import { useServices } from './useServices';

const LOOKBEHIND_ROW_COUNT = 10;
const LOOKAHEAD_ROW_COUNT = 40;

/** Loads each page after the first, or loads it again, when it nears the viewport. */
export function useListPaging(filter: MessageFilter, pages: ListPage[]) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  // In a store, so that scrolling renders the caller only when another page becomes due.
  const [scrollStore] = useState(() => createStore(() => ({ filter, firstVisibleIndex: 0 })));
  const dueCursor = useStore(scrollStore, (state) => {
    const index = state.filter === filter ? state.firstVisibleIndex : 0;
    return findDueCursor(pages, {
      startIndex: index - LOOKBEHIND_ROW_COUNT,
      endIndex: index + LOOKAHEAD_ROW_COUNT,
    });
  });

  const { error } = useQuery({
    queryKey: [...MAIL_QUERY_KEY, 'page', filter, dueCursor, pages[0]?.generation],
    async queryFn({ signal }) {
      const data = await fetchListPage(backend, filter, dueCursor, signal);
      if (!signal.aborted) queryClient.setQueryData(getListQueryKey(filter), data);
      return null;
    },
    enabled: dueCursor !== null,
    refetchInterval: RETRY_INTERVAL_MS,
    staleTime: 0,
    gcTime: 0,
  });

  return {
    isPageDue: dueCursor !== null,
    hasFailed: error !== null,
    setFirstVisibleIndex: (firstVisibleIndex: number) =>
      scrollStore.setState({ filter, firstVisibleIndex }),
  };
}
