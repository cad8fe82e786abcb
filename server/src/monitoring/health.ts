import { ApiError } from '@letterdone/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';

export async function checkHealth(db: Database): Promise<{ status: string }> {
  await sql`select 1`.execute(db).catch(() => {
    throw new ApiError('service_unavailable', 'PostgreSQL is unreachable');
  });
  return { status: 'ok' };
}
