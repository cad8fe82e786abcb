import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { createProvisionalPages, fetchListPage } from '../services/mail/messageLists';
import { getListQueryKey, MAIL_QUERY_KEY } from '../services/api/queryKeys';
import type { MessageFilter } from '../utils/messageFilter';
import { applyActionToPages, findDueCursor, listRows } from '../utils/messagePages';
import { usePendingMailActions } from './usePendingMailActions';
import { useServices } from './useServices';

/** The scroll position is rounded down to this many rows, so that scrolling rarely renders. */
const POSITION_STEP_ROW_COUNT = 10;
const LOOKAHEAD_ROW_COUNT = 45;
const RETRY_INTERVAL_MS = 5000;

export type MessageListState = ReturnType<typeof useMessageList>;

/**
 * An endless list with the pending actions applied. A refetch loads only the first page; each later
 * page is loaded, or loaded again, when it nears the viewport.
 */
export function useMessageList(filter: MessageFilter) {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const pendingActions = usePendingMailActions();
  const [scrollState, setScrollState] = useState({ filter, position: 0 });
  const position = scrollState.filter === filter ? scrollState.position : 0;

  const listQuery = useQuery({
    queryKey: getListQueryKey(filter),
    queryFn: ({ signal }) => fetchListPage(backend, filter, null, signal),
    refetchInterval: (query) => (query.state.error ? RETRY_INTERVAL_MS : false),
    // The default compares rows by index. mergePage compares them by id.
    structuralSharing: false,
    meta: { persist: true },
  });

  const serverPages = listQuery.data?.pages;
  const pages = useMemo(
    () =>
      pendingActions.reduce(
        (result, action) => applyActionToPages(result, action, filter),
        serverPages ?? createProvisionalPages(filter),
      ),
    [serverPages, pendingActions, filter],
  );
  const rows = useMemo(() => listRows(pages), [pages]);

  const dueCursor = findDueCursor(pages, {
    startIndex: position - POSITION_STEP_ROW_COUNT,
    endIndex: position + LOOKAHEAD_ROW_COUNT,
  });
  const pageQuery = useQuery({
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

  const setFirstVisibleIndex = (index: number) => {
    const nextPosition = index - (index % POSITION_STEP_ROW_COUNT);
    if (nextPosition !== position) setScrollState({ filter, position: nextPosition });
  };

  return {
    rows,
    isLoaded: serverPages !== undefined || rows.length > 0,
    error: listQuery.error,
    refetch: listQuery.refetch,
    hasMoreRows: Boolean(pages.at(-1)?.end),
    pageError: pageQuery.error,
    setFirstVisibleIndex,
  };
}
