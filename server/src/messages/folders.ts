import { ApiError, folderRoleSchema, type Folder, type FolderRole } from '@letterdone/core';
import { sql } from 'kysely';
import { getAccountRow } from '../accounts/account-queries';
import type { Database } from '../db/database';

export function isFolderRole(folderReference: string): folderReference is FolderRole {
  return folderRoleSchema.safeParse(folderReference).success;
}

export function selectUserFolders(db: Database, userId: string) {
  return db
    .selectFrom('folders')
    .innerJoin('mail_accounts', 'mail_accounts.id', 'folders.account_id')
    .select(['folders.id', 'folders.account_id as accountId', 'folders.name', 'folders.role'])
    .where('mail_accounts.user_id', '=', userId);
}

export function getUserFolder(db: Database, userId: string, folderId: string): Promise<Folder> {
  return selectUserFolders(db, userId)
    .where('folders.id', '=', folderId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', `Folder ${folderId} does not exist`));
}

/** By account, with the standard folders first. */
export async function listUserFolders(
  db: Database,
  userId: string,
  accountId?: string,
): Promise<Folder[]> {
  const query = selectUserFolders(db, userId)
    .orderBy('mail_accounts.created_at')
    .orderBy(sql`array_position(${folderRoleSchema.options}::text[], folders.role)`)
    .orderBy(sql`lower(folders.name)`);
  if (!accountId) return query.execute();
  await getAccountRow(db, userId, accountId);
  return query.where('folders.account_id', '=', accountId).execute();
}

export async function hasLabels(db: Database, accountId: string): Promise<boolean> {
  const state = await db
    .selectFrom('sync_states')
    .select('has_labels')
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  return state?.has_labels ?? false;
}
