import { sql } from 'kysely';
import { checkScope } from './check-scope';
import { findScopeOfRole, listScopes } from './store/scopes';
import type { AccountSync } from './sync-context';
import { syncFolders } from './sync-folders';

export async function checkInbox(sync: AccountSync): Promise<void> {
  const scope = await findScopeOfRole(sync.db, sync.account.id, 'inbox');
  if (scope) await checkScope(sync, scope.id);
}

/**
 * Returns the start time by the database's clock. `afterEachFolder` lets urgent work run while an
 * account with many folders is checked.
 */
export async function checkAllFolders(
  sync: AccountSync,
  afterEachFolder: () => Promise<void>,
): Promise<Date> {
  const { db, account } = sync;
  const { startedAt } = await db
    .selectNoFrom(sql<Date>`now()`.as('startedAt'))
    .executeTakeFirstOrThrow();

  sync.refusedScopeIds.clear();
  await syncFolders(sync);
  for (const scope of await listScopes(db, account.id)) {
    if (scope.change_cursor === null) continue;
    await checkScope(sync, scope.id);
    await afterEachFolder();
  }
  return startedAt;
}

export async function hasRefusedIndexedFolder({
  db,
  account,
  refusedScopeIds,
}: AccountSync): Promise<boolean> {
  if (refusedScopeIds.size === 0) return false;
  const scopes = await listScopes(db, account.id);
  return scopes.some((scope) => scope.change_cursor !== null && refusedScopeIds.has(scope.id));
}
