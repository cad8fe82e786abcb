import { getNextUpdatedAt } from '@letterdone/core';
import { useMailRevisionStore } from '../../store/mailStatus';
import { cursorStore, todoStore, useTodoSyncStore, type DeviceTodo } from '../../store/todos';
import { createId } from '../../utils/ids';
import { createBackgroundLoop } from '../createBackgroundLoop';
import { getServerTime } from '../api/serverClock';
import { hasUpcomingReminder, requestReminderPermission } from './todoReminders';
import { syncTodos } from './todoSync';

const SYNC_INTERVAL_MS = 10_000;

type EditableFields = Pick<
  DeviceTodo,
  'title' | 'notes' | 'dueAt' | 'priority' | 'link' | 'waiting'
>;
export type NewTodo = Pick<DeviceTodo, 'title' | 'source'> &
  Partial<EditableFields & Pick<DeviceTodo, 'id'>>;
export type TodoChanges = Partial<EditableFields & Pick<DeviceTodo, 'done'>>;

export const todoSyncLoop = createBackgroundLoop(async (context) => {
  try {
    await todoStore.waitUntilLoaded();
    await syncTodos({ ...context, todoStore, cursorStore });
  } catch (error) {
    if (!context.signal.aborted) useTodoSyncStore.setState({ error });
    throw error;
  }
  useTodoSyncStore.setState({ error: null });
  return SYNC_INTERVAL_MS;
});

export function requestTodoSync(): void {
  void todoSyncLoop.requestRun();
}

// The server derives the state of each link from the user's mail.
useMailRevisionStore.subscribe((state, previousState) => {
  if (state.revision !== previousState.revision) requestTodoSync();
});

function saveUnsentTodo({ refusalCode, ...todo }: DeviceTodo): DeviceTodo {
  const unsentTodo = { ...todo, isUnsent: true };
  void todoStore.saveRecords([unsentTodo]).then(requestTodoSync);
  if (hasUpcomingReminder(unsentTodo)) requestReminderPermission();
  return unsentTodo;
}

function saveNextVersion(previous: DeviceTodo, changes: Partial<DeviceTodo>): DeviceTodo {
  const updatedAt = getNextUpdatedAt(previous.updatedAt, getServerTime());
  const todo = { ...previous, ...changes, updatedAt };
  return saveUnsentTodo({ ...todo, doneAt: todo.done ? (previous.doneAt ?? updatedAt) : null });
}

export function createTodo(fields: NewTodo): DeviceTodo {
  const createdAt = new Date(getServerTime()).toISOString();
  return saveUnsentTodo({
    id: createId(),
    notes: null,
    dueAt: null,
    priority: 'none',
    done: false,
    doneAt: null,
    link: null,
    waiting: false,
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...fields,
  });
}

/**
 * Applies `changes` to the current version of `todo`. If it has been deleted meanwhile,
 * this later write brings it back.
 */
export function updateTodo(todo: DeviceTodo, changes: TodoChanges): DeviceTodo {
  return saveNextVersion(todoStore.getRecord(todo.id) ?? todo, { ...changes, deleted: false });
}

/** Returns the deleted version, which `restoreTodo` takes. */
export function deleteTodo(todo: DeviceTodo): DeviceTodo {
  return saveNextVersion(todoStore.getRecord(todo.id) ?? todo, { deleted: true });
}

export function restoreTodo(deletedTodo: DeviceTodo): DeviceTodo {
  return updateTodo(deletedTodo, {});
}
