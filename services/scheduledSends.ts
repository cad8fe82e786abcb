import type { MailAccount } from '@letterdone/core';
import { draftRecords } from '../store/drafts';
import { pendingCancellations } from '../store/outbox';
import { createDraftFromContent } from '../utils/draftContent';
import { isPermanentRefusal, type Backend } from './backend';
import { createBackgroundLoop } from './createBackgroundLoop';
import { storeDraft } from './drafts';
import { showErrorToast } from './errorText';
import { processEach } from './processEach';
import { queryClient } from './queryClient';
import { ACCOUNTS_QUERY_KEY, MAIL_QUERY_KEY } from './queryKeys';
import { removeWaitingTodo } from './waitingTodos';

export const SCHEDULED_SENDS_QUERY_KEY = [...MAIL_QUERY_KEY, 'scheduledSends'] as const;

async function runCancellation(backend: Backend, sendId: string): Promise<void> {
  try {
    const content = await backend.cancelScheduledSend({ params: { id: sendId } });
    const accounts = queryClient.getQueryData<MailAccount[]>(ACCOUNTS_QUERY_KEY) ?? [];
    // The draft takes the id of the send, so a repeated cancellation creates no second draft.
    if (!draftRecords.getRecord(sendId))
      await storeDraft({ ...createDraftFromContent(content, accounts), id: sendId });
    removeWaitingTodo(sendId);
  } catch (error) {
    if (!isPermanentRefusal(error)) throw error;
    showErrorToast(error);
  }
  await queryClient.invalidateQueries({ queryKey: SCHEDULED_SENDS_QUERY_KEY });
  await pendingCancellations.removeRecords([sendId]);
}

export const sendCancellationLoop = createBackgroundLoop(({ backend, signal }) =>
  processEach(pendingCancellations.listRecords(), signal, ({ id }) => runCancellation(backend, id)),
);

/** Resolves to whether the message is now a draft with the id `sendId`. Offline, that follows later. */
export async function cancelScheduledSend(sendId: string): Promise<boolean> {
  await pendingCancellations.saveRecords([{ id: sendId }]);
  await sendCancellationLoop.requestRun();
  return draftRecords.getRecord(sendId) !== undefined;
}
