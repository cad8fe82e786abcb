import { AppState } from 'react-native';
import { draftRecords } from '../../store/drafts';
import { outboxItems, updateOutboxItem } from '../../store/outbox';
import type { Draft } from '../../utils/drafts';
import { createId } from '../../utils/ids';
import { UNDO_SEND_DELAY_MS, type OutboxItem } from '../../utils/outboxRules';
import { markDraftDiscarded, refreshMessageId, storeDraft } from './drafts';
import { draftSyncLoop } from './draftSync';
import { outboxLoop } from './outboxLoop';

function createOutboxItem(draft: Draft, sendAt: string | null, delayMs: number): OutboxItem {
  const queuedAt = Date.now();
  return {
    id: createId(),
    draft: refreshMessageId(draft),
    sendAt,
    state: 'queued',
    attempts: 0,
    lastError: null,
    rejected: [],
    queuedAt,
    dueAt: queuedAt + delayMs,
  };
}

/** Tries a queued item without waiting, or gives a failed one a new series of attempts. */
export function retryOutboxItem(itemId: string): void {
  const state = outboxItems.getRecord(itemId)?.state;
  if (state === 'failed') void updateOutboxItem(itemId, { attempts: 0 });
  else if (state !== 'queued') return;
  void updateOutboxItem(itemId, {
    state: 'queued',
    lastError: null,
    rejected: [],
    dueAt: Date.now(),
  });
  void outboxLoop.requestRun();
}

/** A phone suspends timers in the background, so leaving the app ends the time for Undo. */
function sendOnBackgrounding({ id, dueAt }: OutboxItem): void {
  const subscription = AppState.addEventListener('change', (status) => {
    if (status !== 'background') return;
    subscription.remove();
    if (Date.now() < dueAt) retryOutboxItem(id);
  });
}

/** Moves `draft` to the Outbox, where it waits for the Undo delay. Returns the id of the item. */
export function queueDraft(draft: Draft, sendAt: string | null): string {
  const item = createOutboxItem(draft, sendAt, UNDO_SEND_DELAY_MS);
  void outboxItems.saveRecords([item]).then(async (isStored) => {
    if (isStored) await draftRecords.removeRecords([draft.id]);
  });
  sendOnBackgrounding(item);
  void outboxLoop.requestRun();
  return item.id;
}

function findUnsentItem(itemId: string): OutboxItem | undefined {
  const item = outboxItems.getRecord(itemId);
  return item?.state === 'queued' || item?.state === 'failed' ? item : undefined;
}

/** Turns an item back into a draft, and returns its id. Returns null once the request has started. */
export function restoreOutboxDraft(itemId: string): string | null {
  const item = findUnsentItem(itemId);
  if (!item) return null;
  void storeDraft(item.draft);
  void outboxItems.removeRecords([itemId]);
  return item.draft.id;
}

export function discardOutboxItem(itemId: string): void {
  const item = findUnsentItem(itemId);
  if (!item) return;
  void outboxItems.removeRecords([itemId]);
  markDraftDiscarded(item.draft);
  void draftSyncLoop.requestRun();
}

/** Sends an item with an unknown outcome again. That takes a new idempotency key. */
export function resendOutboxItem(itemId: string): void {
  const item = findUnsentItem(itemId);
  if (!item) return;
  void outboxItems.saveRecords([createOutboxItem(item.draft, null, 0)]);
  void outboxItems.removeRecords([itemId]);
  void outboxLoop.requestRun();
}

export function dismissSentItem(itemId: string): void {
  void outboxItems.removeRecords([itemId]);
}
