import type { MessageHeader } from '@letterdone/core';
import { isDiscarded } from '../../utils/messageFilter';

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

/** Archive, or its opposite when all of `rows` are already archived or discarded. */
export function getArchiveToggle(rows: MessageHeader[]) {
  return rows.every((row) => row.folder === 'archive' || isDiscarded(row))
    ? MOVE_TO_INBOX
    : ARCHIVE;
}
