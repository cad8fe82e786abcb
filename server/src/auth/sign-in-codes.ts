import { SIGN_IN_CODE_LENGTH } from '@letterdone/core';
import { randomInt, timingSafeEqual } from 'node:crypto';
import type { ServerContext } from '../context';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashCode({ secrets }: ServerContext, email: string, code: string): Buffer {
  return secrets.computeHmac(`${email} ${code}`);
}

/**
 * Returns a new code for `email`, which voids the previous one. It is stored only after
 * `deliverCode` resolves, so a failed delivery gives nobody further guesses.
 */
export async function createSignInCode(
  context: ServerContext,
  email: string,
  deliverCode?: (code: string) => Promise<void>,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await deliverCode?.(code);
  const row = {
    email_hash: context.secrets.computeHmac(email),
    code_hash: hashCode(context, email, code),
    attempt_count: 0,
    expires_at: new Date(context.clock.now().getTime() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await context.db
    .insertInto('sign_in_codes')
    .values(row)
    .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(row))
    .execute();
  return code;
}

/** True for exactly one call with the right code, however many run in parallel. */
export async function redeemSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  const { db, clock, secrets } = context;
  const emailHash = secrets.computeHmac(email);
  // The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
  const stored = await db
    .updateTable('sign_in_codes')
    .set((eb) => ({ attempt_count: eb('attempt_count', '+', 1) }))
    .where('email_hash', '=', emailHash)
    .where('attempt_count', '<', MAX_ATTEMPT_COUNT)
    .where('expires_at', '>', clock.now())
    .returning('code_hash')
    .executeTakeFirst();
  if (!stored || !timingSafeEqual(stored.code_hash, hashCode(context, email, code))) return false;

  const { numDeletedRows } = await db
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', emailHash)
    .where('code_hash', '=', stored.code_hash)
    .executeTakeFirst();
  return numDeletedRows === 1n;
}
