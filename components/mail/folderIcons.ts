import type { FolderRole } from '@letterdone/core';
import type { IconName } from '../ui';

export const FOLDER_ICONS: Record<FolderRole, IconName> = {
  inbox: 'mail-outline',
  sent: 'paper-plane-outline',
  archive: 'archive-outline',
  drafts: 'document-text-outline',
  trash: 'trash-outline',
  spam: 'ban-outline',
};
