import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../db/database';
import { AS_PREPARED } from '../db/prepared-statements';
import { toAnyOf } from './store/sql-values';
import type { AccountSync } from './sync-context';

/** The account was removed, or another worker has taken it over. */
export class OwnershipLostError extends Error {
  override readonly name = 'OwnershipLostError';
}

export async function claimAccount(
  db: Database,
  accountId: string,
  values: { owner_token: string; has_labels: boolean },
): Promise<void> {
  await db
    .insertInto('sync_states')
    .values({ account_id: accountId, ...values })
    .onConflict((conflict) => conflict.column('account_id').doUpdateSet(values))
    .execute();
}

/** Every writer of an account's index takes this lock first. Returns the ids that still exist. */
export async function lockAccounts(
  transaction: DatabaseTransaction,
  accountIds: string[],
): Promise<string[]> {
  const accounts = await transaction
    .selectFrom('mail_accounts')
    .select('id')
    .where('id', '=', toAnyOf(accountIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return accounts.map((account) => account.id);
}

export async function lockOwnedAccount(
  transaction: DatabaseTransaction,
  accountId: string,
  ownerToken: string,
): Promise<void> {
  const { rows } = await sql`
    select account_id from mail_accounts join sync_states on account_id = id
    where id = ${accountId} and owner_token = ${ownerToken}
    for no key update ${AS_PREPARED}
  `.execute(transaction);
  if (rows.length === 0) throw new OwnershipLostError(`Account ${accountId} is not ours`);
}

/** Leaves alone an account that was re-authenticated, or that now needs it. */
export function updateSyncedAccount(db: Database, account: AccountSync['account']) {
  return db
    .updateTable('mail_accounts')
    .where('id', '=', account.id)
    .where('credentials_version', '=', account.credentials_version)
    .where('status', '<>', 'needsReauth');
}

export function recordSyncSuccess(sync: AccountSync, requestNumber: number): Promise<void> {
  return sync.runTransaction(async (transaction) => {
    await updateSyncedAccount(transaction, sync.account)
      .set({ status: 'active', last_sync_at: sync.clock.now(), first_sync_done: true })
      .execute();
    await transaction
      .updateTable('sync_states')
      .set({ completed_request_number: requestNumber })
      .where('account_id', '=', sync.account.id)
      .execute();
  });
}

export function recordSyncFailure(
  sync: AccountSync,
  requestNumber: number,
  status: 'error' | 'needsReauth',
): Promise<void> {
  return sync.runTransaction(async (transaction) => {
    await updateSyncedAccount(transaction, sync.account).set({ status }).execute();
    await transaction
      .updateTable('sync_states')
      .set({ failed_request_number: requestNumber })
      .where('account_id', '=', sync.account.id)
      .execute();
  });
}
