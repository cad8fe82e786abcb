import { sql } from 'kysely';
import type { Database } from '../db/database';

/** For this long, a repeated action is recognised and a restored message gets its id back. */
const RETENTION_MS = 30 * 24 * 60 * 60_000;

export async function purgeMailIndex(db: Database, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - RETENTION_MS);
  await db.deleteFrom('message_actions').where('finished_at', '<', cutoff).execute();
  await sql`
    with purged as (
      delete from messages where presence = 'gone' and presence_changed_at < ${cutoff}
      returning account_id, received_at, id, thread_id
    ), purged_keys as (
      delete from thread_keys
      where (account_id, thread_id) in (select account_id, thread_id from purged)
        and not exists (
          select id from messages where thread_id = thread_keys.thread_id
            and not (presence = 'gone' and presence_changed_at < ${cutoff})
        )
    )
    delete from search_entries
    where (account_id, received_at, message_id) in (select account_id, received_at, id from purged)
  `.execute(db);
}
