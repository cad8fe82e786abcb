import type { StandardFolder } from '../../utils/messageFilter';
import type { IconName } from '../ui';

export const FOLDER_ICONS: Record<StandardFolder, IconName> = {
  inbox: 'mail-outline',
  snoozed: 'time-outline',
  sent: 'paper-plane-outline',
  archive: 'archive-outline',
  drafts: 'document-text-outline',
  trash: 'trash-outline',
  spam: 'ban-outline',
};
