import { TODO_PURGE_DELAY_MS } from '@letterdone/core';
import type { ServerContext } from '../context';

/** Replaces each to-do that was deleted over TODO_PURGE_DELAY_MS ago with an id-only marker. */
export async function purgeDeletedTodos({ db, clock }: ServerContext): Promise<void> {
  const cutoffTime = new Date(clock.now().getTime() - TODO_PURGE_DELAY_MS);
  await db
    .with('purged', (query) =>
      query
        .deleteFrom('todos')
        .where('deleted_at', '<', cutoffTime)
        .returning(['id', 'user_id', 'revision']),
    )
    .insertInto('purged_todos')
    .columns(['id', 'user_id', 'revision'])
    .expression((query) => query.selectFrom('purged').select(['id', 'user_id', 'revision']))
    .execute();
}
