import type { TodoInput } from '@letterdone/core';

/** A body for `PUT /todos/:id`: a new manual to-do, with `fields` on top. */
export function buildTodoInput(
  fields: Partial<TodoInput> = {},
  createdAt = new Date().toISOString(),
): TodoInput {
  return {
    title: 'Buy stamps',
    notes: null,
    dueAt: null,
    doneAt: null,
    link: null,
    waiting: false,
    priority: 'none',
    done: false,
    source: 'manual',
    createdAt,
    updatedAt: createdAt,
    deleted: false,
    ...fields,
  };
}
