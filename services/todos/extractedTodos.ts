import { createTodoLink, type ActionItem, type MessageHeader } from '@letterdone/core';
import { i18n } from '../../locales';
import { todoStore } from '../../store/todos';
import { showToast } from '../../utils/toast';
import { createTodo, deleteTodo } from './todos';

/** Whether `message` already has a to-do with the title of `item`. */
export function hasTodoForItem(message: MessageHeader, item: ActionItem): boolean {
  return todoStore
    .listRecords()
    .some(
      (todo) => !todo.deleted && todo.link?.messageId === message.id && todo.title === item.title,
    );
}

/** Makes a linked to-do of each item, with its sentence of the mail as the notes. */
export function addExtractedTodos(message: MessageHeader, items: ActionItem[]): void {
  const todos = items.map(({ title, dueAt, quote }) =>
    createTodo({
      title,
      dueAt: dueAt ?? null,
      notes: quote || null,
      source: 'aiExtract',
      link: createTodoLink(message),
    }),
  );
  showToast({
    title: i18n.t('ai:actions.added', { count: todos.length }),
    action: { label: i18n.t('undo'), onPress: () => todos.forEach((todo) => deleteTodo(todo)) },
  });
}
