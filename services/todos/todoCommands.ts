import { createTodoLink, createTodoTitle, type MessageHeader } from '@letterdone/core';
import { i18n } from '../../locales';
import type { DeviceTodo } from '../../store/todos';
import { showToast } from '../../utils/toast';
import { runMailAction } from '../mail/mailActionQueue';
import { createTodo, deleteTodo, restoreTodo, updateTodo, type TodoChanges } from './todos';

/** The subject, or a phrase with the sender where the subject is empty. */
export function getDefaultTodoTitle(message: MessageHeader): string {
  const sender = message.fromName || message.from;
  return (
    createTodoTitle(message.subject) ??
    createTodoTitle(sender && i18n.t('todos:fallbackTitle', { sender })) ??
    i18n.t('todos:fallbackTitleWithoutSender')
  );
}

/** Makes a linked to-do and optionally archives its mail. One Undo reverts both. */
export function makeTodoFromMessage(
  message: MessageHeader,
  fields: TodoChanges = {},
  { shouldArchive = false } = {},
): void {
  const todo = createTodo({
    title: getDefaultTodoTitle(message),
    ...fields,
    source: 'fromEmail',
    link: createTodoLink(message),
  });
  const undoArchive = shouldArchive ? runMailAction({ action: 'archive' }, [message]) : undefined;

  function undoChanges() {
    deleteTodo(todo);
    undoArchive?.();
  }

  showToast({
    title: shouldArchive ? i18n.t('todos:addedAndArchived') : i18n.t('todos:added'),
    action: { label: i18n.t('undo'), onPress: undoChanges },
  });
}

/** The newest mail from someone else in the conversation of `todo`. */
function findMessageToAnswer({ link, waiting }: DeviceTodo): string | undefined {
  if (!link?.available) return undefined;
  if (link.reply?.kind === 'person') return link.reply.messageId;
  return waiting ? undefined : link.messageId;
}

export function completeTodo(todo: DeviceTodo, onReply: (messageId: string) => void): void {
  const completedTodo = updateTodo(todo, { done: true });
  const messageId = findMessageToAnswer(todo);
  showToast({
    title: i18n.t('todos:completed'),
    action: { label: i18n.t('undo'), onPress: () => updateTodo(completedTodo, { done: false }) },
    ...(messageId && {
      secondaryAction: { label: i18n.t('todos:reply'), onPress: () => onReply(messageId) },
    }),
  });
}

export function deleteTodoWithUndo(todo: DeviceTodo): void {
  const deletedTodo = deleteTodo(todo);
  showToast({
    title: i18n.t('todos:deleted'),
    action: { label: i18n.t('undo'), onPress: () => restoreTodo(deletedTodo) },
  });
}

export function rescheduleTodo(todo: DeviceTodo, dueAt: string | null): void {
  const rescheduledTodo = updateTodo(todo, { dueAt });
  showToast({
    title: i18n.t('todos:rescheduled'),
    action: {
      label: i18n.t('undo'),
      onPress: () => updateTodo(rescheduledTodo, { dueAt: todo.dueAt }),
    },
  });
}
