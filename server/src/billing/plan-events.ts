import type { PlanEvent } from '@letterdone/core';
import type { ServerContext } from '../context';
import { expirePlan, hasLivePlan, lockWallet, saveWallet } from '../credits/wallets';
import type { DatabaseTransaction } from '../db/database';
import type { PlanEventRow, WalletRow } from '../db/tables/credits';

/** Null where `event` does not apply to `wallet`. */
function computeNextWallet(
  wallet: WalletRow,
  event: PlanEvent,
  history: PlanEventRow[],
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
  if (event.type === 'expiry') {
    const successor = findNewerSubscription(history, event.subscriptionId);
    if (!successor) return { ...expirePlan(wallet), last_event_at: occurredAt };
    return {
      ...wallet,
      subscription_id: successor.subscription_id,
      period_end: successor.period_end ?? wallet.period_end,
    };
  }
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
      period_end: event.periodEnd ? new Date(event.periodEnd) : null,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Oldest first. */
function listEvents(transaction: DatabaseTransaction, userId: string): Promise<PlanEventRow[]> {
  return transaction
    .selectFrom('plan_events')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('occurred_at')
    .execute();
}

function hasLaterExpiry(history: PlanEventRow[], event: PlanEvent): boolean {
  return history.some(
    (row) =>
      row.subscription_id === event.subscriptionId &&
      row.type === 'expiry' &&
      row.occurred_at > new Date(event.occurredAt),
  );
}

/** The last event of a subscription that began after `subscriptionId` and has not expired. */
function findNewerSubscription(
  history: PlanEventRow[],
  subscriptionId: string,
): PlanEventRow | undefined {
  // A Map keeps each key at its first position, with its last value.
  const lastEvents = [...new Map(history.map((row) => [row.subscription_id, row])).values()];
  const index = lastEvents.findIndex((row) => row.subscription_id === subscriptionId);
  return lastEvents.slice(index + 1).findLast((row) => row.type !== 'expiry');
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
    const history = await listEvents(transaction, user.id);
    if (hasLaterExpiry(history, event)) return false;

    const nextWallet = computeNextWallet(wallet, event, history, settings.PLAN_ALLOWANCE);
    if (nextWallet) await saveWallet(transaction, nextWallet);
    return nextWallet !== null;
  });
}
