import { ApiError, type SendResult } from '@letterdone/core';
import { i18n } from '../../locales';
import { outboxItems, updateOutboxItem } from '../../store/outbox';
import { listRecipients } from '../../utils/drafts';
import { getFailureChanges, needsUserAction, type OutboxItem } from '../../utils/outboxRules';
import { listAddresses, parseRecipients } from '../../utils/recipients';
import { showToast } from '../../utils/toast';
import type { Backend } from '../api/backend';
import { createBackgroundLoop } from '../createBackgroundLoop';
import { removeStoredDraft } from './drafts';
import { processEach } from '../processEach';
import { queryClient } from '../api/queryClient';
import { MAIL_QUERY_KEY } from '../api/queryKeys';
import { submitDraftContent } from './submitDraftContent';
import { addWaitingTodo } from '../todos/waitingTodos';

const POLL_INTERVAL_MS = 2000;
const SENT_ITEM_LIFETIME_MS = 60 * 60_000;

/** Resolves to null if the user took the item back before its request started. */
async function requestSend(
  backend: Backend,
  { id, draft, sendAt, state }: OutboxItem,
): Promise<SendResult | null> {
  // An unanswered send may have arrived, so it cannot be edited. Checking the connection first
  // keeps an item editable on a device that is offline and has not noticed yet.
  if (state === 'queued') await backend.getUser();
  return submitDraftContent(backend, draft, async (content) => {
    if (!outboxItems.getRecord(id)) return null;
    await updateOutboxItem(id, { state: 'sending', lastError: null });
    return backend.sendMessage({ body: { ...content, id, sendAt, draftId: draft.id } });
  });
}

function recordSent({ id, draft }: OutboxItem, rejected: string[]): void {
  void updateOutboxItem(id, {
    state: 'sent',
    rejected,
    dueAt: Date.now() + SENT_ITEM_LIFETIME_MS,
    draft: { ...draft, text: '', quote: '', attachments: [] },
  });
  if (rejected.length === 0) return;
  showToast({
    tone: 'error',
    title: i18n.t('compose:outbox.state.partlySent'),
    message: i18n.t('compose:outbox.rejected', { addresses: rejected.join(', ') }),
  });
}

function addReplyReminder({ id, draft, sendAt }: OutboxItem): void {
  const { accountId, subject, remindAt } = draft;
  if (!remindAt) return;
  addWaitingTodo({
    sendId: id,
    accountId,
    subject,
    to: listAddresses(listRecipients(draft)),
    remindAt,
    sendAt,
  });
}

function recordResult(item: OutboxItem, result: SendResult): void {
  if (result.state === 'sending') {
    void updateOutboxItem(item.id, { dueAt: Date.now() + POLL_INTERVAL_MS });
    return;
  }
  if (result.state !== 'cancelled') addReplyReminder(item);
  if (result.state === 'sent') recordSent(item, result.rejected);
  else void outboxItems.removeRecords([item.id]);
  removeStoredDraft(item.draft);
  void queryClient.invalidateQueries({ queryKey: MAIL_QUERY_KEY });
}

function recordFailure(item: OutboxItem, { code, details }: ApiError): void {
  const changes = getFailureChanges(item, code, Date.now());
  void updateOutboxItem(item.id, {
    ...changes,
    serverText: details?.serverText?.toString(),
    rejected: listAddresses(parseRecipients(String(details?.rejected ?? ''))),
  });
  if (changes.state !== 'failed') return;
  showToast({
    tone: 'error',
    title: i18n.t('compose:outbox.needsAction', { count: 1 }),
    message: item.draft.subject,
  });
}

async function processItem(backend: Backend, itemId: string): Promise<void> {
  const item = outboxItems.getRecord(itemId);
  if (!item || needsUserAction(item)) return;
  // Signing in to the account again runs the loop, and the item should not wait after that.
  if (item.dueAt > Date.now() && item.lastError !== 'needs_reauth') return;
  if (item.state === 'sent') return outboxItems.removeRecords([itemId]);
  try {
    const result = await requestSend(backend, item);
    if (result) recordResult(item, result);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code === 'unauthorized') throw error;
    const attemptedItem = outboxItems.getRecord(itemId);
    if (attemptedItem) recordFailure(attemptedItem, error);
  }
}

/** Sends the items that are due, oldest first. An unreachable server uses up no attempt. */
export const outboxLoop = createBackgroundLoop(async ({ backend, signal }) => {
  const items = outboxItems.listRecords().sort((left, right) => left.queuedAt - right.queuedAt);
  await processEach(items, signal, ({ id }) => processItem(backend, id));

  const dueTimes = outboxItems
    .listRecords()
    .filter((item) => !needsUserAction(item))
    .map(({ dueAt }) => dueAt);
  if (dueTimes.length > 0) return Math.max(Math.min(...dueTimes) - Date.now(), 0);
});
