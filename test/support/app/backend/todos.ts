import { ApiError, getNextUpdatedAt, resolveTodoWrite, todoInputSchema } from '@letterdone/core';
import { randomUUID } from 'node:crypto';

export function createTodosPart(server) {
  /** `{ todo, version, revision }` by the to-do's id. */
  const rows = new Map();
  let lastRevision = 0;

  function listRows(user) {
    return [...rows.values()].filter(({ todo }) => todo.userId === user.id);
  }

  /** Changes fields that the server derives from the mail index, so `updatedAt` stays. */
  function updateTodoLink(id, linkChanges) {
    const row = rows.get(id);
    row.todo = { ...row.todo, link: { ...row.todo.link, ...linkChanges } };
    row.revision = ++lastRevision;
  }

  function markRemovedAccountLinks(user) {
    const accountIds = server.listAccounts(user).map((account) => account.id);
    for (const { todo } of listRows(user)) {
      if (todo.link?.available && !accountIds.includes(todo.link.accountId)) {
        updateTodoLink(todo.id, { available: false, threadId: null, reply: null });
      }
    }
  }

  async function resolveLink(link, storedLink, user) {
    if (!link) return null;
    if (storedLink?.messageId === link.messageId) return storedLink;
    try {
      const { threadId } = await server.handlers.getMessageHeader({
        user,
        params: { id: link.messageId },
      });
      return { ...link, available: true, threadId, reply: null };
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      return { ...link, available: false, threadId: null, reply: null };
    }
  }

  function writeTodo(todo) {
    const row = rows.get(todo.id);
    if (row && row.todo.userId !== todo.userId)
      throw new ApiError('not_found', `To-do ${todo.id} does not exist`);
    const { isAccepted, version } = resolveTodoWrite(
      row?.version,
      Date.parse(todo.updatedAt),
      Date.now(),
    );
    const updatedAt = new Date(version.updatedAt).toISOString();
    rows.set(
      todo.id,
      isAccepted
        ? { todo: { ...todo, updatedAt }, version, revision: ++lastRevision }
        : { ...row, version },
    );
    return rows.get(todo.id).todo;
  }

  return {
    updateTodoLink,
    listTodos: (user = server.user) =>
      listRows(user)
        .map(({ todo }) => todo)
        .filter((todo) => !todo.deleted),
    /** Stores a to-do as if another device had made it. Make its `link` with createTodoLink. */
    addTodo(fields, user = server.user) {
      const createdAt = new Date().toISOString();
      const defaults = todoInputSchema.parse({
        title: 'Buy stamps',
        priority: 'none',
        done: false,
        source: fields.link ? 'fromEmail' : 'manual',
        createdAt,
        updatedAt: createdAt,
        deleted: false,
      });
      return writeTodo({ id: randomUUID(), userId: user.id, ...defaults, ...fields });
    },
    handlers: {
      listTodos({ user, query: { since } }) {
        markRemovedAccountLinks(user);
        const matchingRows = listRows(user).filter((row) =>
          since ? row.revision > Number(since) : !row.todo.deleted,
        );
        return { todos: matchingRows.map(({ todo }) => todo), cursor: String(lastRevision) };
      },
      async saveTodo({ user, params: { id }, body }) {
        const link = await resolveLink(body.link, rows.get(id)?.todo.link, user);
        return writeTodo({ ...body, id, userId: user.id, link });
      },
      deleteTodo({ user, params: { id }, query, body }) {
        const todo = rows.get(id)?.todo;
        if (!todo) throw new ApiError('not_found', `To-do ${id} does not exist`);
        const updatedAt =
          body.updatedAt ?? query.updatedAt ?? getNextUpdatedAt(todo.updatedAt, Date.now());
        return writeTodo({ ...todo, userId: user.id, deleted: true, updatedAt });
      },
    },
  };
}
