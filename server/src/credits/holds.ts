import {
  ApiError,
  computeCreditCost,
  getCreditBalance,
  splitCharge,
  type UsageEntry,
} from '@letterdone/core';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../db/database';
import type { CreditHoldRow } from '../db/tables/credits';
import { convertUsageRow } from './usage';
import { convertWalletRow, lockWallet, saveWallet } from './wallets';

export const HOLD_RENEWAL_INTERVAL_MS = 5000;

const HOLD_EXPIRY = sql<Date>`now() + interval '25 seconds'`;
const IS_LAPSED = sql<boolean>`expires_at < now()`;

export interface HoldRequest {
  userId: string;
  requestId: string;
  credits: number;
}

/** Also deletes the holds of crashed processes. The caller has locked the wallet. */
async function listLiveHolds(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<CreditHoldRow[]> {
  await transaction
    .deleteFrom('credit_holds')
    .where('user_id', '=', userId)
    .where(IS_LAPSED)
    .execute();
  return transaction.selectFrom('credit_holds').selectAll().where('user_id', '=', userId).execute();
}

function sumCredits(holds: CreditHoldRow[]): number {
  return holds.reduce((total, hold) => total + hold.credits, 0);
}

/** Null where the request is already running or charged. Throws `out_of_credit`. */
export function placeHold(
  db: Database,
  { userId, requestId, credits }: HoldRequest,
  now: Date,
): Promise<CreditHoldRow | null> {
  return db.transaction().execute(async (transaction) => {
    const wallet = await lockWallet(transaction, userId, now);
    const holds = await listLiveHolds(transaction, userId);
    const chargedEntry = await transaction
      .selectFrom('usage_entries')
      .select('id')
      .where('user_id', '=', userId)
      .where('request_id', '=', requestId)
      .executeTakeFirst();
    if (chargedEntry || holds.some((hold) => hold.request_id === requestId)) return null;

    const available = Math.max(getCreditBalance(convertWalletRow(wallet)) - sumCredits(holds), 0);
    if (credits > available)
      throw new ApiError('out_of_credit', 'Out of AI credit', { estimate: credits, available });
    return transaction
      .insertInto('credit_holds')
      .values({
        user_id: userId,
        request_id: requestId,
        credits,
        period_number: wallet.period_number,
        expires_at: HOLD_EXPIRY,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function renewHold(db: Database, hold: CreditHoldRow): Promise<void> {
  await db
    .updateTable('credit_holds')
    .set({ expires_at: HOLD_EXPIRY })
    .where('id', '=', hold.id)
    .execute();
}

/** Returns whether the hold still existed. */
export async function releaseHold(db: Database, hold: CreditHoldRow): Promise<boolean> {
  const result = await db.deleteFrom('credit_holds').where('id', '=', hold.id).executeTakeFirst();
  return result.numDeletedRows > 0n;
}

/**
 * Turns `hold` into a usage entry. A cost above the estimate takes only credit that no other call
 * holds, so that none of those ends up free.
 */
export async function chargeHold(
  transaction: DatabaseTransaction,
  hold: CreditHoldRow,
  { feature, tokensIn, tokensOut }: Pick<UsageEntry, 'feature' | 'tokensIn' | 'tokensOut'>,
  now: Date,
): Promise<UsageEntry> {
  const walletRow = await lockWallet(transaction, hold.user_id, now);
  if (!(await releaseHold(transaction, hold))) {
    throw new ApiError('service_unavailable', `The hold of request ${hold.request_id} has lapsed`);
  }
  const startedBeforeExpiry =
    walletRow.plan_status === 'expired' && hold.period_number < walletRow.period_number;
  const wallet = convertWalletRow(walletRow);
  const balances = startedBeforeExpiry
    ? { ...wallet, allowanceTotal: walletRow.expired_allowance }
    : wallet;
  const otherHolds = await listLiveHolds(transaction, hold.user_id);
  const maxCredits = Math.max(getCreditBalance(balances) - sumCredits(otherHolds), hold.credits);
  const charge = splitCharge(
    balances,
    Math.min(computeCreditCost(tokensIn, tokensOut), maxCredits),
  );

  const allowanceUpdate = startedBeforeExpiry
    ? { expired_allowance: walletRow.expired_allowance - charge.fromAllowance }
    : { allowance_used: walletRow.allowance_used + charge.fromAllowance };
  await saveWallet(transaction, {
    ...walletRow,
    ...allowanceUpdate,
    prepaid_balance: walletRow.prepaid_balance - charge.fromPrepaid,
  });
  const entry = await transaction
    .insertInto('usage_entries')
    .values({
      user_id: hold.user_id,
      request_id: hold.request_id,
      feature,
      tokens_in: tokensIn,
      tokens_out: tokensOut,
      from_allowance: charge.fromAllowance,
      from_prepaid: charge.fromPrepaid,
      period_number: startedBeforeExpiry ? hold.period_number : walletRow.period_number,
      created_at: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return convertUsageRow(entry);
}

export async function deleteLapsedHolds(db: Database): Promise<void> {
  await db.deleteFrom('credit_holds').where(IS_LAPSED).execute();
}
