import { MAX_ACTION_MESSAGE_COUNT, type MessageHeader } from '@letterdone/core';
import { getRowMessageIds, getRowUnreadIds } from './messageFilter';

/** Describes a folder or label that has no role. */
export interface CustomFolder {
  name: string;
  isLabel: boolean;
  /** The server does not have it yet. It is created when the action is sent. */
  isNew?: boolean;
}

export type MailOperation =
  | { action: 'archive' | 'trash' | 'spam' | 'read' | 'unread' | 'unsnooze' }
  | { action: 'move'; folder: string; customFolder?: CustomFolder }
  | { action: 'label' | 'unlabel'; folder: string; customFolder: CustomFolder }
  | { action: 'snooze'; until: string };

/** One request to the server, as a serializable value. Its messages belong to one account. */
export interface MailAction {
  operation: MailOperation;
  accountId: string;
  messageIds: string[];
  /** The rows as they were before the action. They give its inverse, and the destination's rows. */
  rows: MessageHeader[];
}

/** Keeps a stored action far below the size limit of a storage key. */
const MAX_ROW_COUNT = 100;

/** The messages of `row` that `operation` changes. Leaving the others out makes Undo exact. */
function getChangedMessageIds(operation: MailOperation, row: MessageHeader): string[] {
  switch (operation.action) {
    case 'read':
      return getRowUnreadIds(row);
    case 'unread':
      // One unread message makes its conversation unread.
      return row.unread ? [] : [row.id];
    case 'label':
      return row.labels.includes(operation.customFolder.name) ? [] : getRowMessageIds(row);
    case 'unlabel':
      return row.labels.includes(operation.customFolder.name) ? getRowMessageIds(row) : [];
    default:
      return getRowMessageIds(row);
  }
}

/** Combines one-row actions that share an account and an operation, within the size limits. */
function batchActions(actions: MailAction[]): MailAction[] {
  const batches: MailAction[] = [];
  const openBatches = new Map<string, MailAction>();
  for (const action of actions) {
    const key = JSON.stringify([action.accountId, action.operation]);
    for (let start = 0; start < action.messageIds.length; start += MAX_ACTION_MESSAGE_COUNT) {
      const messageIds = action.messageIds.slice(start, start + MAX_ACTION_MESSAGE_COUNT);
      let batch = openBatches.get(key);
      if (
        !batch ||
        batch.rows.length >= MAX_ROW_COUNT ||
        batch.messageIds.length + messageIds.length > MAX_ACTION_MESSAGE_COUNT
      ) {
        batch = { ...action, messageIds: [], rows: [] };
        openBatches.set(key, batch);
        batches.push(batch);
      }
      batch.messageIds.push(...messageIds);
      batch.rows.push(...action.rows);
    }
  }
  return batches;
}

export function createMailActions(operation: MailOperation, rows: MessageHeader[]): MailAction[] {
  return batchActions(
    rows.map((row) => ({
      operation,
      accountId: row.accountId,
      messageIds: getChangedMessageIds(operation, row),
      rows: [row],
    })),
  );
}

/** The operations that return `row` to its state before `operation`, in order. */
function getInverseOperations(operation: MailOperation, row: MessageHeader): MailOperation[] {
  const snooze: MailOperation[] = row.snoozedUntil
    ? [{ action: 'snooze', until: row.snoozedUntil }]
    : [];
  switch (operation.action) {
    case 'read':
      return [{ action: 'unread' }];
    case 'unread':
      return [{ action: 'read' }];
    case 'label':
      return [{ ...operation, action: 'unlabel' }];
    case 'unlabel':
      return [{ ...operation, action: 'label' }];
    case 'snooze':
    case 'unsnooze':
      return row.snoozedUntil ? snooze : [{ action: 'unsnooze' }];
    default:
      return [
        { action: 'move', folder: row.folder },
        ...snooze,
        ...getLabelRemovals(operation, row),
      ];
  }
}

/** A move keeps labels, so moving back does not remove the label that a move added. */
function getLabelRemovals(operation: MailOperation, row: MessageHeader): MailOperation[] {
  if (operation.action !== 'move' || !operation.customFolder?.isLabel) return [];
  const { folder, customFolder } = operation;
  return row.labels.includes(customFolder.name)
    ? []
    : [{ action: 'unlabel', folder, customFolder }];
}

/** The actions that restore the rows of `actions`. */
export function invertActions(actions: MailAction[]): MailAction[] {
  // Only the same step of different rows is batched, so that each row's steps stay in order.
  const steps: MailAction[][] = [];
  for (const action of actions) {
    for (const row of action.rows) {
      const messageIds = getRowMessageIds(row).filter((id) => action.messageIds.includes(id));
      let currentRow = applyActionToHeader(row, action);
      for (const [index, operation] of getInverseOperations(action.operation, row).entries()) {
        const inverse = { operation, accountId: row.accountId, messageIds, rows: [currentRow] };
        (steps[index] ??= []).push(inverse);
        currentRow = applyActionToHeader(currentRow, inverse);
      }
    }
  }
  return steps.flatMap(batchActions);
}

function setUnread(row: MessageHeader, unread: boolean, messageIds: Set<string>): MessageHeader {
  const { thread } = row;
  if (!thread) return { ...row, unread };
  const unreadMessageIds = thread.messageIds.filter((id) =>
    messageIds.has(id) ? unread : thread.unreadMessageIds.includes(id),
  );
  return {
    ...row,
    unread: unreadMessageIds.includes(row.id),
    thread: { ...thread, unreadMessageIds },
  };
}

function addLabel(labels: string[], folder?: CustomFolder): string[] {
  return folder?.isLabel && !labels.includes(folder.name) ? [...labels, folder.name] : labels;
}

/** Returns `row` itself when `messageIds` does not affect it. */
export function applyOperation(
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
    case 'label':
      return { ...row, labels: addLabel(row.labels, operation.customFolder) };
    case 'unlabel':
      return { ...row, labels: row.labels.filter((name) => name !== operation.customFolder.name) };
    case 'move':
      return {
        ...row,
        folder: operation.folder,
        labels: addLabel(row.labels, operation.customFolder),
        snoozedUntil: null,
      };
    default:
      return { ...row, folder: operation.action, snoozedUntil: null };
  }
}

export function applyActionToHeader(header: MessageHeader, action: MailAction): MessageHeader {
  return applyOperation(header, action.operation, new Set(action.messageIds));
}

export function applyActionToHeaders(
  headers: MessageHeader[],
  action: MailAction,
): MessageHeader[] {
  const messageIds = new Set(action.messageIds);
  return headers.map((header) => applyOperation(header, action.operation, messageIds));
}
