import type {
  ChangePage,
  MessageListPage,
  ProviderChange,
  ProviderMessage,
} from '../mail-provider';
import { ProviderError } from '../provider-error';
import { VendorError } from '../vendor-errors';
import {
  getFolderPath,
  IMMUTABLE_ID_PREFERENCE,
  type GraphMailbox,
  type GraphPage,
} from './graph-client';
import { hasTransportHeaders } from './message-headers';
import {
  convertSummary,
  fetchSummaries,
  SUMMARY_PROPERTIES,
  type GraphSummary,
} from './message-summaries';

const FIRST_PAGE_SIZE = 50;
const PAGE_SIZE = 200;
const EXPIRED_STATE_CODE =
  /SyncStateNotFound|SyncStateInvalid|ResyncRequired|InvalidSyncStateData/i;

/** A whole message, a few changed properties of one, or its removal from the folder. */
type DeltaEntry = Partial<GraphSummary> & { id: string; '@removed'?: unknown };

interface DeltaPage {
  entries: DeltaEntry[];
  /** The next page of this round or, where `hasMore` is false, the start of the next round. */
  link: string;
  hasMore: boolean;
}

function isWholeMessage(entry: DeltaEntry): entry is GraphSummary {
  return Boolean(entry.receivedDateTime && entry.parentFolderId) && 'subject' in entry;
}

/** A filter limits a round to 5,000 messages, so the listing itself has none. */
function createInitialLink(folderId: string, minReceivedAt?: Date): string {
  const filter = minReceivedAt ? `&$filter=receivedDateTime ge ${minReceivedAt.toISOString()}` : '';
  const query = `$select=${SUMMARY_PROPERTIES}&$orderby=receivedDateTime desc${filter}`;
  return `${getFolderPath(folderId)}/messages/delta?${encodeURI(query)}`;
}

function isExpiredStateError(error: unknown): boolean {
  if (!(error instanceof VendorError)) return false;
  return error.status === 410 || EXPIRED_STATE_CODE.test(error.code ?? '');
}

/** Skips empty pages. Null where the state token in `link` has expired. */
async function fetchDeltaPage(
  mailbox: GraphMailbox,
  link: string,
  pageSize: number,
): Promise<DeltaPage | null> {
  let page: GraphPage<DeltaEntry>;
  try {
    // The size is a preference, because `$top` is reported to end rounds early.
    const headers = { Prefer: `${IMMUTABLE_ID_PREFERENCE}, odata.maxpagesize=${pageSize}` };
    page = await mailbox.client.requestJson({ path: link, headers });
  } catch (error) {
    if (isExpiredStateError(error)) return null;
    throw error;
  }

  const { value: entries, '@odata.nextLink': nextLink, '@odata.deltaLink': deltaLink } = page;
  if (nextLink && entries.length === 0) return fetchDeltaPage(mailbox, nextLink, pageSize);
  if (nextLink) return { entries, link: nextLink, hasMore: true };
  if (deltaLink) return { entries, link: deltaLink, hasMore: false };
  throw new ProviderError('unavailable', 'The delta page has neither a nextLink nor a deltaLink');
}

/**
 * The listing is the folder's first delta round, whose cursor comes with its last page. Until
 * then, new mail arrives through a provisional cursor for the period of the first page.
 */
export async function listMessages(
  mailbox: GraphMailbox,
  folderId: string,
  pageToken: string | null,
): Promise<MessageListPage> {
  const page = pageToken
    ? await fetchDeltaPage(mailbox, pageToken, PAGE_SIZE)
    : await fetchDeltaPage(mailbox, createInitialLink(folderId), FIRST_PAGE_SIZE);
  if (!page && pageToken) return listMessages(mailbox, folderId, null);
  if (!page) throw new ProviderError('unavailable', 'Microsoft Graph did not start a delta round');

  const messages = page.entries
    .filter(isWholeMessage)
    .map((entry) => convertSummary(entry, mailbox.address));
  if (!page.hasMore) return { messages, nextPageToken: null, changeCursor: page.link };
  const minReceivedAt = messages.at(-1)?.receivedAt ?? new Date();
  const changeCursor = pageToken ? null : createInitialLink(folderId, minReceivedAt);
  return { messages, nextPageToken: page.link, changeCursor };
}

/** A fragment's `parentFolderId` is not passed on: it can be older than another folder's event. */
function convertFragment(entry: DeltaEntry): ProviderChange {
  if (entry['@removed']) return { type: 'removed', providerId: entry.id };
  const readState = typeof entry.isRead === 'boolean' && { unread: !entry.isRead };
  return { type: 'updated', providerId: entry.id, ...readState };
}

/** The ids that a page both removes and describes. Its order does not tell which came last. */
function findConflictingIds(entries: DeltaEntry[]): string[] {
  const removedIds = new Set(entries.filter((entry) => entry['@removed']).map(({ id }) => id));
  return entries
    .filter((entry) => !entry['@removed'] && removedIds.has(entry.id))
    .map(({ id }) => id);
}

/** Fetches again the conflicting messages, and the user's own, whose references delta omits. */
async function listAdditions(
  mailbox: GraphMailbox,
  folderId: string,
  entries: DeltaEntry[],
): Promise<ProviderMessage[]> {
  const summaries = entries.filter(isWholeMessage);
  const ownIds = summaries.filter((summary) => !hasTransportHeaders(summary)).map(({ id }) => id);
  const idsToFetch = new Set([...findConflictingIds(entries), ...ownIds]);
  const messages = [
    ...summaries
      .filter(({ id }) => !idsToFetch.has(id))
      .map((summary) => convertSummary(summary, mailbox.address)),
    ...(await fetchSummaries(mailbox, [...idsToFetch])),
  ];
  return messages
    .filter((message) => message.folderProviderIds.includes(folderId))
    .sort((first, second) => first.receivedAt.getTime() - second.receivedAt.getTime());
}

export async function listChanges(
  mailbox: GraphMailbox,
  folderId: string,
  cursor: string,
): Promise<ChangePage> {
  const page = await fetchDeltaPage(mailbox, cursor, PAGE_SIZE);
  if (!page) return { status: 'cursorExpired' };
  const fragments = page.entries.filter((entry) => !isWholeMessage(entry)).map(convertFragment);
  const additions = await listAdditions(mailbox, folderId, page.entries);
  const changes = [
    ...fragments.filter(({ type }) => type === 'removed'),
    ...additions.map((message): ProviderChange => ({ type: 'added', message })),
    ...fragments.filter(({ type }) => type === 'updated'),
  ];
  return { status: 'ok', changes, cursor: page.link, hasMore: page.hasMore };
}
