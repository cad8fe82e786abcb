import type { Database } from '../db/database';

/** For this long, a repeated action is recognised and a restored message gets its id back. */
const RETENTION_MS = 30 * 24 * 60 * 60_000;

export async function purgeMailIndex(db: Database, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  await db.deleteFrom('message_actions').where('finished_at', '<', cutoff).execute();
  await db
    .deleteFrom('messages')
    .where('presence', '=', 'gone')
    .where('presence_changed_at', '<', cutoff)
    .execute();
}
