import type { FolderRole } from '@letterdone/core';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../db/database';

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
}

type ScopeProgress = Pick<SyncScope, 'change_cursor' | 'page_token' | 'listing_done'>;

export function includesInbox(scope: SyncScope): boolean {
  return scope.folder_id === null || scope.folder_role === 'inbox';
}

function selectScopes(db: Database) {
  return db
    .selectFrom('sync_scopes')
    .leftJoin('folders', 'folders.id', 'sync_scopes.folder_id')
    .select(['sync_scopes.id', 'folder_id', 'change_cursor', 'page_token', 'listing_done'])
    .select(['folders.provider_id as folder_provider_id', 'folders.role as folder_role']);
}

/** The inbox comes first. */
export function listScopes(db: Database, accountId: string): Promise<SyncScope[]> {
  return selectScopes(db)
    .where('sync_scopes.account_id', '=', accountId)
    .orderBy(sql`array_position(${SYNC_ORDER}::text[], folders.role)`)
    .orderBy('folders.name')
    .execute();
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
