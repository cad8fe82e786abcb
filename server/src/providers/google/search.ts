import {
  splitSearchWords,
  type FolderPageQuery,
  type ProviderSearchPage,
  type ProviderSearchQuery,
} from '../search-query';
import type { GmailClient } from './gmail-client';
import { ARCHIVE_FOLDER_ID } from './labels';
import { listMatchingIds, type MessageFilter } from './list-messages';
import { getMessage } from './message-summaries';

type DateRange = Pick<ProviderSearchQuery, 'after' | 'before'>;

const ARCHIVE_TERMS = ['-in:inbox', '-in:sent', '-in:drafts'];
const TERMS_BY_FILTER = { all: [], unread: ['is:unread'], attachments: ['has:attachment'] };

/** Quotes make operators plain text. Gmail has no escape for a quote, straight or curly. */
function quoteWords(text: string): string[] {
  return splitSearchWords(text.replace(/["“”„\\]/g, ' ')).map((word) => `"${word}"`);
}

/** Dates go as epoch seconds, since Gmail reads a calendar date in Pacific time. */
function toDateTerms({ after, before }: DateRange): string[] {
  return [
    ...(after && after.getTime() > 0 ? [`after:${Math.floor(after.getTime() / 1000)}`] : []),
    ...(before ? [`before:${Math.max(Math.ceil(before.getTime() / 1000), 1)}`] : []),
  ];
}

/** The hits that arrived in the same second as `messageId`. */
async function listTiedIds(client: GmailClient, filter: MessageFilter, messageId: string) {
  const message = await getMessage(client, messageId, { format: 'minimal' });
  if (!message) return [];
  const seconds = Math.floor(Number(message.internalDate) / 1000);
  const terms = [...filter.terms, `after:${seconds}`, `before:${seconds + 1}`];
  return listMatchingIds(client, { ...filter, terms }, Infinity);
}

async function listPage(
  client: GmailClient,
  filter: MessageFilter,
  range: DateRange,
  limit: number,
): Promise<ProviderSearchPage> {
  const terms = [...filter.terms, ...toDateTerms(range)];
  const hitIds = await listMatchingIds(client, { ...filter, terms }, limit + 1);
  const hasMore = hitIds.length > limit;
  const lastId = hitIds[limit - 1];
  const tiedIds = hasMore && lastId ? await listTiedIds(client, filter, lastId) : [];
  const providerIds = [...new Set([...hitIds.slice(0, limit), ...tiedIds])];
  return { providerIds, hasMore, truncated: false };
}

export async function searchMessages(
  client: GmailClient,
  query: ProviderSearchQuery,
  limit: number,
): Promise<ProviderSearchPage> {
  const words = quoteWords(query.text);
  // Text of nothing but quotes would otherwise match every message.
  if (words.length === 0 && splitSearchWords(query.text).length > 0) {
    return { providerIds: [], hasMore: false, truncated: false };
  }
  const terms = [
    ...words,
    ...quoteWords(query.from ?? '').map((word) => `from:${word}`),
    ...(query.hasAttachment ? ['has:attachment'] : []),
  ];
  return listPage(client, { terms }, query, limit);
}

export function listFolderPage(
  client: GmailClient,
  query: FolderPageQuery,
  limit: number,
): Promise<ProviderSearchPage> {
  const folderId = query.folderProviderId;
  const terms = TERMS_BY_FILTER[query.filter];
  const filter =
    folderId === ARCHIVE_FOLDER_ID
      ? { terms: [...terms, ...ARCHIVE_TERMS] }
      : { terms, labelIds: [folderId], includeSpamTrash: ['SPAM', 'TRASH'].includes(folderId) };
  return listPage(client, filter, query, limit);
}
