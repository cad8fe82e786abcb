import { createPurgedTodo, sortTodos, type Todo } from '@letterdone/core';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { getMailRevision } from '../messages/mail-status';
import { requestRelinkedMessages, updateTodoLinks } from './todo-links';
import { lockTodoList, updateTodoList } from './todo-lists';
import { toTodo } from './todo-rows';

/** Updates the user's links if their mail has changed, and returns the list's revision. */
async function refreshTodoList(db: Database, userId: string): Promise<number> {
  const list = await db
    .selectFrom('todo_lists')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  if (!list) return 0;
  const mailRevision = await getMailRevision(db, userId);
  if (mailRevision === list.checked_mail_revision) return list.revision;

  return db.transaction().execute(async (transaction) => {
    const lockedList = await lockTodoList(transaction, userId);
    const update = { userId, revision: lockedList.revision + 1 };
    const hasChangedLinks = await updateTodoLinks(transaction, update);
    const hasMovedLinks = await requestRelinkedMessages(transaction, update);
    const revision = hasChangedLinks || hasMovedLinks ? update.revision : lockedList.revision;
    await updateTodoList(transaction, {
      user_id: userId,
      revision,
      checked_mail_revision: mailRevision,
    });
    return revision;
  });
}

async function listLiveTodos(db: Database, userId: string): Promise<Todo[]> {
  const rows = await db
    .selectFrom('todos')
    .selectAll()
    .where('user_id', '=', userId)
    .where('deleted_at', 'is', null)
    .execute();
  return sortTodos(rows.map(toTodo));
}

async function listChangedTodos(
  { db, clock }: ServerContext,
  userId: string,
  sinceRevision: number,
): Promise<Todo[]> {
  const rows = await db
    .selectFrom('todos')
    .selectAll()
    .where('user_id', '=', userId)
    .where('revision', '>', sinceRevision)
    .orderBy('revision')
    .execute();
  // Read second, so that a to-do that is purged between the two queries is in one of them.
  const purgedRows = await db
    .selectFrom('purged_todos')
    .select('id')
    .where('user_id', '=', userId)
    .where('revision', '>', sinceRevision)
    .execute();
  return [
    ...purgedRows.map(({ id }) => createPurgedTodo(id, userId, clock.now())),
    ...rows.map(toTodo),
  ];
}

export async function listTodos(context: ServerContext, userId: string, since?: string) {
  // Read before the rows, so that a concurrent change is repeated by the next call and not skipped.
  const revision = await refreshTodoList(context.db, userId);
  const cursor = String(revision);
  if (!since) return { todos: await listLiveTodos(context.db, userId), cursor };
  if (since === cursor) return { todos: [], cursor };

  // A cursor beyond `revision` was issued before the database was restored from a backup.
  const sinceRevision = Number(since) > revision ? 0 : Number(since);
  return { todos: await listChangedTodos(context, userId, sinceRevision), cursor };
}
