import type { MessageHeader } from '@letterdone/core';
import { applyOperation, type MailAction, type MailOperation } from './mailActions';
import {
  compareNewestFirst,
  getListedFolder,
  getRowKey,
  getRowUnreadIds,
  isDiscarded,
  matchesCriteria,
  type MessageFilter,
} from './messageFilter';

function leavesFolder(
  before: MessageHeader,
  after: MessageHeader,
  operation: MailOperation,
  folder: string,
): boolean {
  if (before === after) return false;
  if (operation.action === 'unlabel') return operation.folder === folder;
  if (getListedFolder(after) === folder) return false;
  // A label keeps listing a message that moves, unless it moves to Trash or Spam.
  return getListedFolder(before) === folder || isDiscarded(after);
}

function entersFolder(
  before: MessageHeader,
  after: MessageHeader,
  operation: MailOperation,
  folder: string,
): boolean {
  if (operation.action === 'label') return operation.folder === folder;
  return getListedFolder(before) !== folder && getListedFolder(after) === folder;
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
  const { operation } = action;
  const messageIds = new Set(action.messageIds);
  const remainingRows = rows.flatMap((row) => {
    const changedRow = applyOperation(row, operation, messageIds);
    return leavesFolder(row, changedRow, operation, filter.folder) ? [] : [changedRow];
  });

  const listedKeys = new Set(remainingRows.flatMap((row) => [row.id, getRowKey(row)]));
  const enteringRows = action.rows.flatMap((row) => {
    const changedRow = applyOperation(row, operation, messageIds);
    const isListed = listedKeys.has(row.id) || listedKeys.has(row.threadId);
    const isEntering =
      entersFolder(row, changedRow, operation, filter.folder) &&
      matchesCriteria(changedRow, filter) &&
      isInRange(changedRow);
    return isEntering && !isListed ? [changedRow] : [];
  });

  if (enteringRows.length === 0) return remainingRows;
  return [...remainingRows, ...enteringRows].sort(compareNewestFirst);
}

function countUnreadInInbox(row: MessageHeader): number {
  return getListedFolder(row) === 'inbox' ? getRowUnreadIds(row).length : 0;
}

/** @param counts Unread inbox messages by account id, before `action`. */
export function applyActionToUnreadCounts(
  counts: Record<string, number>,
  action: MailAction,
): Record<string, number> {
  const messageIds = new Set(action.messageIds);
  let count = counts[action.accountId] ?? 0;
  for (const row of action.rows) {
    count +=
      countUnreadInInbox(applyOperation(row, action.operation, messageIds)) -
      countUnreadInInbox(row);
  }
  return { ...counts, [action.accountId]: Math.max(count, 0) };
}
