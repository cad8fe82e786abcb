import { ApiError, type FolderRole, type MessageAction } from '@letterdone/core';
import type { DatabaseTransaction } from '../db/database';
import type { ActionOperation, FolderRow } from '../db/tables/mail-index';
import { listFolderRows } from '../sync/store/folders';
import { isFolderRole } from './folders';

const FOLDER_NAME_BY_ROLE: Record<FolderRole, string> = {
  inbox: 'INBOX',
  sent: 'Sent',
  archive: 'Archive',
  drafts: 'Drafts',
  trash: 'Trash',
  spam: 'Junk',
};

/** A standard folder that the account lacks is created here, and at the provider by the action. */
async function resolveFolder(
  transaction: DatabaseTransaction,
  accountId: string,
  folders: FolderRow[],
  reference: string,
): Promise<FolderRow> {
  const folder = folders.find(({ id, role }) => id === reference || role === reference);
  if (folder) return folder;
  if (!isFolderRole(reference)) {
    const message = `folder: ${reference} is not in account ${accountId}`;
    throw new ApiError('invalid_request', message, { field: 'folder' });
  }
  return transaction
    .insertInto('folders')
    .values({ account_id: accountId, name: FOLDER_NAME_BY_ROLE[reference], role: reference })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function planMove(
  transaction: DatabaseTransaction,
  accountId: string,
  reference: string,
): Promise<ActionOperation> {
  const folders = await transaction
    .selectFrom('folders')
    .leftJoin('sync_states', 'sync_states.account_id', 'folders.account_id')
    .selectAll('folders')
    .select('has_labels')
    .where('folders.account_id', '=', accountId)
    .orderBy('name')
    .execute();
  const target = await resolveFolder(transaction, accountId, folders, reference);
  const keepsLabels = target.role !== 'trash' && target.role !== 'spam';
  const labels = folders.filter(
    ({ has_labels, is_label, role }) => keepsLabels && has_labels && (is_label || role === 'sent'),
  );
  return { type: 'move', folderId: target.id, keptFolderIds: labels.map(({ id }) => id) };
}

async function planLabelChange(
  transaction: DatabaseTransaction,
  accountId: string,
  folderId: string,
  applied: boolean,
): Promise<ActionOperation> {
  const folders = await listFolderRows(transaction, accountId);
  const folder = await resolveFolder(transaction, accountId, folders, folderId);
  if (!folder.is_label)
    throw new ApiError('feature_unavailable', `Folder ${folderId} is not a label`);
  return { type: 'setLabel', folderId, applied };
}

/** Translates a request into what it means in one account. */
export async function planOperation(
  transaction: DatabaseTransaction,
  accountId: string,
  request: MessageAction,
): Promise<ActionOperation> {
  switch (request.action) {
    case 'read':
    case 'unread':
      return { type: 'setUnread', unread: request.action === 'unread' };
    case 'archive':
    case 'trash':
    case 'spam':
      return planMove(transaction, accountId, request.action);
    case 'move':
      return planMove(transaction, accountId, request.folder);
    case 'label':
    case 'unlabel':
      return planLabelChange(transaction, accountId, request.folder, request.action === 'label');
    case 'snooze':
      // Snoozed mail waits in the provider's inbox, and only our lists hide it.
      return planMove(transaction, accountId, 'inbox');
    case 'unsnooze':
      return { type: 'none' };
  }
}
