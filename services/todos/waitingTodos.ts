import { createTodoTitle } from '@letterdone/core';
import dayjs from 'dayjs';
import { i18n } from '../../locales';
import { todoStore, type DeviceTodo } from '../../store/todos';
import { toBareDate } from '../../utils/dateParts';
import { createTodo, deleteTodo } from './todos';

export interface ReplyReminderRequest {
  /** The id of the POST /send call. */
  sendId: string;
  accountId: string;
  subject: string;
  to: string[];
  /** The value of ReplyReminder. */
  remindAt: string;
  /** The time of a scheduled send. */
  sendAt?: string | null;
}

/**
 * Adds a to-do that waits for an answer to a sent mail. A repeated call changes nothing.
 * The link holds `sendId` until the server replaces it with the id of the Sent copy.
 */
export function addWaitingTodo({
  sendId,
  accountId,
  subject,
  to,
  remindAt,
  sendAt,
}: ReplyReminderRequest): void {
  if (todoStore.getRecord(sendId)) return;
  const sentAt = dayjs(sendAt ?? undefined);
  // The mail may have waited in Drafts or the Outbox beyond `remindAt`.
  const earliestDueDate = toBareDate(sentAt.add(1, 'day'));
  const title = subject.trim()
    ? i18n.t('todos:waiting.title', { subject })
    : i18n.t('todos:waiting.titleWithoutSubject', { recipient: to[0] ?? '' });

  createTodo({
    id: sendId,
    title: createTodoTitle(title) ?? title,
    dueAt: remindAt > earliestDueDate ? remindAt : earliestDueDate,
    source: 'fromEmail',
    waiting: true,
    link: {
      accountId,
      messageId: sendId,
      subject,
      from: '',
      fromName: '',
      date: sentAt.toISOString(),
      available: false,
      threadId: null,
      reply: null,
    },
  });
}

/** Removes the to-do of a scheduled send that was cancelled. */
export function removeWaitingTodo(sendId: string): void {
  const todo = todoStore.getRecord(sendId);
  if (todo) deleteTodo(todo);
}

/** Whether the server has yet to find the Sent copy that `todo` waits on. */
export function isSentCopyPending(todo: DeviceTodo): boolean {
  return todo.waiting && todo.link?.messageId === todo.id && !todo.link.available;
}
