import type { DeviceLocale, User } from '@letterdone/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { UserRow } from '../db/tables/users';

/** ISO 3166 leaves this code unassigned, and CLDR uses it for an unknown region. */
export const UNKNOWN_REGION = 'ZZ';

export const USER_COLUMNS = [
  'id',
  'email',
  'created_at',
  'region',
  'ai_language',
  'ai_enabled',
] as const;

export function convertUserRow(row: Pick<UserRow, (typeof USER_COLUMNS)[number]>): User {
  return {
    id: row.id,
    email: row.email,
    createdAt: row.created_at.toISOString(),
    region: row.region,
    aiLanguage: row.ai_language,
    aiEnabled: row.ai_enabled,
  };
}

/** For an `email` whose ownership the caller has verified. */
export async function findOrCreateUser(
  { db, clock }: ServerContext,
  email: string,
  { region, language }: DeviceLocale = {},
): Promise<User> {
  const row = await db
    .insertInto('users')
    .values({
      email,
      email_verified: true,
      region: region ?? UNKNOWN_REGION,
      ai_language: language,
      created_at: clock.now(),
    })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .where(sql<boolean>`email_verified`)
        .doUpdateSet({ email, region }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return convertUserRow(row);
}

export async function updateUser(
  { db }: ServerContext,
  userId: string,
  changes: Partial<Pick<User, 'region' | 'aiLanguage' | 'aiEnabled'>>,
): Promise<User> {
  const row = await db
    .updateTable('users')
    // `id` keeps the SET list non-empty when `changes` is empty.
    .set({
      id: userId,
      region: changes.region,
      ai_language: changes.aiLanguage,
      ai_enabled: changes.aiEnabled,
    })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return convertUserRow(row);
}
