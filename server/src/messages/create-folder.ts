import type { Folder } from '@letterdone/core';
import { randomUUID } from 'node:crypto';
import { getAccountRow } from '../accounts/account-queries';
import type { Database } from '../db/database';
import { lockAccounts } from '../sync/account-state';
import { incrementRevision } from '../sync/store/folder-entries';
import { listFolderRows } from '../sync/store/folders';
import { queueAction } from './apply-action';
import { getUserFolder, hasLabels } from './folders';

/** The folder can be used at once. Where the name is taken, returns the folder that has it. */
export function createFolder(
  db: Database,
  userId: string,
  { id, accountId, name }: Omit<Folder, 'role'>,
): Promise<Folder> {
  return db.transaction().execute(async (transaction) => {
    await getAccountRow(transaction, userId, accountId);
    await lockAccounts(transaction, [accountId]);
    const folders = await listFolderRows(transaction, accountId);
    const sameName = folders.find((folder) => folder.name.toLowerCase() === name.toLowerCase());
    if (sameName) return getUserFolder(transaction, userId, sameName.id);

    const inserted = await transaction
      .insertInto('folders')
      .values({
        id,
        account_id: accountId,
        name,
        is_label: await hasLabels(transaction, accountId),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) {
      await queueAction(transaction, {
        id: randomUUID(),
        account_id: accountId,
        action: 'createFolder',
        operation: { type: 'createFolder', folderId: id },
        message_ids: [],
      });
      await incrementRevision(transaction, accountId);
    }
    return getUserFolder(transaction, userId, id);
  });
}
