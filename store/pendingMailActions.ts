import type { MailAction } from '../utils/mailActions';
import { createRecordStore, type RecordState } from './createRecordStore';

export interface PendingMailAction extends MailAction {
  /** The idempotency key of the request. */
  id: string;
  sequenceNumber: number;
  serverErrorCount?: number;
}

/** The actions that the server has not acknowledged. */
export const pendingMailActions = createRecordStore<PendingMailAction>({
  name: 'mailActions',
  isUnsent: () => true,
});

export function sortPendingActions(
  records: RecordState<PendingMailAction>['records'],
): PendingMailAction[] {
  return [...records.values()].sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

/** Oldest first. */
export function listPendingActions(): PendingMailAction[] {
  return sortPendingActions(pendingMailActions.useStore.getState().records);
}
