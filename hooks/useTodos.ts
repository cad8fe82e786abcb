import {
  groupByDueSection,
  sortTodos,
  type DueSection,
  type MessageHeader,
} from '@letterdone/core';
import { useMemo } from 'react';
import {
  cursorStore,
  selectOpenTodo,
  todoStore,
  useTodoSyncStore,
  type DeviceTodo,
} from '../store/todos';
import { searchTodos } from '../utils/todoSearch';
import { useCurrentMinute } from './useCurrentMinute';

export type TodoListItem =
  | { type: 'section'; key: DueSection | 'completed' }
  | { type: 'completedToggle'; key: 'completedToggle'; count: number; isExpanded: boolean }
  | { type: 'todo'; key: string; todo: DeviceTodo };

const todoItems = new WeakMap<DeviceTodo, TodoListItem>();

/** An unchanged to-do keeps its item, so the list does not render its cell again. */
function getTodoItem(todo: DeviceTodo): TodoListItem {
  const cachedItem = todoItems.get(todo);
  if (cachedItem) return cachedItem;
  const item: TodoListItem = { type: 'todo', key: todo.id, todo };
  todoItems.set(todo, item);
  return item;
}

function buildOpenItems(openTodos: DeviceTodo[], now: number): TodoListItem[] {
  return [...groupByDueSection(openTodos, now)].flatMap(([section, todos]): TodoListItem[] => [
    { type: 'section', key: section },
    ...todos.map(getTodoItem),
  ]);
}

function buildCompletedItems(
  completedTodos: DeviceTodo[],
  { isSearching, isExpanded }: { isSearching: boolean; isExpanded: boolean },
): TodoListItem[] {
  if (completedTodos.length === 0) return [];
  const heading: TodoListItem = isSearching
    ? { type: 'section', key: 'completed' }
    : { type: 'completedToggle', key: 'completedToggle', count: completedTodos.length, isExpanded };
  return isSearching || isExpanded
    ? [heading, ...sortTodos(completedTodos).map(getTodoItem)]
    : [heading];
}

/** The rows that match `query`: open to-dos under their sections, then the completed ones. */
export function useTodoList(query: string, isCompletedExpanded: boolean) {
  const records = todoStore.useStore((state) => state.records);
  const now = useCurrentMinute();
  return useMemo(() => {
    const todos = searchTodos([...records.values()], query).filter((todo) => !todo.deleted);
    const openTodos = todos.filter((todo) => !todo.done);
    const completedTodos = todos.filter((todo) => todo.done);
    const items = [
      ...buildOpenItems(openTodos, now),
      ...buildCompletedItems(completedTodos, {
        isSearching: query !== '',
        isExpanded: isCompletedExpanded,
      }),
    ];
    return { items, openCount: openTodos.length, now };
  }, [records, now, query, isCompletedExpanded]);
}

/** Undefined for a to-do that is deleted or unknown. */
export function useTodo(todoId: string | undefined): DeviceTodo | undefined {
  const todo = todoStore.useStore((state) => (todoId ? state.records.get(todoId) : undefined));
  return todo?.deleted ? undefined : todo;
}

/** `hasSynced` is false until the store holds the result of a complete sync. */
export function useTodoSyncStatus() {
  const isLoaded = todoStore.useStore((state) => state.isLoaded);
  const hasCursor = cursorStore.useStore((state) => state.records.has('todos'));
  const error = useTodoSyncStore((state) => state.error);
  return { hasSynced: isLoaded && hasCursor, error };
}

export function useOpenTodo(message: MessageHeader): DeviceTodo | undefined {
  return todoStore.useStore((state) => selectOpenTodo(state, message));
}

export function useHasOpenTodo(message: MessageHeader): boolean {
  return todoStore.useStore((state) => selectOpenTodo(state, message) !== undefined);
}
