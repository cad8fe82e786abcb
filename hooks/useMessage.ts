import type { MessageHeader } from '@letterdone/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { showErrorToast } from '../services/api/errorText';
import { runMailAction } from '../services/mail/mailActionQueue';
import { createBodyQuery, fetchBodyWithRemoteContent } from '../services/mail/messageBodies';
import { createHeaderQuery } from '../services/mail/messageHeaders';
import { applyActionToHeader } from '../utils/mailActions';
import { omitThread } from '../utils/messageFilter';
import { useHasPainted } from './useHasPainted';
import { usePendingMailActions } from './usePendingMailActions';
import { useServices } from './useServices';

/** One header with the pending actions applied. */
export function useMessageHeader(messageId: string) {
  const { backend } = useServices();
  const pendingActions = usePendingMailActions();
  const hasPainted = useHasPainted();
  const { data, error, refetch } = useQuery({
    ...createHeaderQuery(backend, messageId),
    enabled: hasPainted,
  });
  const header = useMemo(
    () => data && pendingActions.reduce(applyActionToHeader, omitThread(data)),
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

/** Marks each of `headers` read once for each opening, so that "Mark unread" is not reverted. */
export function useMarkReadOnOpen(headers: MessageHeader[]): void {
  const seenIds = useRef(new Set<string>());
  const hasPainted = useHasPainted();
  useEffect(() => {
    if (!hasPainted) return;
    const unreadHeaders = headers.filter(({ id, unread }) => unread && !seenIds.current.has(id));
    for (const { id } of headers) seenIds.current.add(id);
    if (unreadHeaders.length > 0) runMailAction({ action: 'read' }, unreadHeaders);
  }, [headers, hasPainted]);
}
