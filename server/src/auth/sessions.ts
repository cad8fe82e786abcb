import type { User } from '@letterdone/core';
import { createHash, randomBytes } from 'node:crypto';
import type { ServerContext } from '../context';
import { AS_PREPARED } from '../db/prepared-statements';
import { convertUserRow, USER_COLUMNS } from './users';

const DAY_MS = 24 * 60 * 60_000;
const SESSION_IDLE_LIFETIME_MS = 90 * DAY_MS;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function computeExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_LIFETIME_MS);
}

/** Returns the token. The database keeps only its hash. */
export async function createSession({ db, clock }: ServerContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      expires_at: computeExpiry(clock.now()),
    })
    .execute();
  return token;
}

/** Also extends the session, at most once a day. */
export async function findSessionUser(
  { db, clock }: ServerContext,
  token: string,
): Promise<User | null> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(USER_COLUMNS.map((name) => `users.${name}` as const))
    .select('expires_at')
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now)
    .modifyEnd(AS_PREPARED)
    .executeTakeFirst();
  if (!row) return null;

  const expiresAt = computeExpiry(now);
  if (expiresAt.getTime() - row.expires_at.getTime() > DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ expires_at: expiresAt })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return convertUserRow(row);
}

export async function deleteSession({ db }: ServerContext, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();
}

export async function deleteUserSessions({ db }: ServerContext, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('user_id', '=', userId).execute();
}
