import {
  ApiError,
  createPurgedTodo,
  getNextUpdatedAt,
  MAX_TODO_COUNT,
  resolveTodoWrite,
  type Todo,
  type TodoInput,
  type TodoLinkInput,
  type TodoVersion,
} from '@letterdone/core';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import type { TodoListRow, TodoRow } from '../db/tables/todos';
import { updateTodoLinks } from './todo-links';
import { lockTodoList, updateTodoList } from './todo-lists';
import { toTodo } from './todo-rows';

interface TodoKey {
  id: string;
  userId: string;
}

/** One to-do under the lock of its list. */
interface LockedTodo extends TodoKey {
  transaction: DatabaseTransaction;
  list: TodoListRow;
  storedRow: TodoRow | undefined;
  now: Date;
}

function createNotFoundError(id: string): ApiError {
  return new ApiError('not_found', `To-do ${id} does not exist`);
}

function toVersion(row: TodoRow): TodoVersion {
  return {
    updatedAt: row.updated_at.getTime(),
    clampedTimes: row.clamped_times.map((time) => time.getTime()),
  };
}

/** A device may send the ids from before its mailbox was linked again, so the snapshot also counts. */
function isSameLink(link: TodoLinkInput, { link_message_id, link_snapshot }: TodoRow): boolean {
  if (link.messageId === link_message_id) return true;
  return (
    link.subject === link_snapshot?.subject &&
    link.from === link_snapshot.from &&
    link.date === link_snapshot.date
  );
}

/** The link as the device sent it. `updateTodoLinks` then fills the derived columns. */
function toLinkColumns(link: TodoLinkInput | null, storedRow: TodoRow | undefined) {
  const keptRow = link && storedRow && isSameLink(link, storedRow) ? storedRow : undefined;
  return {
    link_snapshot: link && {
      subject: link.subject,
      from: link.from,
      fromName: link.fromName,
      date: link.date,
    },
    link_account_id: link?.accountId ?? null,
    link_message_id: link?.messageId ?? null,
    link_mailbox_address: keptRow?.link_mailbox_address ?? null,
    link_fingerprint: keptRow?.link_fingerprint ?? null,
    link_gmail_id: keptRow?.link_gmail_id ?? null,
    link_thread_id: null,
    link_reply: null,
  };
}

function toContentColumns(input: TodoInput, { storedRow, now }: LockedTodo) {
  return {
    title: input.title,
    notes: input.notes,
    due_at: input.dueAt,
    priority: input.priority,
    done: input.done,
    done_at: input.doneAt ? new Date(input.doneAt) : null,
    source: input.source,
    waiting: input.waiting,
    created_at: new Date(input.createdAt),
    deleted_at: input.deleted ? (storedRow?.deleted_at ?? now) : null,
    ...toLinkColumns(input.link, storedRow),
  };
}

async function assertBelowTodoLimit({ transaction, list, userId }: LockedTodo): Promise<void> {
  // Each creation takes a revision, so a lower revision makes the count unnecessary.
  if (list.revision < MAX_TODO_COUNT) return;
  const { todoCount } = await transaction
    .selectFrom('todos')
    .select((builder) => builder.fn.countAll().as('todoCount'))
    .where('user_id', '=', userId)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (Number(todoCount) >= MAX_TODO_COUNT) {
    throw new ApiError('limit_reached', `A user can have at most ${MAX_TODO_COUNT} to-dos`);
  }
}

async function writeTodo(lockedTodo: LockedTodo, input: TodoInput): Promise<Todo> {
  const { transaction, list, storedRow, id, userId, now } = lockedTodo;
  const { isAccepted, version } = resolveTodoWrite(
    storedRow && toVersion(storedRow),
    Date.parse(input.updatedAt),
    now.getTime(),
  );
  const versionColumns = {
    updated_at: new Date(version.updatedAt),
    clamped_times: version.clampedTimes.map((time) => new Date(time)),
  };
  if (storedRow && !isAccepted) {
    await transaction.updateTable('todos').set(versionColumns).where('id', '=', id).execute();
    return toTodo(storedRow);
  }
  const isAddition = !input.deleted && storedRow?.deleted_at !== null;
  if (isAddition) await assertBelowTodoLimit(lockedTodo);

  const revision = list.revision + 1;
  const columns = { ...toContentColumns(input, lockedTodo), ...versionColumns, revision };
  await transaction
    .insertInto('todos')
    .values({ id, user_id: userId, ...columns })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(columns).where('todos.user_id', '=', userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => createNotFoundError(id));
  if (input.link) await updateTodoLinks(transaction, { userId, revision, todoId: id });
  const row = await transaction
    .selectFrom('todos')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

  // The last check of all links did not cover a new one.
  const isNewLink = row.link_message_id !== (storedRow?.link_message_id ?? null);
  await updateTodoList(transaction, {
    ...list,
    revision,
    ...(isNewLink && { checked_mail_revision: null }),
  });
  return toTodo(row);
}

/** Runs `write` under the list's lock, unless the to-do is another user's or has been purged. */
function runLockedWrite(
  { db, clock }: ServerContext,
  { id, userId }: TodoKey,
  write: (lockedTodo: LockedTodo) => Promise<Todo>,
): Promise<Todo> {
  return db.transaction().execute(async (transaction) => {
    const list = await lockTodoList(transaction, userId);
    // The row lock waits for a running purge, whose marker the next query then finds.
    const storedRow = await transaction
      .selectFrom('todos')
      .selectAll()
      .where('id', '=', id)
      .forUpdate()
      .executeTakeFirst();
    const purgedRow = storedRow
      ? undefined
      : await transaction
          .selectFrom('purged_todos')
          .select('user_id')
          .where('id', '=', id)
          .executeTakeFirst();

    const ownerId = (storedRow ?? purgedRow)?.user_id ?? userId;
    if (ownerId !== userId) throw createNotFoundError(id);
    if (purgedRow) return createPurgedTodo(id, userId, clock.now());
    return write({ transaction, list, storedRow, id, userId, now: clock.now() });
  });
}

/** Applies last-write-wins, and returns the version that won. */
export function saveTodo(context: ServerContext, key: TodoKey, input: TodoInput): Promise<Todo> {
  return runLockedWrite(context, key, (lockedTodo) => writeTodo(lockedTodo, input));
}

/** Without `updatedAt`, the deletion is later than the stored version. */
export function deleteTodo(
  context: ServerContext,
  key: TodoKey,
  updatedAt?: string,
): Promise<Todo> {
  return runLockedWrite(context, key, async (lockedTodo) => {
    if (!lockedTodo.storedRow) throw createNotFoundError(key.id);
    const todo = toTodo(lockedTodo.storedRow);
    if (todo.deleted && !updatedAt) return todo;
    return writeTodo(lockedTodo, {
      ...todo,
      deleted: true,
      updatedAt: updatedAt ?? getNextUpdatedAt(todo.updatedAt, lockedTodo.now.getTime()),
    });
  });
}
