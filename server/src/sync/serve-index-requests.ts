import type { FolderChange, IndexRequest, ListFilter } from '../db/tables/mail-index';
import { checkScope, HEADER_BATCH_SIZE, indexUnknownMessages } from './check-scope';
import { getErrorKind } from './retry-policy';
import { listFolderRows } from './store/folders';
import { COMPLETE_HORIZON, findHorizons, saveListHorizon } from './store/horizons';
import { findMessageStates, saveMessageStates } from './store/message-states';
import { findScopeOfRole } from './store/scopes';
import type { AccountSync } from './sync-context';
import { syncFolders } from './sync-folders';

/** Moves the horizon of one list back by a page. */
async function indexOlderMail(
  sync: AccountSync,
  folderId: string,
  filter: ListFilter,
): Promise<void> {
  const { db, account, provider } = sync;
  const [horizon] = await findHorizons(db, [folderId], filter);
  const folder = (await listFolderRows(db, account.id)).find(({ id }) => id === folderId);
  if (!horizon || !folder || !provider.listMessageIds) return;

  const before = horizon.horizonAt;
  const { providerIds, hasMore } = folder.provider_id
    ? await provider.listMessageIds(
        { folderProviderId: folder.provider_id, before, filter },
        HEADER_BATCH_SIZE,
      )
    : { providerIds: [], hasMore: false };
  await indexUnknownMessages(sync, providerIds);

  const states = await findMessageStates(db, account.id, 'provider_id', providerIds);
  const oldestTime = Math.min(
    before.getTime(),
    ...states.map((state) => state.received_at.getTime()),
  );
  const horizonAt = hasMore ? new Date(oldestTime) : COMPLETE_HORIZON;
  await sync.runTransaction((transaction) =>
    saveListHorizon(transaction, folderId, filter, horizonAt),
  );
}

async function indexFolderChange(sync: AccountSync, change: FolderChange): Promise<void> {
  const { role, deletedProviderId } = change;
  const accountId = sync.account.id;
  const scope = await findScopeOfRole(sync.db, accountId, role);
  // The change has created the folder, which is listed once it is known.
  if (!scope) return syncFolders(sync);
  await checkScope(sync, scope.id);
  if (!deletedProviderId) return;

  // A missing message would be looked for in every other folder.
  await sync.runTransaction(async (transaction) => {
    const [state] = await findMessageStates(transaction, accountId, 'provider_id', [
      deletedProviderId,
    ]);
    if (state?.presence !== 'missing') return;
    await saveMessageStates(transaction, accountId, [{ ...state, presence: 'gone' }]);
  });
}

async function serveRequest(
  sync: AccountSync,
  request: Exclude<IndexRequest, FolderChange>,
): Promise<void> {
  try {
    if (request.type === 'messages') await indexUnknownMessages(sync, request.providerIds);
    else await indexOlderMail(sync, request.folderId, request.filter);
  } catch (error) {
    const kind = getErrorKind(error);
    if (kind === 'throttled' || kind === 'needsSignIn') throw error;
    // A retry could block the account's sync. The caller sees that the mail is still missing.
    sync.logger.warn({ err: error, kind }, 'index request failed');
  }
}

/** Serves the account's oldest index request. Returns false where there was none. */
export async function serveNextIndexRequest(sync: AccountSync): Promise<boolean> {
  const queued = await sync.db
    .selectFrom('index_requests')
    .select(['request_hash', 'request'])
    .where('account_id', '=', sync.account.id)
    .orderBy('created_at')
    .limit(1)
    .executeTakeFirst();
  if (!queued) return false;

  const deletion = sync.db
    .deleteFrom('index_requests')
    .where('account_id', '=', sync.account.id)
    .where('request_hash', '=', queued.request_hash);
  if (queued.request.type === 'folderChange') {
    // A change during the check must queue another. A failed cycle leads to a check of all folders.
    await deletion.execute();
    await indexFolderChange(sync, queued.request);
  } else {
    await serveRequest(sync, queued.request);
    await deletion.execute();
  }
  return true;
}
