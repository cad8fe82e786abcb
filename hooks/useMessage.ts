import type { MessageHeader } from '@letterdone/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { showErrorToast } from '../services/errorText';
import { enqueueMailActions } from '../services/mailActionQueue';
import { createBodyQuery, fetchBodyWithRemoteContent } from '../services/messageBodies';
import { listCachedHeaders } from '../services/messageLists';
import { HEADERS_QUERY_KEY } from '../services/queryKeys';
import { applyActionToHeader } from '../utils/mailActions';
import { usePendingMailActions } from './usePendingMailActions';
import { useServices } from './useServices';

/** One header with the pending actions applied. A cached list supplies it for the first render. */
export function useMessageHeader(messageId: string) {
  const { backend } = useServices();
  const pendingActions = usePendingMailActions();
  const { data, error, refetch } = useQuery({
    queryKey: [...HEADERS_QUERY_KEY, messageId],
    queryFn: ({ signal }) => backend.getMessageHeader({ params: { id: messageId }, signal }),
    initialData: () => listCachedHeaders().find((header) => header.id === messageId),
    initialDataUpdatedAt: 0,
  });
  const header = useMemo(
    () => data && pendingActions.reduce(applyActionToHeader, data),
    [data, pendingActions],
  );
  return { header, error, refetch };
}

export function useMessageBody(messageId: string) {
  return useQuery(createBodyQuery(useServices().backend, messageId));
}

/** Loads the body with its remote content, on the user's request. */
export function useRemoteContent(messageId: string) {
  const { backend } = useServices();
  return useMutation({
    mutationFn: () => fetchBodyWithRemoteContent(backend, messageId),
    onError: showErrorToast,
  });
}

/** Marks a message read once for each opening, so that "Mark unread" is not reverted. */
export function useMarkReadOnOpen(header: MessageHeader): void {
  const markedMessageId = useRef<string>(null);
  useEffect(() => {
    if (markedMessageId.current === header.id) return;
    markedMessageId.current = header.id;
    if (header.unread) enqueueMailActions([{ operation: { action: 'read' }, rows: [header] }]);
  }, [header]);
}
