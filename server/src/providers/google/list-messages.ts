import type { gmail_v1 } from '@googleapis/gmail';
import type { MessageListPage, ProviderMessage } from '../mail-provider';
import { ProviderError } from '../provider-error';
import { API_PATH, type GmailClient } from './gmail-client';
import { fetchSummaries } from './message-summaries';
import { QUOTA_UNITS } from './quota-window';

const MAX_LIST_RESULTS = 500;
const FIRST_PAGE_SIZE = 50;
const LATER_PAGE_SIZE = 48;
/** Three pages fit into this share of the default quota. The rest is kept for the user. */
const LISTING_QUOTA_SHARE = 0.5;
const PAGE_UNITS = QUOTA_UNITS.listMessages + LATER_PAGE_SIZE * QUOTA_UNITS.getMessage;

export interface MessageFilter {
  /** Gmail search terms, which all have to match. */
  terms: string[];
  labelIds?: string[];
  includeSpamTrash?: boolean;
}

/** Gmail's own page tokens shift when mail arrives, and can expire. */
interface PagePosition {
  /** Null on the first page. */
  beforeSeconds: number | null;
  /** The messages at the boundary that earlier pages had. */
  listedIds: string[];
}

export function fetchProfile(client: GmailClient): Promise<gmail_v1.Schema$Profile> {
  return client.requestJson('getProfile', { path: `${API_PATH}/profile` });
}

/** The newest `maxCount` matches. A reply can be short or empty and still have a next page. */
export async function listMatchingIds(
  client: GmailClient,
  { terms, ...filter }: MessageFilter,
  maxCount: number,
): Promise<string[]> {
  const q = terms.join(' ') || undefined;
  const maxResults = Math.min(maxCount, MAX_LIST_RESULTS);
  const messageIds = new Set<string>();
  let pageToken: string | undefined;
  do {
    const page = await client.requestJson<gmail_v1.Schema$ListMessagesResponse>('listMessages', {
      path: `${API_PATH}/messages`,
      query: { ...filter, q, maxResults, pageToken },
    });
    for (const { id } of page.messages ?? []) if (id) messageIds.add(id);
    pageToken = page.nextPageToken ?? undefined;
  } while (pageToken && messageIds.size < maxCount);
  return [...messageIds].slice(0, maxCount);
}

/** The next page starts in the second of this page's last message, which it may not have finished. */
function getNextPosition(
  position: PagePosition,
  pageIds: string[],
  lastMessage: ProviderMessage | undefined,
): PagePosition {
  const beforeSeconds = lastMessage
    ? Math.floor(lastMessage.receivedAt.getTime() / 1000) + 1
    : position.beforeSeconds;
  const hasAdvanced = (beforeSeconds ?? Infinity) < (position.beforeSeconds ?? Infinity);
  if (hasAdvanced) return { beforeSeconds, listedIds: pageIds };
  return { ...position, listedIds: [...position.listedIds, ...pageIds] };
}

async function listPage(client: GmailClient, position: PagePosition, pageSize: number) {
  const terms = position.beforeSeconds === null ? [] : [`before:${position.beforeSeconds}`];
  const filter = { terms, includeSpamTrash: true };
  const listedIds = new Set(position.listedIds);
  const matchingIds = await listMatchingIds(client, filter, listedIds.size + pageSize + 1);
  const unlistedIds = matchingIds.filter((id) => !listedIds.has(id));
  const pageIds = unlistedIds.slice(0, pageSize);
  const messages = await fetchSummaries(client, pageIds);
  const nextPosition = getNextPosition(position, pageIds, messages.at(-1));
  return {
    messages,
    nextPageToken: unlistedIds.length > pageSize ? JSON.stringify(nextPosition) : null,
    nextPageDelayMs: client.quota.getDelayMs(PAGE_UNITS, LISTING_QUOTA_SHARE),
  };
}

export async function listMessages(
  client: GmailClient,
  pageToken: string | null,
): Promise<MessageListPage> {
  const retryAfterMs = client.quota.getDelayMs(PAGE_UNITS, LISTING_QUOTA_SHARE);
  if (retryAfterMs > 0) {
    throw new ProviderError('throttled', 'Listing has used its share of the quota', {
      retryAfterMs,
    });
  }
  if (pageToken !== null) {
    const position = JSON.parse(pageToken) as PagePosition;
    return { ...(await listPage(client, position, LATER_PAGE_SIZE)), changeCursor: null };
  }
  // The cursor is read first, so that no change during the listing is missed.
  const { historyId = null } = await fetchProfile(client);
  const position = { beforeSeconds: null, listedIds: [] };
  return { ...(await listPage(client, position, FIRST_PAGE_SIZE)), changeCursor: historyId };
}
