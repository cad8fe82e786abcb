import {
  foldSearchText,
  getSearchWords,
  idSchema,
  queryBooleanSchema,
  type MessageHeader,
  type MessagePage,
} from '@letterdone/core';
import dayjs from 'dayjs';
import { z } from 'zod';
import { compareNewestFirst, removeDuplicateHeaders } from './messageFilter';

const searchFiltersSchema = z
  .object({
    accountId: idSchema,
    from: z.string(),
    hasAttachment: queryBooleanSchema,
    /** The first and the last day, both inclusive, in the device's time zone. */
    startDate: z.iso.date(),
    endDate: z.iso.date(),
  })
  .partial();
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

/** Reads the filters from an address's parameters. An invalid address has none. */
export function parseSearchFilters(params: unknown): SearchFilters {
  return searchFiltersSchema.safeParse(params).data ?? {};
}

/** The parameters of GET /search. An unset one is undefined. */
export type SearchQuery = ReturnType<typeof createSearchQuery>;

export function createSearchQuery(text: string, filters: SearchFilters) {
  const { accountId, from, hasAttachment, startDate, endDate } = filters;
  return {
    q: text.trim() || undefined,
    accountId,
    from: from?.trim() || undefined,
    hasAttachment,
    after: startDate && dayjs(startDate).toISOString(),
    before: endDate && dayjs(endDate).add(1, 'day').toISOString(),
  };
}

/** An account by itself only narrows a search. */
export function hasSearchCriteria({ accountId, ...criteria }: SearchQuery): boolean {
  return Object.values(criteria).some(Boolean);
}

/** Normalizing each header again on each keystroke would delay typing. */
const searchTexts = new WeakMap<MessageHeader, string>();

function getSearchText(header: MessageHeader): string {
  const { subject, fromName, from, to, snippet } = header;
  const text =
    searchTexts.get(header) ?? foldSearchText([subject, fromName, from, ...to, snippet].join('\n'));
  searchTexts.set(header, text);
  return text;
}

export function searchHeaders(headers: MessageHeader[], query: SearchQuery): MessageHeader[] {
  const words = getSearchWords(query.q ?? '');
  const senderWords = getSearchWords(query.from ?? '');
  return headers.filter(
    (header) =>
      (!query.accountId || header.accountId === query.accountId) &&
      (!query.hasAttachment || header.hasAttachments) &&
      (!query.after || Date.parse(header.receivedAt) >= Date.parse(query.after)) &&
      (!query.before || Date.parse(header.receivedAt) < Date.parse(query.before)) &&
      words.every((word) => getSearchText(header).includes(word)) &&
      senderWords.every((word) =>
        foldSearchText(`${header.fromName} ${header.from}`).includes(word),
      ),
  );
}

/**
 * Merges `otherMatches` into the loaded `pages` by date. While there is a next page, a match older
 * than the last loaded row waits for it, so that the list has no gap.
 */
export function mergeSearchResults(
  pages: MessagePage[],
  otherMatches: MessageHeader[],
): MessageHeader[] {
  const rows = pages.flatMap((page) => page.messages);
  const lastRow = pages.at(-1)?.nextCursor ? rows.at(-1) : undefined;
  const matchesInRange = otherMatches.filter(
    (match) => !lastRow || compareNewestFirst(match, lastRow) < 0,
  );
  return removeDuplicateHeaders([...rows, ...matchesInRange]).sort(compareNewestFirst);
}
