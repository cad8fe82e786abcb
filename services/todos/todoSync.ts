import { ApiError, type Todo } from '@letterdone/core';
import type { RecordStore } from '../../store/createRecordStore';
import type { DeviceTodo, SyncCursor } from '../../store/todos';
import { isPermanentRefusal, type Backend } from '../api/backend';

const INITIAL_CURSOR = '0';

export interface TodoSyncContext {
  backend: Pick<Backend, 'listTodos' | 'saveTodo'>;
  todoStore: RecordStore<DeviceTodo>;
  cursorStore: RecordStore<SyncCursor>;
  signal: AbortSignal;
}

async function storeServerVersions({ todoStore }: TodoSyncContext, todos: Todo[]) {
  const liveTodos = todos.filter((todo) => !todo.deleted).map(({ userId, ...todo }) => todo);
  const deletedIds = todos.filter((todo) => todo.deleted).map((todo) => todo.id);
  const [isSaved] = await Promise.all([
    todoStore.saveRecords(liveTodos),
    todoStore.removeRecords(deletedIds),
  ]);
  return isSaved;
}

async function pushTodo(context: TodoSyncContext, id: string): Promise<void> {
  const { backend, todoStore, signal } = context;
  const todo = todoStore.getRecord(id);
  if (!todo?.isUnsent || todo.refusalCode) return;

  // An edit during the request stays unsent, and the next run pushes it.
  const isUnchanged = () => todoStore.getRecord(id)?.updatedAt === todo.updatedAt;
  try {
    const winner = await backend.saveTodo({ params: { id }, body: todo, signal });
    if (isUnchanged()) await storeServerVersions(context, [winner]);
  } catch (error) {
    // A server error may concern only this to-do, which stays unsent for the next run.
    if (error instanceof ApiError && error.code === 'internal_error') return;
    if (!isPermanentRefusal(error)) throw error;
    if (!isUnchanged()) return;
    if (todo.deleted) await todoStore.removeRecords([id]);
    else await todoStore.saveRecords([{ ...todo, refusalCode: error.code }]);
  }
}

async function pullTodos(context: TodoSyncContext): Promise<void> {
  const { backend, todoStore, cursorStore, signal } = context;
  const storedCursor = cursorStore.getRecord('todos')?.cursor;
  // A call without `since` omits deletions, so it is valid only for an empty store.
  const since = storedCursor ?? (todoStore.listRecords().length > 0 ? INITIAL_CURSOR : undefined);
  const { todos, cursor } = await backend.listTodos({ query: { since }, signal });
  if (cursor === storedCursor) return;

  const winners = todos.filter((todo) => {
    const localTodo = todoStore.getRecord(todo.id);
    return !localTodo?.isUnsent || Date.parse(todo.updatedAt) >= Date.parse(localTodo.updatedAt);
  });
  // The cursor is written last, so that a crash repeats these changes and skips none.
  const isSaved = await storeServerVersions(context, winners);
  if (isSaved && !signal.aborted) await cursorStore.saveRecords([{ id: 'todos', cursor }]);
}

/** Sends the device's unsent to-dos, then fetches the changes since the last sync. */
export async function syncTodos(context: TodoSyncContext): Promise<void> {
  const unsentTodos = context.todoStore.listRecords().filter((todo) => todo.isUnsent);
  for (const { id } of unsentTodos) await pushTodo(context, id);
  await pullTodos(context);
}
