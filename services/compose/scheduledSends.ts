import type { EditableContent, MailAccount, ScheduledSend } from '@letterdone/core';
import { draftRecords } from '../../store/drafts';
import { pendingCancellations, type PendingCancellation } from '../../store/outbox';
import { todoStore } from '../../store/todos';
import { isPermanentRefusal, type Backend } from '../api/backend';
import { createBackgroundLoop } from '../createBackgroundLoop';
import { storeDraft } from './drafts';
import { showErrorToast } from '../api/errorText';
import { restoreDraft } from './initialDraft';
import { processEach } from '../processEach';
import { queryClient } from '../api/queryClient';
import { ACCOUNTS_QUERY_KEY, MAIL_QUERY_KEY } from '../api/queryKeys';
import { removeWaitingTodo } from '../todos/waitingTodos';

export const SCHEDULED_SENDS_QUERY_KEY = [...MAIL_QUERY_KEY, 'scheduledSends'] as const;

/** The draft takes the id of the send, so a repeated cancellation creates no second draft. */
async function storeCancelledSend(
  backend: Backend,
  sendId: string,
  content: EditableContent,
): Promise<void> {
  if (draftRecords.getRecord(sendId)) return;
  const accounts = queryClient.getQueryData<MailAccount[]>(ACCOUNTS_QUERY_KEY) ?? [];
  const waitingTodo = todoStore.getRecord(sendId);
  const remindAt = waitingTodo?.deleted ? null : (waitingTodo?.dueAt ?? null);
  const draft = await restoreDraft(backend, content, accounts);
  // The cancellation is gone if the session ended while the original of a forward was loading.
  if (!pendingCancellations.getRecord(sendId)) return;
  await storeDraft({ ...draft, id: sendId, remindAt });
  removeWaitingTodo(sendId);
}

async function runCancellation(
  backend: Backend,
  { id: sendId, isDelivered }: PendingCancellation,
): Promise<void> {
  try {
    const content = await backend.cancelScheduledSend({ params: { id: sendId } });
    if (!isDelivered) await storeCancelledSend(backend, sendId, content);
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    showErrorToast(error);
  }
  await queryClient.invalidateQueries({ queryKey: SCHEDULED_SENDS_QUERY_KEY });
  await pendingCancellations.removeRecords([sendId]);
}

export const sendCancellationLoop = createBackgroundLoop(({ backend, signal }) =>
  processEach(pendingCancellations.listRecords(), signal, (cancellation) =>
    runCancellation(backend, cancellation),
  ),
);

/** Resolves to whether the message is now a draft with the same `id`. Offline, that follows later. */
export async function cancelScheduledSend({ id, rejected }: ScheduledSend): Promise<boolean> {
  await pendingCancellations.saveRecords([{ id, isDelivered: rejected.length > 0 }]);
  await sendCancellationLoop.requestRun();
  return draftRecords.getRecord(id) !== undefined;
}
