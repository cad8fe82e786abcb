import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createProvisionalPages, fetchListPage } from '../services/mail/messageLists';
import { getListQueryKey } from '../services/api/queryKeys';
import type { MessageFilter } from '../utils/messageFilter';
import { applyActionToPages, listRows } from '../utils/messagePages';
import { usePendingMailActions } from './usePendingMailActions';
import { useServices } from './useServices';

export const RETRY_INTERVAL_MS = 5000;

export type MessageListState = ReturnType<typeof useMessageList>;

/** An endless list with the pending actions applied. It fetches only the first page. */
export function useMessageList(filter: MessageFilter) {
  const { backend } = useServices();
  const pendingActions = usePendingMailActions();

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

  return {
    pages,
    rows,
    isLoaded: serverPages !== undefined || rows.length > 0,
    error: listQuery.error,
    refetch: listQuery.refetch,
    hasMoreRows: Boolean(pages.at(-1)?.end),
  };
}
