import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { ListFilter } from '../../db/tables/mail-index';

/** The horizon of a list that has no older mail left to index. */
export const COMPLETE_HORIZON = new Date(0);

/** In a lazily indexed account, a list is complete only for mail that arrived at or after `horizonAt`. */
export interface Horizon {
  accountId: string;
  folderId: string;
  horizonAt: Date;
}

/** Newest first. Leaves out the folders whose list is complete. */
export async function findHorizons(
  db: Database,
  folderIds: string[],
  filter: ListFilter,
): Promise<Horizon[]> {
  if (folderIds.length === 0) return [];
  const { rows } = await sql<Horizon>`
    select folders.account_id as "accountId", folders.id as "folderId", least(scope.horizon_at, (
      select min(horizon_at) from list_horizons
      where folder_id = folders.id and list_filter in ('all', ${filter})
    )) as "horizonAt"
    from folders join sync_scopes as scope using (account_id)
    where folders.id = any(${folderIds}) and scope.horizon_at is not null
    order by "horizonAt" desc, folders.id
  `.execute(db);
  return rows.filter(({ horizonAt }) => horizonAt > COMPLETE_HORIZON);
}

export async function saveListHorizon(
  transaction: DatabaseTransaction,
  folderId: string,
  filter: ListFilter,
  horizonAt: Date,
): Promise<void> {
  await transaction
    .insertInto('list_horizons')
    .values({ folder_id: folderId, list_filter: filter, horizon_at: horizonAt })
    .onConflict((conflict) =>
      conflict.columns(['folder_id', 'list_filter']).doUpdateSet({ horizon_at: horizonAt }),
    )
    .execute();
}

/** Puts every list back to the account's horizon. Indexed mail stays, and is not fetched again. */
export async function resetListHorizons(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<void> {
  const folderIds = transaction
    .selectFrom('folders')
    .select('id')
    .where('account_id', '=', accountId);
  await transaction.deleteFrom('list_horizons').where('folder_id', 'in', folderIds).execute();
}
