import type { FolderRole, MessageHeader } from '@letterdone/core';
import { createId } from '../utils/ids';
import type { CustomFolder } from '../utils/mailActions';
import { useAccountFeatures } from './useAccountFeatures';
import { useFolders } from './useFolders';

const DESTINATION_ROLES: FolderRole[] = ['inbox', 'archive'];

export type OrganizeOptions = ReturnType<typeof useOrganizeOptions>;

/** The actions and destinations that apply to all of `rows`. */
export function useOrganizeOptions(rows: MessageHeader[]) {
  const hasFeature = useAccountFeatures();
  const accountIds = [...new Set(rows.map((row) => row.accountId))];
  // A custom folder belongs to one account, so mail of several accounts can only move to a role.
  const accountId = accountIds.length === 1 ? accountIds[0] : undefined;
  const customFolders = useFolders().filter(
    (folder) => folder.accountId === accountId && folder.role === null,
  );
  const canLabel = accountId !== undefined && hasFeature(accountId, 'labels');
  const areAllIn = (folder: string) => rows.every((row) => row.folder === folder);

  /** The folder or label named `name`, which is new unless the account already has it. */
  function resolveFolder(name: string): { folder: string; customFolder: CustomFolder } {
    const existing =
      customFolders.find((folder) => folder.name === name) ??
      customFolders.find((folder) => folder.name.toLowerCase() === name.toLowerCase());
    return {
      folder: existing?.id ?? createId(),
      customFolder: { name: existing?.name ?? name, isLabel: canLabel, isNew: !existing },
    };
  }

  return {
    canLabel,
    canCreateFolder: accountId !== undefined,
    canSnooze: areAllIn('inbox') && accountIds.every((id) => hasFeature(id, 'snooze')),
    isSnoozed: rows.every((row) => row.snoozedUntil !== null),
    isSpam: areAllIn('spam'),
    destinationRoles: DESTINATION_ROLES.filter((role) => !areAllIn(role)),
    destinationFolders: customFolders.filter(({ id }) => !areAllIn(id)),
    labels: customFolders.map(({ id, name }) => ({
      id,
      name,
      isApplied: rows.every((row) => row.labels.includes(name)),
    })),
    resolveFolder,
  };
}
