import type { DatabaseTransaction } from '../../db/database';
import type { ChangeSet } from '../change-set';
import { getFolderIds, listFolderRows } from './folders';
import { findMessageStates, saveMessageStates, type MessageState } from './message-states';
import type { SyncScope } from './scopes';

/** Returns the updated provider ids that the index does not have. */
export async function storeUpdatesAndRemovals(
  transaction: DatabaseTransaction,
  accountId: string,
  scope: SyncScope,
  { updated, removed }: ChangeSet,
): Promise<string[]> {
  const providerIds = [...updated.keys(), ...removed];
  const states = await findMessageStates(transaction, accountId, 'provider_id', providerIds);
  const folders = await listFolderRows(transaction, accountId);
  const unknownIds = new Set(updated.keys());
  const changedStates: MessageState[] = [];

  for (const state of states) {
    if (state.presence !== 'present' || state.provider_id === null) continue;
    unknownIds.delete(state.provider_id);
    if (removed.has(state.provider_id)) {
      // Where ids survive a move, the destination folder may have reported the message first.
      const isStillInScope =
        !scope.folder_id || state.provider_folder_ids.includes(scope.folder_id);
      if (isStillInScope) changedStates.push({ ...state, presence: 'missing' });
      continue;
    }
    const { unread = state.provider_unread, folderProviderIds } =
      updated.get(state.provider_id) ?? {};
    if (unread === state.provider_unread && !folderProviderIds) continue;
    const folderIds = folderProviderIds
      ? getFolderIds(folders, folderProviderIds)
      : state.provider_folder_ids;
    changedStates.push({ ...state, provider_unread: unread, provider_folder_ids: folderIds });
  }
  await saveMessageStates(transaction, accountId, changedStates);
  return [...unknownIds];
}
