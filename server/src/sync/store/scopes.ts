import type { FolderRole } from '@letterdone/core';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../db/database';
import { AS_PREPARED } from '../../db/prepared-statements';
import { resetListHorizons } from './horizons';
import { isInScope } from './presence';

/** Null stands for the user's own folders. */
const SYNC_ORDER = ['inbox', 'sent', 'drafts', 'archive', null, 'trash', 'spam'];

/** A folder or, where the `folder_` columns are null, the whole account. */
export interface SyncScope {
  id: string;
  folder_id: string | null;
  folder_provider_id: string | null;
  folder_role: FolderRole | null;
  change_cursor: string | null;
  page_token: string | null;
  listing_done: boolean;
  listed_count: number;
  horizon_at: Date | null;
}

export type ScopeProgress = Pick<
  SyncScope,
  'change_cursor' | 'page_token' | 'listing_done' | 'listed_count' | 'horizon_at'
>;

export function includesRole(scope: SyncScope, role: FolderRole): boolean {
  return scope.folder_id === null || scope.folder_role === role;
}

function selectScopes(db: Database) {
  return db
    .selectFrom('sync_scopes')
    .leftJoin('folders', 'folders.id', 'sync_scopes.folder_id')
    .select(['sync_scopes.id', 'folder_id', 'change_cursor', 'page_token'])
    .select(['listing_done', 'listed_count', 'horizon_at'])
    .select(['folders.provider_id as folder_provider_id', 'folders.role as folder_role'])
    .modifyEnd(AS_PREPARED);
}

/** The inbox comes first. */
export function listScopes(db: Database, accountId: string): Promise<SyncScope[]> {
  return selectScopes(db)
    .where('sync_scopes.account_id', '=', accountId)
    .orderBy(sql`array_position(${SYNC_ORDER}::text[], folders.role)`)
    .orderBy('folders.name')
    .execute();
}

/** The scope that holds the account's folder of `role`. */
export async function findScopeOfRole(
  db: Database,
  accountId: string,
  role: FolderRole,
): Promise<SyncScope | undefined> {
  return (await listScopes(db, accountId)).find((scope) => includesRole(scope, role));
}

export function findScope(db: Database, scopeId: string): Promise<SyncScope | undefined> {
  return selectScopes(db).where('sync_scopes.id', '=', scopeId).executeTakeFirst();
}

export async function saveScopeProgress(
  transaction: DatabaseTransaction,
  scopeId: string,
  progress: Partial<ScopeProgress>,
): Promise<void> {
  await transaction.updateTable('sync_scopes').set(progress).where('id', '=', scopeId).execute();
}

/** A null in `folderIds` is the scope of the whole account. */
export async function addMissingScopes(
  transaction: DatabaseTransaction,
  accountId: string,
  folderIds: (string | null)[],
): Promise<void> {
  await sql`
    insert into sync_scopes (account_id, folder_id)
    select ${accountId}::uuid, unnest(${folderIds}::uuid[])
    except select account_id, folder_id from sync_scopes where account_id = ${accountId}
  `.execute(transaction);
}

/**
 * After an expired cursor. The scope's messages stay listed. The new listing confirms them or,
 * where it is lazy and will not reach them all, they are refreshed one batch at a time.
 */
export async function restartListing(
  transaction: DatabaseTransaction,
  accountId: string,
  scope: SyncScope,
  isLazy: boolean,
): Promise<void> {
  await transaction
    .updateTable('messages')
    .set(isLazy ? { is_stale: true } : { presence: 'unconfirmed', presence_changed_at: sql`now()` })
    .where('account_id', '=', accountId)
    .where('presence', '=', 'present')
    .where(isInScope(scope.folder_id))
    .execute();
  await resetListHorizons(transaction, accountId);
  const progress = { change_cursor: null, page_token: null, listing_done: false, listed_count: 0 };
  await saveScopeProgress(transaction, scope.id, progress);
}
