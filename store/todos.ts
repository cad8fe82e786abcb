import { sortTodos, type ErrorCode, type MessageHeader, type Todo } from '@letterdone/core';
import { create } from 'zustand';
import { createPreferenceStore } from './createPreferenceStore';
import { createRecordStore, type RecordState } from './createRecordStore';
import { registerUserStore } from './userStores';

export interface DeviceTodo extends Omit<Todo, 'userId'> {
  /** Set until the server has answered the write of this version. */
  isUnsent?: boolean;
  /** Why the server refused this version. It is sent again only after the next edit. */
  refusalCode?: ErrorCode;
}

/** Holds a deleted to-do only until the server has the deletion. */
export const todoStore = createRecordStore<DeviceTodo>({
  name: 'todos',
  isUnsent: (todo) => todo.isUnsent === true,
  isDeferred: true,
  sortItems: sortTodos,
});

export interface SyncCursor {
  id: 'todos';
  cursor: string;
}

/** A synced record, so that a 401 removes it together with the to-dos that it covers. */
export const cursorStore = createRecordStore<SyncCursor>({
  name: 'cursors',
  isUnsent: () => false,
});

export const useTodoPreferenceStore = createPreferenceStore('todos', {
  /** The last state of "Archive the email". */
  shouldArchive: false,
  hasRequestedPermission: false,
});

/** `error` is why the last sync failed, or null if it succeeded. */
export const useTodoSyncStore = create<{ error: unknown }>(() => ({ error: null }));

registerUserStore({ reset: () => useTodoSyncStore.setState({ error: null }) });

type TodoRecords = RecordState<DeviceTodo>['records'];

interface LinkIndex {
  byMessageId: Map<string, DeviceTodo>;
  byThreadId: Map<string, DeviceTodo>;
}

const linkIndexes = new WeakMap<TodoRecords, LinkIndex>();

function buildLinkIndex(records: TodoRecords): LinkIndex {
  const index: LinkIndex = { byMessageId: new Map(), byThreadId: new Map() };
  for (const todo of records.values()) {
    if (!todo.link || todo.done || todo.deleted) continue;
    index.byMessageId.set(todo.link.messageId, todo);
    if (todo.link.threadId) index.byThreadId.set(todo.link.threadId, todo);
  }
  return index;
}

/** Finds an open to-do of `message`, or of its whole conversation if it is a thread's row. */
export function selectOpenTodo(
  { records }: RecordState<DeviceTodo>,
  message: MessageHeader,
): DeviceTodo | undefined {
  const index = linkIndexes.get(records) ?? buildLinkIndex(records);
  linkIndexes.set(records, index);
  return message.thread
    ? index.byThreadId.get(message.threadId)
    : index.byMessageId.get(message.id);
}
