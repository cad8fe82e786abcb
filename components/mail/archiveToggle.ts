import type { MessageHeader } from '@letterdone/core';

const ARCHIVE = {
  labelKey: 'action.archive',
  icon: 'archive',
  operation: { action: 'archive' },
} as const;

const MOVE_TO_INBOX = {
  labelKey: 'action.moveToInbox',
  icon: 'file-tray',
  operation: { action: 'move', folder: 'inbox' },
} as const;

/** Archive, or its opposite for a message that has already been filed away. */
export function getArchiveToggle(header: MessageHeader) {
  return ['archive', 'trash', 'spam'].includes(header.folder) ? MOVE_TO_INBOX : ARCHIVE;
}
