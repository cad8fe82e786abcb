import { folderRoleSchema, type Folder } from '@letterdone/core';
import { useMemo } from 'react';
import { useMailPreferences } from '../store/mailPreferences';
import type { MessageFilter, QuickFilter, StandardFolder } from '../utils/messageFilter';
import { useAccountFeatures } from './useAccountFeatures';
import { useAccounts } from './useAccounts';
import { useFolders } from './useFolders';

/** The selection as the screen's address holds it. */
export type MailboxParams = Partial<Omit<MessageFilter, 'group'>>;

export type MailboxSelection = ReturnType<typeof useMailboxSelection>;

/** What the Inbox tab lists. An account or folder that no longer exists is deselected. */
export function useMailboxSelection(
  params: MailboxParams,
  onChange: (changes: MailboxParams) => void,
) {
  const accounts = useAccounts().data ?? [];
  const folders = useFolders();
  const hasFeature = useAccountFeatures();
  const isGrouped = useMailPreferences((state) => state.groupsConversations);
  const unread = Boolean(params.unread) || undefined;
  const hasAttachment = Boolean(params.hasAttachment) || undefined;

  const accountId = accounts.find(({ id }) => id === params.accountId)?.id;
  const listedAccounts = accounts.filter(({ id }) => !accountId || id === accountId);
  const canSnooze = listedAccounts.some(({ id }) => hasFeature(id, 'snooze'));
  const standardFolders = folderRoleSchema.options.flatMap((role): StandardFolder[] =>
    role === 'inbox' && canSnooze ? [role, 'snoozed'] : [role],
  );
  const customFolders = folders.filter(
    (folder) => folder.role === null && (!accountId || folder.accountId === accountId),
  );
  const folder: Folder | StandardFolder =
    customFolders.find(({ id }) => id === params.folder) ??
    standardFolders.find((name) => name === params.folder) ??
    'inbox';

  const folderReference = typeof folder === 'string' ? folder : folder.id;
  const filter = useMemo<MessageFilter>(
    () => ({
      folder: folderReference,
      accountId,
      group: isGrouped && folderReference !== 'drafts' ? 'thread' : undefined,
      unread,
      hasAttachment,
    }),
    [folderReference, accountId, isGrouped, unread, hasAttachment],
  );

  return {
    filter,
    accounts,
    folder,
    standardFolders,
    customFolders,
    /** Whether a listed account is still being indexed, so that an empty list proves nothing. */
    isFirstSync: listedAccounts.some(({ syncing, status }) => syncing && status === 'active'),
    selectAccount: (id: string | undefined) => onChange({ accountId: id }),
    selectFolder: (reference: string) =>
      onChange({ folder: reference === 'inbox' ? undefined : reference }),
    toggleQuickFilter: (name: QuickFilter) => onChange({ [name]: filter[name] ? undefined : true }),
    clearQuickFilters: () => onChange({ unread: undefined, hasAttachment: undefined }),
  };
}
