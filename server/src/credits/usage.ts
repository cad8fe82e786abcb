import type { UsageEntry } from '@letterdone/core';
import type { Database } from '../db/database';
import type { UsageEntryRow } from '../db/tables/credits';

export function convertUsageRow(row: UsageEntryRow): UsageEntry {
  return {
    id: row.id,
    userId: row.user_id,
    feature: row.feature,
    tokensIn: row.tokens_in,
    tokensOut: row.tokens_out,
    credits: row.from_allowance + row.from_prepaid,
    fromAllowance: row.from_allowance,
    fromPrepaid: row.from_prepaid,
    at: row.created_at.toISOString(),
    status: row.status,
  };
}

/** Newest first. A null `limit` lists all. */
export async function listUsage(
  db: Database,
  userId: string,
  limit: number | null,
): Promise<UsageEntry[]> {
  const rows = await db
    .selectFrom('usage_entries')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('sequence_number', 'desc')
    .limit(limit)
    .execute();
  return rows.map(convertUsageRow);
}
