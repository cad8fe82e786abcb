import type { OutboxItem } from '../utils/outboxRules';
import { createRecordStore } from './createRecordStore';

export const outboxItems = createRecordStore<OutboxItem>({
  name: 'outbox',
  isUnsent: ({ state }) => state !== 'sent',
});

export interface PendingCancellation {
  /** The id of the send. */
  id: string;
  /** The message went to some of its recipients, so only its report is dismissed. */
  isDelivered: boolean;
}

/** The scheduled sends that the user has cancelled, until the server has returned their content. */
export const pendingCancellations = createRecordStore<PendingCancellation>({
  name: 'sendCancellations',
  isUnsent: () => true,
});

/** Does nothing if the item has been removed. */
export async function updateOutboxItem(id: string, changes: Partial<OutboxItem>): Promise<void> {
  const item = outboxItems.getRecord(id);
  if (item) await outboxItems.saveRecords([{ ...item, ...changes }]);
}
