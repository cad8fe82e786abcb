import { createTodoLink, createTodoTitle, type MessageHeader } from '@letterdone/core';
import { i18n } from '../locales';
import type { DeviceTodo } from '../store/todos';
import { showToast } from '../utils/toast';
import { createTodo, deleteTodo, updateTodo } from './todos';

/** The subject, or a phrase with the sender where the subject is empty. */
export function getDefaultTodoTitle(message: MessageHeader): string {
  const sender = message.fromName || message.from;
  return (
    createTodoTitle(message.subject) ??
    createTodoTitle(sender && i18n.t('todos:fallbackTitle', { sender })) ??
    i18n.t('todos:fallbackTitleWithoutSender')
  );
}

export function makeTodoFromMessage(
  message: MessageHeader,
  title = getDefaultTodoTitle(message),
): void {
  const todo = createTodo({ title, source: 'fromEmail', link: createTodoLink(message) });
  showToast({
    title: i18n.t('todos:added'),
    action: { label: i18n.t('undo'), onPress: () => deleteTodo(todo) },
  });
}

export function setTodoDone(todo: DeviceTodo, done: boolean): void {
  const updatedTodo = updateTodo(todo, { done });
  if (!done) return;
  showToast({
    title: i18n.t('todos:completed'),
    action: { label: i18n.t('undo'), onPress: () => updateTodo(updatedTodo, { done: false }) },
  });
}
