import { listAccountRows } from '../accounts/account-queries';
import type { Database } from '../db/database';
import { syncAccount } from '../sync/sync-requests';

interface SyncOutcome {
  done: boolean;
  failedAccounts: string[];
}

export async function syncUserAccounts(db: Database, userId: string): Promise<SyncOutcome> {
  const accounts = await listAccountRows(db, userId);
  const accountIds = accounts.map((account) => account.id);
  const states = await Promise.all(accountIds.map((accountId) => syncAccount(db, accountId)));
  return {
    done: !states.includes('pending'),
    failedAccounts: accountIds.filter((_, index) => states[index] === 'failed'),
  };
}
