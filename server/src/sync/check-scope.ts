import type { DatabaseTransaction } from '../db/database';
import type { ProviderChange, ProviderMessage } from '../providers/mail-provider';
import { createChangeSet, type ChangeSet } from './change-set';
import { getErrorKind } from './retry-policy';
import { getFolderIds, listFolderRows } from './store/folders';
import type { DiscoveryOrder } from './store/message-identity';
import { createFoundMessage, type FoundMessage } from './store/message-rows';
import { findMessageStates, saveMessageStates, type MessageState } from './store/message-states';
import { markScopeUnconfirmed } from './store/presence';
import {
  findScope,
  includesInbox,
  listScopes,
  saveScopeProgress,
  type SyncScope,
} from './store/scopes';
import { storeMessages } from './store/store-messages';
import type { AccountSync } from './sync-context';

const HEADER_BATCH_SIZE = 500;

/** Runs `operation`. A folder that the provider refuses to open is skipped, unless it is the inbox. */
export async function skipIfRefused(
  sync: AccountSync,
  scope: SyncScope,
  operation: () => Promise<void>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    if (getErrorKind(error) !== 'refused' || includesInbox(scope)) throw error;
    sync.refusedScopeIds.add(scope.id);
    sync.logger.warn({ err: error, folderId: scope.folder_id }, 'folder skipped');
  }
}

/** Checks the folders that hold the present ones of `states`. A no-op with an account-wide scope. */
export async function checkFoldersOf(
  sync: AccountSync,
  states: MessageState[],
  activeScopeIds: string[] = [],
): Promise<void> {
  const folderIds = new Set<string | null>(
    states.flatMap((state) => (state.presence === 'present' ? state.provider_folder_ids : [])),
  );
  if (folderIds.size === 0) return;
  for (const scope of await listScopes(sync.db, sync.account.id)) {
    if (folderIds.has(scope.folder_id)) await checkScope(sync, scope.id, activeScopeIds);
  }
}

/**
 * Converts `sources` for `storeMessages`. One that equals an indexed message is a duplicate or
 * a move. Checking the indexed message's folder first tells which: after a move, it is missing.
 * `activeScopeIds` are the scopes that the callers are in the middle of.
 */
export async function prepareMessages(
  sync: AccountSync,
  sources: ProviderMessage[],
  order: DiscoveryOrder,
  activeScopeIds: string[],
): Promise<FoundMessage[]> {
  if (sources.length === 0) return [];
  const { db, account } = sync;
  const folders = await listFolderRows(db, account.id);
  const uniqueSources = new Map(sources.map((source) => [source.providerId, source]));
  const messages = [...uniqueSources.values()].map((source) =>
    createFoundMessage(sync, source, getFolderIds(folders, source.folderProviderIds), order),
  );

  const fingerprints = messages.map(({ row }) => row.fingerprint);
  const duplicates = await findMessageStates(db, account.id, 'fingerprint', fingerprints);
  await checkFoldersOf(sync, duplicates, activeScopeIds);
  return messages;
}

/** Returns the updated provider ids that the index does not have. */
async function storeUpdatesAndRemovals(
  transaction: DatabaseTransaction,
  accountId: string,
  scope: SyncScope,
  { updated, removed }: ChangeSet,
): Promise<string[]> {
  const providerIds = [...updated.keys(), ...removed];
  const states = await findMessageStates(transaction, accountId, 'provider_id', providerIds);
  const folders = await listFolderRows(transaction, accountId);
  const unknownIds = new Set(updated.keys());
  const changedStates: MessageState[] = [];

  for (const state of states) {
    if (state.presence !== 'present' || state.provider_id === null) continue;
    unknownIds.delete(state.provider_id);
    if (removed.has(state.provider_id)) {
      // Where ids survive a move, the destination folder may have reported the message first.
      const isStillInScope =
        !scope.folder_id || state.provider_folder_ids.includes(scope.folder_id);
      if (isStillInScope) changedStates.push({ ...state, presence: 'missing' });
      continue;
    }
    const { unread = state.provider_unread, folderProviderIds } =
      updated.get(state.provider_id) ?? {};
    if (unread === state.provider_unread && !folderProviderIds) continue;
    const folderIds = folderProviderIds
      ? getFolderIds(folders, folderProviderIds)
      : state.provider_folder_ids;
    changedStates.push({ ...state, provider_unread: unread, provider_folder_ids: folderIds });
  }
  await saveMessageStates(transaction, accountId, changedStates);
  return [...unknownIds];
}

/** Removals go first, so that an added message can take over the id of a removed one. */
async function applyChanges(
  sync: AccountSync,
  scope: SyncScope,
  changes: ProviderChange[],
  activeScopeIds: string[],
): Promise<void> {
  async function addMessages(sources: ProviderMessage[]): Promise<void> {
    const messages = await prepareMessages(sync, sources, 'oldestFirst', activeScopeIds);
    if (messages.length === 0) return;
    await sync.runTransaction((transaction) =>
      storeMessages(transaction, sync.account.id, messages),
    );
  }

  const changeSet = createChangeSet(changes);
  if (changeSet.updated.size > 0 || changeSet.removed.size > 0) {
    const unknownIds = await sync.runTransaction((transaction) =>
      storeUpdatesAndRemovals(transaction, sync.account.id, scope, changeSet),
    );
    // Until the listing is done, an unknown message is one that it has yet to reach.
    while (scope.listing_done && unknownIds.length > 0) {
      await addMessages(await sync.provider.fetchHeaders(unknownIds.splice(0, HEADER_BATCH_SIZE)));
    }
  }
  await addMessages([...changeSet.added.values()]);
}

function restartListing(sync: AccountSync, scope: SyncScope): Promise<void> {
  return sync.runTransaction(async (transaction) => {
    await markScopeUnconfirmed(transaction, sync.account.id, scope.folder_id);
    const progress = { change_cursor: null, page_token: null, listing_done: false };
    await saveScopeProgress(transaction, scope.id, progress);
  });
}

/** Applies the scope's changes. The cursor is saved last: after a crash, they are applied again. */
export async function checkScope(
  sync: AccountSync,
  scopeId: string,
  activeScopeIds: string[] = [],
): Promise<void> {
  if (activeScopeIds.includes(scopeId)) return;
  const scope = await findScope(sync.db, scopeId);
  if (!scope) return;

  await skipIfRefused(sync, scope, async () => {
    let cursor = scope.change_cursor;
    while (cursor !== null) {
      const page = await sync.provider.listChanges(scope.folder_provider_id, cursor);
      if (page.status === 'cursorExpired') return restartListing(sync, scope);
      await applyChanges(sync, scope, page.changes, [...activeScopeIds, scopeId]);
      if (page.cursor !== cursor) {
        await sync.runTransaction((transaction) =>
          saveScopeProgress(transaction, scopeId, { change_cursor: page.cursor }),
        );
      }
      cursor = page.hasMore ? page.cursor : null;
    }
  });
}
