import type { MessageHeader } from '@letterdone/core';

/** Identifies one list of messages. The fields are those of the GET /messages query. */
export interface MessageFilter {
  /** A folder role, `snoozed`, or the id of a folder that has no role. */
  folder: string;
  accountId?: string;
  group?: 'thread';
  unread?: true;
  hasAttachment?: true;
}

/** The `MessageFilter.folder` that lists `header`. A Gmail label can list it as well. */
export function getListedFolder(header: MessageHeader): string {
  return header.snoozedUntil ? 'snoozed' : header.folder;
}

export function matchesFilter(header: MessageHeader, filter: MessageFilter): boolean {
  return (
    getListedFolder(header) === filter.folder &&
    (!filter.accountId || header.accountId === filter.accountId) &&
    (!filter.unread || header.unread) &&
    (!filter.hasAttachment || header.hasAttachments)
  );
}

export type SortKey = Pick<MessageHeader, 'sortedAt' | 'id'>;

/** The server's list order: descending by `sortedAt`, then by `id`. */
export function compareNewestFirst(left: SortKey, right: SortKey): number {
  const timeDifference = Date.parse(right.sortedAt) - Date.parse(left.sortedAt);
  if (timeDifference !== 0 || left.id === right.id) return timeDifference;
  return left.id > right.id ? -1 : 1;
}

/** A conversation row keeps its key when a newer message becomes its header. */
export function getRowKey(row: MessageHeader): string {
  return row.thread ? row.threadId : row.id;
}

/** The messages that an action on `row` applies to. */
export function getRowMessageIds(row: MessageHeader): string[] {
  return row.thread?.messageIds ?? [row.id];
}
