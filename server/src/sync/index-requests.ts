import type { Database } from '../db/database';
import type { FolderChange, IndexRequest } from '../db/tables/mail-index';
import { hashValues } from './store/message-identity';
import { notifyQueuedWork, waitForSyncResult, type SyncRequestState } from './sync-requests';

/**
 * Asks the account's worker to index mail that an API request needs. The API does not do it
 * itself, because its write could overtake the worker's record of a move. Equal requests merge.
 */
export async function queueIndexRequest(
  db: Database,
  accountId: string,
  request: IndexRequest,
): Promise<void> {
  await db
    .insertInto('index_requests')
    .values({ account_id: accountId, request_hash: hashValues(request), request })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await notifyQueuedWork(db, accountId);
}

/** Has the worker check one folder, where `requestSync` would check every folder of the account. */
export function reportFolderChange(
  db: Database,
  accountId: string,
  change: FolderChange,
): Promise<void> {
  return queueIndexRequest(db, accountId, { type: 'folderChange', ...change });
}

/** Queues `request` and waits for the worker. The state is still `pending` after the timeout. */
export async function runIndexRequest(
  db: Database,
  accountId: string,
  request: IndexRequest,
): Promise<SyncRequestState> {
  await queueIndexRequest(db, accountId, request);
  const state = await waitForSyncResult(async () => {
    const queued = await db
      .selectFrom('index_requests')
      .innerJoin('mail_accounts', 'mail_accounts.id', 'index_requests.account_id')
      .select('status')
      .where('account_id', '=', accountId)
      .where('request_hash', '=', hashValues(request))
      .executeTakeFirst();
    if (!queued) return 'completed';
    return queued.status === 'active' ? undefined : 'failed';
  });
  return state ?? 'pending';
}
