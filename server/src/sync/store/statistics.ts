import { sql } from 'kysely';
import type { Database } from '../../db/database';

/** With statistics of fewer rows, a prepared list query may scan its tables. */
const MIN_SAMPLED_ROW_COUNT = 200;

/** A first sync outgrows the statistics of a new database long before autovacuum renews them. */
export async function renewOutgrownStatistics(db: Database, listedCount: number): Promise<void> {
  if (listedCount < MIN_SAMPLED_ROW_COUNT) return;
  // reltuples is -1 before the first ANALYZE, and the planner then assumes a larger table.
  const { rows } = await sql`
    select from pg_class
    where oid = 'messages'::regclass and reltuples >= 0 and reltuples < ${MIN_SAMPLED_ROW_COUNT}
  `.execute(db);
  if (rows.length > 0) await sql`analyze (skip_locked) messages, folder_entries`.execute(db);
}
