import type { FolderRole, MessageHeader } from '@letterdone/core';

export type StandardFolder = FolderRole | 'snoozed';

export const QUICK_FILTERS = ['unread', 'hasAttachment'] as const;
export type QuickFilter = (typeof QUICK_FILTERS)[number];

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

/** Whether the message is in Trash or Spam, which labels and search leave out. */
export function isDiscarded({ folder }: MessageHeader): boolean {
  return folder === 'trash' || folder === 'spam';
}

/** Checks each part of `filter` apart from its folder. */
export function matchesCriteria(row: MessageHeader, filter: MessageFilter): boolean {
  return (
    (!filter.accountId || row.accountId === filter.accountId) &&
    (!filter.unread || getRowUnreadIds(row).length > 0) &&
    (!filter.hasAttachment || row.hasAttachments)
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

export function getRowUnreadIds(row: MessageHeader): string[] {
  return row.thread?.unreadMessageIds ?? (row.unread ? [row.id] : []);
}

/** Keeps the first header of each id. */
export function removeDuplicateHeaders(headers: MessageHeader[]): MessageHeader[] {
  const headersById = new Map<string, MessageHeader>();
  for (const header of headers) if (!headersById.has(header.id)) headersById.set(header.id, header);
  return [...headersById.values()];
}

/** The row's own message, without the summary of its conversation. */
export function omitThread(row: MessageHeader): MessageHeader {
  const { thread, ...header } = row;
  return thread ? header : row;
}
