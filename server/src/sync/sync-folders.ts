import type { FolderRow } from '../db/tables/mail-index';
import { listFolderRows, storeFolders } from './store/folders';
import type { AccountSync } from './sync-context';

export async function syncFolders(sync: AccountSync): Promise<void> {
  const { provider, account } = sync;
  const folders = await provider.listFolders();
  await sync.runTransaction((transaction) =>
    storeFolders(transaction, account.id, folders, provider.capabilities),
  );
}

/** The account's folders, after syncing them if one of `messages` names a new one. */
export async function loadFoldersFor(
  sync: AccountSync,
  messages: { folderProviderIds?: string[] }[],
): Promise<FolderRow[]> {
  const folders = await listFolderRows(sync.db, sync.account.id);
  const knownIds = new Set(folders.map((folder) => folder.provider_id));
  const namedIds = messages.flatMap((message) => message.folderProviderIds ?? []);
  if (namedIds.every((providerId) => knownIds.has(providerId))) return folders;
  await syncFolders(sync);
  return listFolderRows(sync.db, sync.account.id);
}
