import type { User } from '@letterdone/core';
import { createHash, randomBytes } from 'node:crypto';
import type { ServerContext } from '../context';
import { convertUserRow } from './users';

const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the token. The database keeps only its hash. */
export async function createSession({ db, clock }: ServerContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(clock.now().getTime() + SESSION_LIFETIME_MS);
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, expires_at: expiresAt })
    .execute();
  return token;
}

export async function findSessionUser(
  { db, clock }: ServerContext,
  token: string,
): Promise<User | null> {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .selectAll('users')
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', clock.now())
    .executeTakeFirst();
  return row ? convertUserRow(row) : null;
}
