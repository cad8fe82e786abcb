import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export const ACCOUNT_CHANNEL = 'account_changed';
export const WORK_CHANNEL = 'account_work_queued';

const REQUEST_TIMEOUT_MS = 10_000;
const MIN_POLL_INTERVAL_MS = 10;
const MAX_POLL_INTERVAL_MS = 200;

export interface SyncRequest {
  accountId: string;
  requestNumber: number;
}

export type SyncRequestState = 'pending' | 'completed' | 'failed';

/** Tells the workers that an account was linked, removed or re-authenticated. */
export async function notifySyncWorkers(db: Database, accountId: string): Promise<void> {
  await sql`select pg_notify(${ACCOUNT_CHANNEL}, ${accountId})`.execute(db);
}

/** The SQL expression of `notifyQueuedWork`, for adding it to another statement. */
export function createWorkNotification(accountId: string) {
  return sql`pg_notify(${WORK_CHANNEL}, ${accountId})`;
}

/** Tells the account's worker of a queued action or sync request. In a transaction, on commit. */
export async function notifyQueuedWork(db: Database, accountId: string): Promise<void> {
  await sql`select ${createWorkNotification(accountId)}`.execute(db);
}

/** Asks the account's worker, in whichever process, to run its actions and check every folder. */
export async function requestSync(db: Database, accountId: string): Promise<SyncRequest> {
  const state = await db
    .insertInto('sync_states')
    .columns(['account_id', 'last_request_number'])
    .expression(
      db
        .selectFrom('mail_accounts')
        .select(['id', sql.lit(1).as('last_request_number')])
        .where('id', '=', accountId)
        .forKeyShare(),
    )
    .onConflict((conflict) =>
      conflict
        .column('account_id')
        .doUpdateSet({ last_request_number: sql`sync_states.last_request_number + 1` }),
    )
    .returning('last_request_number')
    .executeTakeFirst();
  await notifyQueuedWork(db, accountId);
  // No row means that the account was removed, which getSyncRequestState reports as a failure.
  return { accountId, requestNumber: state?.last_request_number ?? 0 };
}

export async function getSyncRequestState(
  db: Database,
  { accountId, requestNumber }: SyncRequest,
): Promise<SyncRequestState> {
  const state = await db
    .selectFrom('sync_states')
    .innerJoin('mail_accounts', 'mail_accounts.id', 'sync_states.account_id')
    .select(['completed_request_number', 'failed_request_number', 'status'])
    .where('account_id', '=', accountId)
    .executeTakeFirst();
  if (!state || state.status === 'needsReauth') return 'failed';
  if (state.completed_request_number >= requestNumber) return 'completed';
  return state.failed_request_number >= requestNumber ? 'failed' : 'pending';
}

/** Polls `readResult` until it returns a value. Undefined after REQUEST_TIMEOUT_MS. */
export async function waitForSyncResult<Result>(
  readResult: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const deadline = performance.now() + REQUEST_TIMEOUT_MS;
  let intervalMs = MIN_POLL_INTERVAL_MS;
  while (performance.now() < deadline) {
    await sleep(intervalMs);
    const result = await readResult();
    if (result !== undefined) return result;
    intervalMs = Math.min(intervalMs * 1.3, MAX_POLL_INTERVAL_MS);
  }
  return undefined;
}

/** Requests a sync and waits for it. The state is still `pending` after REQUEST_TIMEOUT_MS. */
export async function syncAccount(db: Database, accountId: string): Promise<SyncRequestState> {
  const request = await requestSync(db, accountId);
  const finalState = await waitForSyncResult(async () => {
    const state = await getSyncRequestState(db, request);
    return state === 'pending' ? undefined : state;
  });
  return finalState ?? 'pending';
}
