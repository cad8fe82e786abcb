import type { MessageHeader, MessagePage } from '@letterdone/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { applyActionToRows } from './listChanges';
import type { MailAction } from './mailActions';
import { compareNewestFirst, getRowKey, type MessageFilter, type SortKey } from './messageFilter';

/**
 * A contiguous range of a list. The boundaries between loaded pages stay fixed while rows come and
 * go, so one page can be fetched again without the pages around it.
 */
export interface ListPage {
  /** Null on the first page. */
  cursor: string | null;
  rows: MessageHeader[];
  /** The inclusive end of the range, with the cursor that continues after it. Null at the list's end. */
  end: (SortKey & { cursor: string }) | null;
  /** Increases with each fetch of the first page. A later page with a lower value is stale. */
  generation: number;
}

export type PageRequest = Pick<ListPage, 'cursor' | 'generation'>;

function isWithinEnd(key: SortKey, end: SortKey | null): boolean {
  return end === null || compareNewestFirst(key, end) <= 0;
}

function createPage(
  request: PageRequest,
  response: MessagePage,
  start: SortKey | null,
  previous?: ListPage,
): ListPage {
  const previousRows = new Map(previous?.rows.map((row) => [row.id, row]));
  const endKey = response.messages.at(-1) ?? start;
  return {
    ...request,
    // An unchanged row keeps its identity, so that it does not render again.
    rows: response.messages.map((row) => replaceEqualDeep(previousRows.get(row.id), row)),
    end:
      endKey && response.nextCursor
        ? { id: endKey.id, sortedAt: endKey.sortedAt, cursor: response.nextCursor }
        : null,
  };
}

/** Appends `response` to `pages`, or replaces the page that starts at `request.cursor`. */
export function mergePage(
  pages: ListPage[],
  request: PageRequest,
  response: MessagePage,
): ListPage[] {
  const index = pages.findIndex((page) => page.end?.cursor === request.cursor) + 1;
  // The page before `request.cursor` was replaced while the request was in flight.
  if (request.cursor !== null && index === 0) return pages;

  const previous = pages[index];
  const page = createPage(request, response, pages[index - 1]?.end ?? null, previous);
  const earlierPages = pages.slice(0, index);
  const laterPages = pages.slice(index + 1);
  const boundary = previous?.end;
  const reachesLaterPages = boundary && page.end && isWithinEnd(boundary, page.end);
  if (!reachesLaterPages) return [...earlierPages, page];

  const rows = page.rows.filter((row) => isWithinEnd(row, boundary));
  return [...earlierPages, { ...page, rows, end: boundary }, ...laterPages];
}

export function applyActionToPages(
  pages: ListPage[],
  action: MailAction,
  filter: MessageFilter,
): ListPage[] {
  return pages.map((page, index) => {
    const start = pages[index - 1]?.end;
    const isInRange = (row: SortKey) =>
      isWithinEnd(row, page.end) && !(start && isWithinEnd(row, start));
    const rows = applyActionToRows(page.rows, action, filter, isInRange);
    return shallow(rows, page.rows) ? page : { ...page, rows };
  });
}

/** Flattens `pages`. A row that moved up can still be on a stale page, where it is skipped. */
export function listRows(pages: ListPage[]): MessageHeader[] {
  const rowsByKey = new Map<string, MessageHeader>();
  for (const row of pages.flatMap((page) => page.rows)) {
    if (!rowsByKey.has(getRowKey(row))) rowsByKey.set(getRowKey(row), row);
  }
  return [...rowsByKey.values()];
}

export interface RowRange {
  startIndex: number;
  endIndex: number;
}

/** The cursor to fetch next for the rows in `range`: a stale page first, then the next page. */
export function findDueCursor(pages: ListPage[], range: RowRange): string | null {
  const generation = pages[0]?.generation;
  let rowCount = 0;
  for (const page of pages) {
    if (rowCount > range.endIndex) return null;
    rowCount += page.rows.length;
    if (rowCount >= range.startIndex && page.generation !== generation) return page.cursor;
  }
  return rowCount > range.endIndex ? null : (pages.at(-1)?.end?.cursor ?? null);
}
