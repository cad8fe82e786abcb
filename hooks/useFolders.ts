import type { Folder } from '@letterdone/core';
import { useQuery } from '@tanstack/react-query';
import { FOLDERS_QUERY_KEY } from '../services/api/queryKeys';
import type { MailAction } from '../utils/mailActions';
import { usePendingMailActions } from './usePendingMailActions';
import { useServices } from './useServices';

function listNewFolders({ accountId, operation }: MailAction): Folder[] {
  if (!('folder' in operation) || !operation.customFolder?.isNew) return [];
  return [{ id: operation.folder, accountId, name: operation.customFolder.name, role: null }];
}

/** The folders and labels of all accounts, with those that a pending action will create. */
export function useFolders(): Folder[] {
  const { backend } = useServices();
  const { data: serverFolders = [] } = useQuery({
    queryKey: FOLDERS_QUERY_KEY,
    queryFn: async ({ signal }): Promise<Folder[]> =>
      (await backend.listFolders({ query: {}, signal })).folders,
    meta: { persist: true },
  });
  const folders = [...serverFolders, ...usePendingMailActions().flatMap(listNewFolders)];
  return [...new Map(folders.map((folder) => [folder.id, folder])).values()];
}
