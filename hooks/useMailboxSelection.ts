import { folderRoleSchema, type Folder } from '@letterdone/core';
import { useMemo, useState } from 'react';
import { useMailPreferences } from '../store/mailPreferences';
import type { MessageFilter, QuickFilter, StandardFolder } from '../utils/messageFilter';
import { useAccountFeatures } from './useAccountFeatures';
import { useAccounts } from './useAccounts';
import { useFolders } from './useFolders';

export type MailboxSelection = ReturnType<typeof useMailboxSelection>;

/** What the Inbox tab lists. An account or folder that no longer exists is deselected. */
export function useMailboxSelection() {
  const accounts = useAccounts().data ?? [];
  const folders = useFolders();
  const hasFeature = useAccountFeatures();
  const isGrouped = useMailPreferences((state) => state.groupsConversations);
  const [selectedAccountId, selectAccount] = useState<string>();
  const [selectedFolder, selectFolder] = useState('inbox');
  const [quickFilters, setQuickFilters] = useState<Pick<MessageFilter, QuickFilter>>({});

  const accountId = accounts.find(({ id }) => id === selectedAccountId)?.id;
  const listedAccounts = accounts.filter(({ id }) => !accountId || id === accountId);
  const canSnooze = listedAccounts.some(({ id }) => hasFeature(id, 'snooze'));
  const standardFolders = folderRoleSchema.options.flatMap((role): StandardFolder[] =>
    role === 'inbox' && canSnooze ? [role, 'snoozed'] : [role],
  );
  const customFolders = folders.filter(
    (folder) => folder.role === null && (!accountId || folder.accountId === accountId),
  );
  const folder: Folder | StandardFolder =
    customFolders.find(({ id }) => id === selectedFolder) ??
    standardFolders.find((name) => name === selectedFolder) ??
    'inbox';

  const folderReference = typeof folder === 'string' ? folder : folder.id;
  const filter = useMemo<MessageFilter>(
    () => ({
      folder: folderReference,
      accountId,
      group: isGrouped && folderReference !== 'drafts' ? 'thread' : undefined,
      ...quickFilters,
    }),
    [folderReference, accountId, isGrouped, quickFilters],
  );

  return {
    filter,
    accounts,
    folder,
    standardFolders,
    customFolders,
    /** Whether a listed account is still being indexed, so that an empty list proves nothing. */
    isFirstSync: listedAccounts.some(({ syncing, status }) => syncing && status === 'active'),
    selectAccount,
    selectFolder,
    toggleQuickFilter: (name: QuickFilter) =>
      setQuickFilters({ ...quickFilters, [name]: quickFilters[name] ? undefined : true }),
    clearQuickFilters: () => setQuickFilters({}),
  };
}
