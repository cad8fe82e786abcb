import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { ProviderChange, ProviderMessage } from '../providers/mail-provider';
import { createChangeSet } from './change-set';
import { getErrorKind } from './retry-policy';
import { resetListHorizons } from './store/horizons';
import type { DiscoveryOrder } from './store/message-identity';
import { createFoundMessage, type FoundMessage } from './store/message-rows';
import {
  findMessageStates,
  findUnknownProviderIds,
  type MessageState,
} from './store/message-states';
import {
  findScope,
  includesRole,
  listScopes,
  restartListing,
  saveScopeProgress,
  type SyncScope,
} from './store/scopes';
import { storeUpdatesAndRemovals } from './store/store-changes';
import { storeMessages } from './store/store-messages';
import { isIndexedLazily, type AccountSync } from './sync-context';
import { loadFoldersFor } from './sync-folders';

export const HEADER_BATCH_SIZE = 50;
/** Between two batches, the transaction of the previous page can send its next statement. */
const CONVERSION_BATCH_SIZE = 50;

/** Runs `operation`. A folder that the provider refuses to open is skipped, unless it is the inbox. */
export async function skipIfRefused(
  sync: AccountSync,
  scope: SyncScope,
  operation: () => Promise<void>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    if (getErrorKind(error) !== 'refused' || includesRole(scope, 'inbox')) throw error;
    sync.refusedScopeIds.add(scope.id);
    sync.logger.warn({ err: error, folderId: scope.folder_id }, 'folder skipped');
  }
}

/** Checks the scopes that hold the present ones of `states`. */
export async function checkFoldersOf(
  sync: AccountSync,
  states: MessageState[],
  activeScopeIds: string[] = [],
): Promise<void> {
  const folderIds = new Set(
    states.flatMap((state) => (state.presence === 'present' ? state.provider_folder_ids : [])),
  );
  if (folderIds.size === 0) return;
  for (const scope of await listScopes(sync.db, sync.account.id)) {
    if (scope.folder_id && !folderIds.has(scope.folder_id)) continue;
    await checkScope(sync, scope.id, activeScopeIds);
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
  const folders = await loadFoldersFor(sync, sources);
  const uniqueSources = new Map(sources.map((source) => [source.providerId, source]));
  const now = sync.clock.now();
  const messages: FoundMessage[] = [];
  for (const source of uniqueSources.values()) {
    messages.push(createFoundMessage(source, folders, order, now));
    if (messages.length % CONVERSION_BATCH_SIZE === 0) await yieldToEventLoop();
  }

  const fingerprints = messages.map(({ row }) => row.fingerprint);
  const states = await findMessageStates(db, account.id, 'fingerprint', fingerprints);
  const duplicates = states.filter((state) => !uniqueSources.has(state.provider_id ?? ''));
  await checkFoldersOf(sync, duplicates, activeScopeIds);
  // Microsoft still returns a purged message, in a hidden folder.
  return messages.filter(({ row }) => row.provider_folder_ids.length > 0);
}

/** Returns the provider ids that it stored. */
export async function addMessages(
  sync: AccountSync,
  sources: ProviderMessage[],
  activeScopeIds: string[] = [],
): Promise<string[]> {
  const messages = await prepareMessages(sync, sources, 'oldestFirst', activeScopeIds);
  if (messages.length === 0) return [];
  await sync.runTransaction((transaction) => storeMessages(transaction, sync.account.id, messages));
  return messages.map(({ source }) => source.providerId);
}

export async function indexUnknownMessages(
  sync: AccountSync,
  providerIds: string[],
  activeScopeIds: string[] = [],
): Promise<void> {
  const unknownIds = await findUnknownProviderIds(sync.db, sync.account.id, providerIds);
  while (unknownIds.length > 0) {
    const sources = await sync.provider.fetchHeaders(unknownIds.splice(0, HEADER_BATCH_SIZE));
    await addMessages(sync, sources, activeScopeIds);
  }
}

/** Removals go first, so that an added message can take over the id of a removed one. */
async function applyChanges(
  sync: AccountSync,
  scope: SyncScope,
  changes: ProviderChange[],
  activeScopeIds: string[],
): Promise<void> {
  const accountId = sync.account.id;
  const changeSet = createChangeSet(changes);
  if (changeSet.updated.size > 0 || changeSet.removed.size > 0) {
    await loadFoldersFor(sync, [...changeSet.updated.values()]);
    const unknownIds = await sync.runTransaction((transaction) =>
      storeUpdatesAndRemovals(transaction, accountId, scope, changeSet),
    );
    if (scope.horizon_at && unknownIds.length > HEADER_BATCH_SIZE) {
      // Fetching a bulk change to old mail would use up the quota. Scrolling finds it instead.
      await sync.runTransaction((transaction) => resetListHorizons(transaction, accountId));
    } else if (scope.listing_done) {
      await indexUnknownMessages(sync, unknownIds, activeScopeIds);
    }
  }
  await addMessages(sync, [...changeSet.added.values()], activeScopeIds);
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
      if (page.status === 'cursorExpired') {
        return sync.runTransaction((transaction) =>
          restartListing(transaction, sync.account.id, scope, isIndexedLazily(sync)),
        );
      }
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
