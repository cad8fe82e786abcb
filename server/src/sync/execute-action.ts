import type { ActionOperation, MessageActionRow } from '../db/tables/mail-index';
import { ProviderError } from '../providers/provider-error';
import { addMessages, checkFoldersOf } from './check-scope';
import { applyOperation } from './store/action-queue';
import { listFolderRows } from './store/folders';
import {
  findMessageStates,
  getProviderState,
  releaseProviderIds,
  saveProviderStates,
  type MessageState,
} from './store/message-states';
import type { AccountSync } from './sync-context';
import { syncFolders } from './sync-folders';

type MessageOperation = Extract<ActionOperation, { type: 'setUnread' | 'move' | 'setLabel' }>;

/** Provider ids after an operation by those before: null where unknown, absent where not found. */
type ProviderIdChanges = Map<string, string | null>;

/** Returns the folder's provider id, after creating it at the provider if it is only queued. */
async function ensureProviderFolder(sync: AccountSync, folderId: string): Promise<string> {
  const folders = await listFolderRows(sync.db, sync.account.id);
  const folder = folders.find(({ id }) => id === folderId);
  if (!folder) throw new ProviderError('refused', `Folder ${folderId} no longer exists`);
  if (folder.provider_id !== null) return folder.provider_id;

  const { providerId } = await sync.provider.createFolder(folder.name, folder.role);
  if (folders.some((other) => other.provider_id === providerId)) {
    throw new ProviderError('refused', `The name of folder ${folderId} belongs to another folder`);
  }
  await sync.runTransaction((transaction) =>
    transaction
      .updateTable('folders')
      .set({ provider_id: providerId })
      .where('id', '=', folderId)
      .execute(),
  );
  await syncFolders(sync);
  return providerId;
}

async function callProvider(
  sync: AccountSync,
  operation: MessageOperation,
  providerIds: string[],
): Promise<ProviderIdChanges> {
  const { provider } = sync;
  const mapToSameIds = (foundIds: string[]) => new Map(foundIds.map((id) => [id, id]));
  if (operation.type === 'setUnread') {
    return mapToSameIds(await provider.setUnread(providerIds, operation.unread));
  }
  const folderProviderId = await ensureProviderFolder(sync, operation.folderId);
  if (operation.type === 'move') return provider.moveMessages(providerIds, folderProviderId);
  if (!provider.setLabel) throw new ProviderError('refused', 'The provider has no labels');
  return mapToSameIds(await provider.setLabel(providerIds, folderProviderId, operation.applied));
}

/** Moving a message into its own folder would change its provider id for nothing. */
function isAlreadyMoved(state: MessageState, operation: MessageOperation): boolean {
  if (operation.type !== 'move' || state.presence === 'missing') return false;
  const { folderIds } = applyOperation(getProviderState(state), operation);
  const currentIds = state.provider_folder_ids;
  return currentIds.includes(operation.folderId) && currentIds.length === folderIds.length;
}

async function findRemainingMessages(
  sync: AccountSync,
  messageIds: string[],
  operation: MessageOperation,
): Promise<MessageState[]> {
  const loadStates = () => findMessageStates(sync.db, sync.account.id, 'id', messageIds);
  let states = await loadStates();
  const movedStates = states.filter((state) => isAlreadyMoved(state, operation));
  if (movedStates.length > 0) {
    // Another client may have taken them out of the target folder since its last check.
    await checkFoldersOf(sync, movedStates);
    states = await loadStates();
  }
  return states.filter((state) => state.presence !== 'gone' && !isAlreadyMoved(state, operation));
}

function getResultingState(
  state: MessageState,
  operation: MessageOperation,
  providerIdChanges: ProviderIdChanges,
): MessageState {
  const providerId = providerIdChanges.get(state.provider_id ?? '');
  // Another client moved the message, or this action did before a crash.
  if (providerId === undefined) return { ...state, presence: 'unconfirmed' };
  const { folderIds, unread } = applyOperation(getProviderState(state), operation);
  return {
    ...state,
    provider_id: providerId,
    provider_folder_ids: folderIds,
    provider_unread: unread,
    presence: providerId === null ? 'unconfirmed' : 'present',
  };
}

function saveResultingStates(sync: AccountSync, states: MessageState[]): Promise<void> {
  const accountId = sync.account.id;
  const messageIds = new Set(states.map((state) => state.id));
  const providerIds = states.flatMap((state) => state.provider_id ?? []);
  return sync.runTransaction(async (transaction) => {
    const holders = await findMessageStates(transaction, accountId, 'provider_id', providerIds);
    const staleHolders = holders.filter((holder) => !messageIds.has(holder.id));
    await releaseProviderIds(transaction, accountId, staleHolders);
    await saveProviderStates(transaction, states);
  });
}

/** No change would ever report a message that is still in place, so it would end up as gone. */
async function verifyAbsence(sync: AccountSync, providerIds: string[]): Promise<void> {
  if (providerIds.length === 0) return;
  const foundIds = await addMessages(sync, await sync.provider.fetchHeaders(providerIds));
  if (foundIds.length > 0) {
    throw new ProviderError('unavailable', `An action missed ${foundIds.length} existing messages`);
  }
}

/**
 * Carries out `action` at the provider, and is safe to repeat. Returns false where it has to run
 * again because sync has yet to locate some of its messages.
 */
export async function executeAction(sync: AccountSync, action: MessageActionRow): Promise<boolean> {
  const { operation } = action;
  if (operation.type === 'createFolder') await ensureProviderFolder(sync, operation.folderId);
  if (operation.type === 'createFolder' || operation.type === 'none') return true;

  const remaining = await findRemainingMessages(sync, action.message_ids, operation);
  const located = remaining.filter((state) => state.presence === 'present');
  if (located.length === 0) return remaining.length === 0;

  const providerIds = located.flatMap((state) => state.provider_id ?? []);
  const providerIdChanges = await callProvider(sync, operation, providerIds);
  const results = located.map((state) => getResultingState(state, operation, providerIdChanges));
  await saveResultingStates(sync, results);
  await verifyAbsence(
    sync,
    providerIds.filter((providerId) => !providerIdChanges.has(providerId)),
  );
  // A cursor that holds the old flag would not notice another client changing it back.
  // With labels, only the provider knows which of them a move has left.
  if (operation.type === 'setUnread' || sync.provider.capabilities.labels) {
    await checkFoldersOf(sync, results);
  }
  return providerIdChanges.size === remaining.length;
}
