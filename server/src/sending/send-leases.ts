import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { SendRow, SendState, SendUpdate } from '../db/tables/sending';

export const LEASE_RENEWAL_INTERVAL_MS = 4000;

const LEASE_END = sql<Date>`now() + interval '20 seconds'`;
const IS_UNLEASED = sql<boolean>`(lease_until is null or lease_until < now())`;

export const NO_LEASE = { lease_token: null, lease_until: null };

/** The send was cancelled or removed, or another process has taken it over. */
export class LeaseLostError extends Error {
  override readonly name = 'LeaseLostError';
}

function startLeaseUpdate(db: Database) {
  return db
    .updateTable('sends')
    .set({
      state: sql<SendState>`case state when 'scheduled' then 'preparing' else state end`,
      lease_token: sql<string>`gen_random_uuid()`,
      lease_until: LEASE_END,
    })
    .where(IS_UNLEASED)
    .returningAll();
}

/** Leases an immediate send whose outcome is open, unless another attempt holds it. */
export function leaseImmediateSend(
  db: Database,
  userId: string,
  sendId: string,
): Promise<SendRow | undefined> {
  return startLeaseUpdate(db)
    .where('user_id', '=', userId)
    .where('id', '=', sendId)
    .where('send_at', 'is', null)
    .where('state', 'in', ['preparing', 'transmitted', 'unknown'])
    .executeTakeFirst();
}

/** Leases scheduled sends that are due, pending Sent copies, and the sends of a dead process. */
export function leaseDueSends(db: Database, now: Date, maxCount: number): Promise<SendRow[]> {
  return startLeaseUpdate(db)
    .where(
      sql<boolean>`(user_id, id) in (
        select user_id, id from sends where next_attempt_at <= ${now} and ${IS_UNLEASED}
        order by next_attempt_at limit ${maxCount} for update skip locked
      )`,
    )
    .execute();
}

function updateLeasedRow(db: Database, send: SendRow) {
  return db
    .updateTable('sends')
    .where('user_id', '=', send.user_id)
    .where('id', '=', send.id)
    .where('lease_token', '=', send.lease_token);
}

export async function renewLease(db: Database, send: SendRow): Promise<void> {
  await updateLeasedRow(db, send).set({ lease_until: LEASE_END }).execute();
}

/** Throws LeaseLostError where `send` no longer has the row's lease. */
export function updateLeasedSend(
  db: Database,
  send: SendRow,
  update: SendUpdate,
): Promise<SendRow> {
  return updateLeasedRow(db, send)
    .set(update)
    .returningAll()
    .executeTakeFirstOrThrow(() => new LeaseLostError(`Send ${send.id} has another lease`));
}
