import type { PlanEvent } from '@letterdone/core';
import type { ServerContext } from '../context';
import { expirePlan, hasLivePlan, lockWallet, saveWallet } from '../credits/wallets';
import type { DatabaseTransaction } from '../db/database';
import type { WalletRow } from '../db/tables/credits';

/** Null where `event` does not apply to `wallet`. */
function computeNextWallet(
  wallet: WalletRow,
  event: PlanEvent,
  allowance: number,
): WalletRow | null {
  const occurredAt = new Date(event.occurredAt);
  if (wallet.last_event_at && occurredAt < wallet.last_event_at) return null;
  const periodEnd = event.periodEnd ? new Date(event.periodEnd) : null;

  if (event.type === 'purchase' || event.type === 'renewal') {
    return {
      ...wallet,
      plan_status: 'active',
      allowance_total: allowance,
      allowance_used: 0,
      period_number: wallet.period_number + 1,
      period_end: periodEnd,
      subscription_id: event.subscriptionId,
      last_event_at: occurredAt,
    };
  }
  if (wallet.subscription_id !== event.subscriptionId) {
    // `last_event_at` stays, so that the late purchase of a newer subscription still applies.
    return event.type === 'expiry' && wallet.plan_status === 'none' ? expirePlan(wallet) : null;
  }
  if (event.type === 'expiry') return { ...expirePlan(wallet), last_event_at: occurredAt };
  if (!hasLivePlan(wallet)) return null;
  return {
    ...wallet,
    plan_status: 'grace',
    period_end: periodEnd ?? wallet.period_end,
    last_event_at: occurredAt,
  };
}

/** Returns false for an event that was delivered before, under this id or another. */
async function recordEvent(transaction: DatabaseTransaction, event: PlanEvent): Promise<boolean> {
  const row = await transaction
    .insertInto('plan_events')
    .values({
      user_id: event.userId,
      id: event.id,
      type: event.type,
      subscription_id: event.subscriptionId,
      occurred_at: new Date(event.occurredAt),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

async function hasLaterExpiry(
  transaction: DatabaseTransaction,
  event: PlanEvent,
): Promise<boolean> {
  const expiry = await transaction
    .selectFrom('plan_events')
    .select('id')
    .where('user_id', '=', event.userId)
    .where('subscription_id', '=', event.subscriptionId)
    .where('type', '=', 'expiry')
    .where('occurred_at', '>', new Date(event.occurredAt))
    .executeTakeFirst();
  return expiry !== undefined;
}

/** Returns whether the wallet changed. An unknown user is no error: the store would retry forever. */
export function applyPlanEvent(
  { db, clock, settings }: ServerContext,
  event: PlanEvent,
): Promise<boolean> {
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', event.userId)
      .forKeyShare()
      .executeTakeFirst();
    if (!user) return false;
    const wallet = await lockWallet(transaction, user.id, clock.now());
    if (!(await recordEvent(transaction, event))) return false;
    if (await hasLaterExpiry(transaction, event)) return false;

    const nextWallet = computeNextWallet(wallet, event, settings.PLAN_ALLOWANCE);
    if (nextWallet) await saveWallet(transaction, nextWallet);
    return nextWallet !== null;
  });
}
