import { ApiError, type ConsentGrant, type ConsentRequest } from '@letterdone/core';
import { createHash, randomBytes } from 'node:crypto';
import type { ServerContext } from '../context';
import type { ConsentStateRow } from '../db/tables/users';

const STATE_LIFETIME_MS = 15 * 60_000;

/** `userId` is null for a sign-in, and the signed-in user for a mailbox consent. */
export function createConsentState(
  { db, clock }: ServerContext,
  request: ConsentRequest,
  userId: string | null,
): Promise<ConsentStateRow> {
  return db
    .insertInto('consent_states')
    .values({
      state: randomBytes(32).toString('base64url'),
      nonce: randomBytes(32).toString('base64url'),
      provider: request.provider,
      user_id: userId,
      code_challenge: request.codeChallenge,
      return_url: request.returnUrl,
      expires_at: new Date(clock.now().getTime() + STATE_LIFETIME_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function findReturnUrl(
  { db }: ServerContext,
  state: string,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('consent_states')
    .select('return_url')
    .where('state', '=', state)
    .executeTakeFirst();
  return row?.return_url;
}

/** Single use. Checks the PKCE verifier here, since Google does not promise to for web clients. */
export function consumeConsentState(
  { db, clock }: ServerContext,
  grant: ConsentGrant,
  userId: string | null,
): Promise<ConsentStateRow> {
  return db
    .deleteFrom('consent_states')
    .where('state', '=', grant.state)
    .where('user_id', 'is not distinct from', userId)
    .where(
      'code_challenge',
      '=',
      createHash('sha256').update(grant.codeVerifier).digest('base64url'),
    )
    .where('expires_at', '>', clock.now())
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'invalid_oauth_state',
          'state is unknown, expired or used, or codeVerifier does not match it',
        ),
    );
}

export async function deleteExpiredConsentStates({ db, clock }: ServerContext): Promise<void> {
  await db.deleteFrom('consent_states').where('expires_at', '<=', clock.now()).execute();
}
