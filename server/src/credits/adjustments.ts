import { ApiError } from '@letterdone/core';
import type { Database } from '../db/database';
import { lockWallet, saveWallet } from './wallets';

const MAX_PREPAID_BALANCE = 1_000_000_000;

/** Adds prepaid credit, and returns the new prepaid balance. No API call reaches this. */
export function grantCredits(
  db: Database,
  userId: string,
  credits: number,
  now: Date,
): Promise<number> {
  return db.transaction().execute(async (transaction) => {
    const wallet = await lockWallet(transaction, userId, now);
    const prepaidBalance = wallet.prepaid_balance + credits;
    if (prepaidBalance > MAX_PREPAID_BALANCE) {
      throw new ApiError(
        'limit_reached',
        `The prepaid balance cannot exceed ${MAX_PREPAID_BALANCE}`,
      );
    }
    await saveWallet(transaction, { ...wallet, prepaid_balance: prepaidBalance });
    await transaction
      .insertInto('credit_adjustments')
      .values({ user_id: userId, type: 'grant', credits, created_at: now })
      .execute();
    return prepaidBalance;
  });
}

/**
 * Returns the credits given back, or null where the entry was already refunded. Allowance comes
 * back only within its own period, because a renewal has restored it and an expiry has ended it.
 */
export function refundUsage(db: Database, usageEntryId: string, now: Date): Promise<number | null> {
  return db.transaction().execute(async (transaction) => {
    const entry = await transaction
      .selectFrom('usage_entries')
      .selectAll()
      .where('id', '=', usageEntryId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(
        () => new ApiError('not_found', `No usage entry has the id ${usageEntryId}`),
      );
    if (entry.status === 'refunded') return null;

    const wallet = await lockWallet(transaction, entry.user_id, now);
    const toAllowance = entry.period_number === wallet.period_number ? entry.from_allowance : 0;
    const credits = toAllowance + entry.from_prepaid;
    await saveWallet(transaction, {
      ...wallet,
      allowance_used: wallet.allowance_used - toAllowance,
      prepaid_balance: wallet.prepaid_balance + entry.from_prepaid,
    });
    await transaction
      .updateTable('usage_entries')
      .set({ status: 'refunded' })
      .where('id', '=', entry.id)
      .execute();
    await transaction
      .insertInto('credit_adjustments')
      .values({
        user_id: entry.user_id,
        type: 'refund',
        credits,
        usage_entry_id: entry.id,
        created_at: now,
      })
      .execute();
    return credits;
  });
}
