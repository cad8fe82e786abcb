import type { Database } from '../db/database';
import { getSyncRequestState, requestSync, waitForSyncResult } from '../sync/sync-requests';

interface SyncOutcome {
  done: boolean;
  failedAccounts: string[];
}

/** Undefined where the account is still syncing at the timeout. */
async function syncAccount(db: Database, accountId: string) {
  const request = await requestSync(db, accountId);
  return waitForSyncResult(async () => {
    const state = await getSyncRequestState(db, request);
    return state === 'pending' ? undefined : state;
  });
}

export async function syncUserAccounts(db: Database, userId: string): Promise<SyncOutcome> {
  const accounts = await db
    .selectFrom('mail_accounts')
    .select('id')
    .where('user_id', '=', userId)
    .execute();
  const accountIds = accounts.map((account) => account.id);
  const states = await Promise.all(accountIds.map((accountId) => syncAccount(db, accountId)));
  return {
    done: !states.includes(undefined),
    failedAccounts: accountIds.filter((_, index) => states[index] === 'failed'),
  };
}
