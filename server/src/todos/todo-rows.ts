import type { Todo, TodoLink } from '@letterdone/core';
import type { TodoRow } from '../db/tables/todos';

function toTodoLink(row: TodoRow): TodoLink | null {
  if (!row.link_snapshot || !row.link_account_id || !row.link_message_id) return null;
  const reply = row.link_reply;
  return {
    ...row.link_snapshot,
    accountId: row.link_account_id,
    messageId: row.link_message_id,
    available: row.link_thread_id !== null,
    threadId: row.link_thread_id,
    // PostgreSQL writes a JSON timestamp in the session's time zone.
    reply: reply && { ...reply, receivedAt: new Date(reply.receivedAt).toISOString() },
  };
}

export function toTodo(row: TodoRow): Todo {
  return {
    id: row.id,
    userId: row.user_id,
    title: row.title,
    notes: row.notes,
    dueAt: row.due_at,
    priority: row.priority,
    done: row.done,
    doneAt: row.done_at?.toISOString() ?? null,
    source: row.source,
    link: toTodoLink(row),
    waiting: row.waiting,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
    deleted: row.deleted_at !== null,
  };
}
