import { sql } from 'kysely';
import type { Database } from '../db/database';

export const ACCOUNT_CHANNEL = 'account_changed';

/** Tells the workers that an account was linked, removed or re-authenticated, or has queued work. */
export async function notifySyncWorkers(db: Database, accountId: string): Promise<void> {
  await sql`select pg_notify(${ACCOUNT_CHANNEL}, ${accountId})`.execute(db);
}
