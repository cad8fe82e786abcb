import type { Database } from '../../db/database';
import type { ActionOperation, MessageActionRow } from '../../db/tables/mail-index';

/** The part of a message that actions change. */
export interface MailboxState {
  folderIds: string[];
  unread: boolean;
}

/** Idempotent, because the provider's state may already include the operation. */
export function applyOperation(state: MailboxState, operation: ActionOperation): MailboxState {
  if (operation.type === 'setUnread') return { ...state, unread: operation.unread };
  if (operation.type !== 'move' && operation.type !== 'setLabel') return state;

  const otherIds = state.folderIds.filter((folderId) => folderId !== operation.folderId);
  if (operation.type === 'setLabel') {
    return {
      ...state,
      folderIds: operation.applied ? [...otherIds, operation.folderId] : otherIds,
    };
  }
  const keptIds = otherIds.filter((folderId) => operation.keptFolderIds.includes(folderId));
  return { ...state, folderIds: [operation.folderId, ...keptIds] };
}

/** In the order in which they were queued. */
export function listPendingActions(db: Database, accountId: string): Promise<MessageActionRow[]> {
  return db
    .selectFrom('message_actions')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('state', '=', 'pending')
    .orderBy('sequence_number')
    .execute();
}
