import { useMutation } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { showErrorToast } from '../services/api/errorText';
import { refreshMail } from '../services/mail/mailStatus';
import { useMailStatusStore } from '../store/mailStatus';
import { applyActionToUnreadCounts } from '../utils/listChanges';
import { usePendingMailActions } from './usePendingMailActions';
import { useServices } from './useServices';

/** Unread inbox messages by account id, with the pending actions applied. */
export function useUnreadCounts(): Record<string, number> {
  const serverCounts = useMailStatusStore((state) => state.unreadCounts);
  const pendingActions = usePendingMailActions();
  return useMemo(
    () => pendingActions.reduce(applyActionToUnreadCounts, serverCounts),
    [serverCounts, pendingActions],
  );
}

/** Unread inbox messages of one account, or of all. */
export function useUnreadCount(accountId?: string): number {
  const counts = useUnreadCounts();
  if (accountId) return counts[accountId] ?? 0;
  return Object.values(counts).reduce((sum, count) => sum + count, 0);
}

export function useMailRefresh() {
  const { backend } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => refreshMail(backend),
    onError: showErrorToast,
  });
  const refresh = useCallback(() => mutate(), [mutate]);
  return { refresh, isRefreshing: isPending };
}
