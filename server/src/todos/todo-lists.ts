import type { DatabaseTransaction } from '../db/database';
import type { TodoListRow } from '../db/tables/todos';

/**
 * Locks the user's list until the transaction ends. Changes therefore commit in the order of
 * their revisions, and a cursor never passes a change that is still uncommitted.
 */
export function lockTodoList(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<TodoListRow> {
  return transaction
    .insertInto('todo_lists')
    .values({ user_id: userId })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ user_id: userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateTodoList(
  transaction: DatabaseTransaction,
  { user_id, ...columns }: TodoListRow,
): Promise<void> {
  await transaction.updateTable('todo_lists').set(columns).where('user_id', '=', user_id).execute();
}
