import { folderRoleSchema, type Folder, type FolderRole } from '@letterdone/core';
import { useMemo, useState } from 'react';
import type { MessageFilter } from '../utils/messageFilter';
import { useAccounts } from './useAccounts';
import { useFolders } from './useFolders';

/** The account and folder that the Inbox tab shows. One that no longer exists is deselected. */
export function useMailboxSelection() {
  const accounts = useAccounts().data;
  const folders = useFolders().data;
  const [selectedAccountId, selectAccount] = useState<string>();
  const [selectedFolder, selectFolder] = useState('inbox');

  const accountId = accounts?.find(({ id }) => id === selectedAccountId)?.id;
  const customFolders = (folders ?? []).filter(
    (folder) => folder.role === null && (!accountId || folder.accountId === accountId),
  );
  const folder: Folder | FolderRole =
    customFolders.find(({ id }) => id === selectedFolder) ??
    folderRoleSchema.safeParse(selectedFolder).data ??
    'inbox';

  const folderReference = typeof folder === 'string' ? folder : folder.id;
  const filter = useMemo<MessageFilter>(
    () => ({ folder: folderReference, accountId }),
    [folderReference, accountId],
  );
  return { filter, folder, customFolders, selectAccount, selectFolder };
}
