import type { MessageAction, MessageHeader } from '@letterdone/core';
import {
  compareNewestFirst,
  getListedFolder,
  getRowKey,
  getRowMessageIds,
  matchesFilter,
  type MessageFilter,
} from './messageFilter';

export type MailOperation =
  | { action: 'archive' | 'trash' | 'spam' | 'read' | 'unread' | 'unsnooze' }
  | { action: 'move'; folder: string }
  | { action: 'snooze'; until: string };

/** One user action, as a serializable value. */
export interface MailAction {
  operation: MailOperation;
  /** The rows as they were before the action. They give its inverse, and the destination's rows. */
  rows: MessageHeader[];
}

/** Folders whose messages no label lists. */
const EXCLUSIVE_FOLDERS = ['trash', 'spam'];

export function getActionMessageIds({ operation, rows }: MailAction): string[] {
  // One unread message makes its conversation unread.
  if (operation.action === 'unread') return rows.map((row) => row.id);
  return rows.flatMap(getRowMessageIds);
}

export function createActionRequest(id: string, action: MailAction): MessageAction {
  return { id, messageIds: getActionMessageIds(action), ...action.operation };
}

function getInverseOperation(operation: MailOperation, row: MessageHeader): MailOperation {
  switch (operation.action) {
    case 'read':
    case 'unread':
      return { action: row.unread ? 'unread' : 'read' };
    case 'snooze':
    case 'unsnooze':
      return row.snoozedUntil
        ? { action: 'snooze', until: row.snoozedUntil }
        : { action: 'unsnooze' };
    default:
      return { action: 'move', folder: row.folder };
  }
}

/** The actions that restore `action.rows`: one for each distinct previous state. */
export function invertAction(action: MailAction): MailAction[] {
  const messageIds = new Set(getActionMessageIds(action));
  const inverses = new Map<string, MailAction>();
  for (const row of action.rows) {
    const operation = getInverseOperation(action.operation, row);
    const key = JSON.stringify(operation);
    const inverse = inverses.get(key) ?? { operation, rows: [] };
    inverse.rows.push(applyOperation(row, action.operation, messageIds));
    inverses.set(key, inverse);
  }
  return [...inverses.values()];
}

function setUnread(row: MessageHeader, unread: boolean, messageIds: Set<string>): MessageHeader {
  const { thread } = row;
  if (!thread) return { ...row, unread };
  const unreadMessageIds = thread.messageIds.filter((id) =>
    messageIds.has(id) ? unread : thread.unreadMessageIds.includes(id),
  );
  return { ...row, unread: unreadMessageIds.length > 0, thread: { ...thread, unreadMessageIds } };
}

/** Returns `row` itself when `messageIds` does not affect it. */
function applyOperation(
  row: MessageHeader,
  operation: MailOperation,
  messageIds: Set<string>,
): MessageHeader {
  if (operation.action === 'read' || operation.action === 'unread') {
    const isAffected = getRowMessageIds(row).some((id) => messageIds.has(id));
    return isAffected ? setUnread(row, operation.action === 'unread', messageIds) : row;
  }
  if (!messageIds.has(row.id)) return row;
  switch (operation.action) {
    case 'snooze':
      return { ...row, snoozedUntil: operation.until };
    case 'unsnooze':
      return { ...row, snoozedUntil: null };
    case 'move':
      return { ...row, folder: operation.folder, snoozedUntil: null };
    default:
      return { ...row, folder: operation.action, snoozedUntil: null };
  }
}

export function applyActionToHeader(header: MessageHeader, action: MailAction): MessageHeader {
  return applyOperation(header, action.operation, new Set(getActionMessageIds(action)));
}

function leavesList(before: MessageHeader, after: MessageHeader, filter: MessageFilter): boolean {
  const destination = getListedFolder(after);
  if (before === after || destination === filter.folder) return false;
  return getListedFolder(before) === filter.folder || EXCLUSIVE_FOLDERS.includes(destination);
}

/**
 * Returns `rows` as the server will list them after `action`. Unaffected rows keep their identity.
 * The result is the same whether or not `rows` already reflects the action.
 *
 * @param isInRange Whether a row that enters the list sorts into the range that `rows` covers.
 */
export function applyActionToRows(
  rows: MessageHeader[],
  action: MailAction,
  filter: MessageFilter,
  isInRange: (row: MessageHeader) => boolean,
): MessageHeader[] {
  const messageIds = new Set(getActionMessageIds(action));
  const remainingRows = rows.flatMap((row) => {
    const changedRow = applyOperation(row, action.operation, messageIds);
    return leavesList(row, changedRow, filter) ? [] : [changedRow];
  });

  const listedKeys = new Set(remainingRows.flatMap((row) => [row.id, getRowKey(row)]));
  const enteringRows = action.rows.flatMap((row) => {
    const changedRow = applyOperation(row, action.operation, messageIds);
    const isEntering =
      getListedFolder(row) !== filter.folder &&
      matchesFilter(changedRow, filter) &&
      isInRange(changedRow) &&
      !listedKeys.has(filter.group ? row.threadId : row.id) &&
      !listedKeys.has(row.id);
    return isEntering ? [changedRow] : [];
  });

  if (enteringRows.length === 0) return remainingRows;
  return [...remainingRows, ...enteringRows].sort(compareNewestFirst);
}

function countUnreadInInbox(row: MessageHeader): number {
  if (getListedFolder(row) !== 'inbox') return 0;
  return row.thread?.unreadMessageIds.length ?? Number(row.unread);
}

/** @param counts Unread inbox messages by account id, before `action`. */
export function applyActionToUnreadCounts(
  counts: Record<string, number>,
  action: MailAction,
): Record<string, number> {
  const messageIds = new Set(getActionMessageIds(action));
  const result = { ...counts };
  for (const row of action.rows) {
    const changedRow = applyOperation(row, action.operation, messageIds);
    const difference = countUnreadInInbox(changedRow) - countUnreadInInbox(row);
    result[row.accountId] = Math.max(0, (result[row.accountId] ?? 0) + difference);
  }
  return result;
}
