import type { gmail_v1 } from '@googleapis/gmail';
import type { ChangePage, ProviderChange } from '../mail-provider';
import { allowNotFound } from '../vendor-errors';
import { API_PATH, type GmailClient } from './gmail-client';
import { readLabels } from './labels';
import { fetchSummaries, getMessage } from './message-summaries';

/** Bounds the quota that one page costs, and the work that a failure repeats. */
const MAX_FETCHES_PER_PAGE = 50;

/** The net effect of a page's records on one message. `labelIds` is null where they omit it. */
type MessageEvent =
  { type: 'added' } | { type: 'deleted' } | { type: 'relabelled'; labelIds: string[] | null };

type HistoryPage = gmail_v1.Schema$ListHistoryResponse;

/** The first page that has records, or the last. Null where `startHistoryId` is too old. */
async function fetchHistoryPage(client: GmailClient, startHistoryId: string) {
  let page: HistoryPage | null;
  let pageToken: string | undefined;
  do {
    page = await allowNotFound(
      client.requestJson<HistoryPage>('listHistory', {
        path: `${API_PATH}/history`,
        query: { startHistoryId, maxResults: 500, pageToken },
      }),
    );
    pageToken = page?.nextPageToken ?? undefined;
  } while (pageToken && !page?.history?.length);
  return page;
}

function applyRecord(events: Map<string, MessageEvent>, record: gmail_v1.Schema$History): void {
  function setLabels(messageId: string | null | undefined, labelIds: string[] | undefined) {
    // An added message is fetched with its current labels.
    if (!messageId || events.get(messageId)?.type === 'added') return;
    events.set(messageId, { type: 'relabelled', labelIds: labelIds ?? null });
  }

  for (const { message } of record.messagesAdded ?? []) {
    if (message?.id) events.set(message.id, { type: 'added' });
  }
  for (const { message, labelIds } of record.labelsAdded ?? []) {
    setLabels(message?.id, message?.labelIds?.concat(labelIds ?? []));
  }
  for (const { message, labelIds } of record.labelsRemoved ?? []) {
    const remainingIds = message?.labelIds?.filter((id) => !labelIds?.includes(id));
    setLabels(message?.id, remainingIds);
  }
  for (const { message } of record.messagesDeleted ?? []) {
    if (message?.id) events.set(message.id, { type: 'deleted' });
  }
}

function needsFetch(event: MessageEvent): boolean {
  return event.type === 'added' || (event.type === 'relabelled' && event.labelIds === null);
}

async function toChange(
  client: GmailClient,
  providerId: string,
  event: MessageEvent,
): Promise<ProviderChange> {
  const removal: ProviderChange = { type: 'removed', providerId };
  if (event.type === 'deleted') return removal;
  if (event.type === 'added') {
    const [message] = await fetchSummaries(client, [providerId]);
    return message ? { type: 'added', message } : removal;
  }
  const state = event.labelIds
    ? event
    : await getMessage(client, providerId, { format: 'minimal' });
  if (!state) return removal;
  return { type: 'updated', providerId, ...readLabels([...new Set(state.labelIds)]) };
}

export async function listChanges(client: GmailClient, cursor: string): Promise<ChangePage> {
  const page = await fetchHistoryPage(client, cursor);
  if (!page) return { status: 'cursorExpired' };

  const records = page.history ?? [];
  const events = new Map<string, MessageEvent>();
  let appliedCount = 0;
  for (const record of records) {
    applyRecord(events, record);
    appliedCount += 1;
    if ([...events.values()].filter(needsFetch).length >= MAX_FETCHES_PER_PAGE) break;
  }

  const changes = await Promise.all([...events].map(([id, event]) => toChange(client, id, event)));
  const hasMore = appliedCount < records.length || Boolean(page.nextPageToken);
  // The reply's own historyId is the mailbox's newest, so it is valid only after the last record.
  const nextCursor = hasMore ? records[appliedCount - 1]?.id : page.historyId;
  return { status: 'ok', changes, cursor: nextCursor ?? cursor, hasMore };
}
