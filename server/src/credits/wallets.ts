import type { CreditWallet } from '@letterdone/core';
import type { Database, DatabaseTransaction } from '../db/database';
import type { WalletRow } from '../db/tables/credits';

/** A plan ends this long after `period_end`, in case the store's expiry event never arrives. */
const PLAN_LAPSE_DELAY_MS = 16 * 24 * 60 * 60_000;

export function convertWalletRow(row: WalletRow): CreditWallet {
  return {
    userId: row.user_id,
    allowanceTotal: row.allowance_total,
    allowanceUsed: row.allowance_used,
    periodEnd: row.period_end?.toISOString() ?? null,
    prepaidBalance: row.prepaid_balance,
    planStatus: row.plan_status,
  };
}

export function hasLivePlan({ plan_status }: WalletRow): boolean {
  return plan_status === 'active' || plan_status === 'grace';
}

export function expirePlan(wallet: WalletRow): WalletRow {
  if (wallet.plan_status === 'expired') return wallet;
  return {
    ...wallet,
    plan_status: 'expired',
    expired_allowance: wallet.allowance_total - wallet.allowance_used,
    allowance_total: 0,
    allowance_used: 0,
    period_number: wallet.period_number + 1,
  };
}

function applyPlanLapse(wallet: WalletRow, now: Date): WalletRow {
  const lapseTime = (wallet.period_end?.getTime() ?? Infinity) + PLAN_LAPSE_DELAY_MS;
  return hasLivePlan(wallet) && now.getTime() > lapseTime ? expirePlan(wallet) : wallet;
}

/** Every change to a user's wallet, holds or usage takes this lock first. It creates a missing row. */
export async function lockWallet(
  transaction: DatabaseTransaction,
  userId: string,
  now: Date,
): Promise<WalletRow> {
  const wallet = await transaction
    .insertInto('wallets')
    .values({ user_id: userId })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ user_id: userId }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return applyPlanLapse(wallet, now);
}

export async function saveWallet(
  transaction: DatabaseTransaction,
  wallet: WalletRow,
): Promise<void> {
  await transaction
    .updateTable('wallets')
    .set(wallet)
    .where('user_id', '=', wallet.user_id)
    .execute();
}

export async function getWallet(db: Database, userId: string, now: Date): Promise<CreditWallet> {
  const stored = await db
    .selectFrom('wallets')
    .selectAll()
    .where('user_id', '=', userId)
    .executeTakeFirst();
  const wallet =
    stored ??
    (await db.transaction().execute((transaction) => lockWallet(transaction, userId, now)));
  return convertWalletRow(applyPlanLapse(wallet, now));
}
