import { ApiError, folderRoleSchema, type Folder, type FolderRole } from '@letterdone/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export function isFolderRole(folderReference: string): folderReference is FolderRole {
  return folderRoleSchema.safeParse(folderReference).success;
}

export async function assertUserAccount(
  db: Database,
  userId: string,
  accountId: string,
): Promise<void> {
  await db
    .selectFrom('mail_accounts')
    .select('id')
    .where('id', '=', accountId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', `Account ${accountId} does not exist`),
    );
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
  await assertUserAccount(db, userId, accountId);
  return query.where('folders.account_id', '=', accountId).execute();
}
