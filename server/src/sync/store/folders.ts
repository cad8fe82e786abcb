import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { FolderRow } from '../../db/tables/mail-index';
import type { ProviderCapabilities, ProviderFolder } from '../../providers/mail-provider';
import { incrementRevision } from './folder-entries';
import { toStorableText } from './message-rows';
import { saveMessageStates, selectMessageStates, type MessageState } from './message-states';
import { isInScope } from './presence';
import { addMissingScopes } from './scopes';

export function listFolderRows(db: Database, accountId: string): Promise<FolderRow[]> {
  return db
    .selectFrom('folders')
    .selectAll()
    .where('account_id', '=', accountId)
    .orderBy('name')
    .execute();
}

export function getFolderIds(folders: FolderRow[], providerIds: (string | null)[]): string[] {
  return folders.filter((folder) => providerIds.includes(folder.provider_id)).map(({ id }) => id);
}

/** A renamed folder looks deleted too. Its messages are then found again under the new name. */
export async function deleteFolder(
  transaction: DatabaseTransaction,
  { id: folderId, account_id: accountId }: FolderRow,
): Promise<void> {
  const states = await selectMessageStates(transaction, accountId)
    .where(isInScope(folderId))
    .where('presence', '<>', 'gone')
    .execute();
  const changedStates = states.map((state): MessageState => {
    const otherIds = state.provider_folder_ids.filter((id) => id !== folderId);
    if (otherIds.length === 0) return { ...state, presence: 'missing' };
    return { ...state, provider_folder_ids: otherIds };
  });
  await transaction.deleteFrom('folders').where('id', '=', folderId).execute();
  await saveMessageStates(transaction, accountId, changedStates);
  await incrementRevision(transaction, accountId);
}

function findFolderRow(rows: FolderRow[], folder: ProviderFolder): FolderRow | undefined {
  const isQueuedAs = (row: FolderRow) =>
    row.provider_id === null && (row.role ? row.role === folder.role : row.name === folder.name);
  return rows.find((row) => row.provider_id === folder.providerId) ?? rows.find(isQueuedAs);
}

/** Makes the account's folders and sync scopes match the provider's complete folder list. */
export async function storeFolders(
  transaction: DatabaseTransaction,
  accountId: string,
  providerFolders: ProviderFolder[],
  capabilities: ProviderCapabilities,
): Promise<void> {
  let unmatchedRows = await listFolderRows(transaction, accountId);
  const listedRoles = new Set(providerFolders.map((folder) => folder.role));
  const folderIds: string[] = [];

  for (const folder of providerFolders) {
    const row = findFolderRow(unmatchedRows, folder);
    unmatchedRows = unmatchedRows.filter((other) => other !== row);
    // A server may not record the role of a folder that we created for it.
    const role = folder.role ?? (row && !listedRoles.has(row.role) ? row.role : null);
    const values = {
      id: row?.id ?? randomUUID(),
      account_id: accountId,
      provider_id: folder.providerId,
      name: toStorableText(folder.name),
      role,
      is_label: capabilities.labels && role === null,
    };
    folderIds.push(values.id);
    if (isDeepStrictEqual(row, { ...row, ...values })) continue;
    await transaction
      .insertInto('folders')
      .values(values)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
      .execute();
    await incrementRevision(transaction, accountId);
  }

  for (const row of unmatchedRows) {
    if (row.provider_id !== null) await deleteFolder(transaction, row);
  }
  const scopeFolderIds = capabilities.syncScope === 'account' ? [null] : folderIds;
  await addMissingScopes(transaction, accountId, scopeFolderIds);
}
