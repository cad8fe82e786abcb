import { useMemo } from 'react';
import { pendingMailActions, sortPendingActions } from '../store/pendingMailActions';

/** The unacknowledged actions, oldest first. */
export function usePendingMailActions() {
  const records = pendingMailActions.useStore((state) => state.records);
  return useMemo(() => sortPendingActions(records), [records]);
}
