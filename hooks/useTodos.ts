import { getDueSection, sortTodos, type DueSection, type MessageHeader } from '@letterdone/core';
import { useMemo } from 'react';
import {
  cursorStore,
  selectOpenTodo,
  todoStore,
  useTodoSyncStore,
  type DeviceTodo,
} from '../store/todos';
import { useCurrentMinute } from './useCurrentMinute';

export type TodoListItem =
  | { type: 'section'; key: DueSection }
  | { type: 'completedToggle'; key: 'completed'; count: number }
  | { type: 'todo'; key: string; todo: DeviceTodo };

function createTodoItem(todo: DeviceTodo): TodoListItem {
  return { type: 'todo', key: todo.id, todo };
}

function buildOpenItems(openTodos: DeviceTodo[], now: number): TodoListItem[] {
  const items: TodoListItem[] = [];
  let currentSection: DueSection | undefined;
  for (const todo of sortTodos(openTodos)) {
    const section = getDueSection(todo.dueAt, now);
    if (section !== currentSection) items.push({ type: 'section', key: section });
    currentSection = section;
    items.push(createTodoItem(todo));
  }
  return items;
}

function buildCompletedItems(completedTodos: DeviceTodo[], isExpanded: boolean): TodoListItem[] {
  if (completedTodos.length === 0) return [];
  return [
    { type: 'completedToggle', key: 'completed', count: completedTodos.length },
    ...(isExpanded ? sortTodos(completedTodos).map(createTodoItem) : []),
  ];
}

/** The rows of the To-Dos list: open to-dos under their sections, then the completed ones. */
export function useTodoList(isCompletedExpanded: boolean) {
  const records = todoStore.useStore((state) => state.records);
  const now = useCurrentMinute();
  return useMemo(() => {
    const todos = [...records.values()].filter((todo) => !todo.deleted);
    const openTodos = todos.filter((todo) => !todo.done);
    const completedTodos = todos.filter((todo) => todo.done);
    return {
      openCount: openTodos.length,
      items: [
        ...buildOpenItems(openTodos, now),
        ...buildCompletedItems(completedTodos, isCompletedExpanded),
      ],
    };
  }, [records, now, isCompletedExpanded]);
}

/** `hasSynced` is false until this device has fetched the user's to-dos once. */
export function useTodoSyncStatus() {
  const hasSynced = cursorStore.useStore((state) => state.records.has('todos'));
  const error = useTodoSyncStore((state) => state.error);
  return { hasSynced, error };
}

export function useOpenTodo(message: MessageHeader): DeviceTodo | undefined {
  return todoStore.useStore((state) => selectOpenTodo(state, message));
}

export function useHasOpenTodo(message: MessageHeader): boolean {
  return todoStore.useStore((state) => selectOpenTodo(state, message) !== undefined);
}
