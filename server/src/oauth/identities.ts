import type { DeviceLocale, User } from '@letterdone/core';
import { sql } from 'kysely';
import { convertUserRow, findOrCreateUser, UNKNOWN_REGION, updateUser } from '../auth/users';
import type { ServerContext } from '../context';
import type { ProviderIdentity } from './id-tokens';

/** No sign-in by mail reaches this user, so claiming someone's address gains nothing. */
async function createUnverifiedUser(
  { db, clock }: ServerContext,
  email: string,
  { region = UNKNOWN_REGION, language }: DeviceLocale,
): Promise<User> {
  return convertUserRow(
    await db
      .insertInto('users')
      .values({
        email,
        email_verified: false,
        region,
        ai_language: language,
        created_at: clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

async function resolveIdentity(
  context: ServerContext,
  identity: ProviderIdentity,
  locale: DeviceLocale,
): Promise<User> {
  const { issuer, subject, email } = identity;
  const known = await context.db
    .selectFrom('identities')
    .select('user_id')
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .executeTakeFirst();
  if (known) return updateUser(context, known.user_id, { region: locale.region });

  const user = identity.isEmailVerified
    ? await findOrCreateUser(context, email, locale)
    : await createUnverifiedUser(context, email, locale);
  await context.db.insertInto('identities').values({ issuer, subject, user_id: user.id }).execute();
  return user;
}

/** An identity is its issuer and subject. It joins an existing user only on a verified address. */
export function findOrCreateIdentityUser(
  context: ServerContext,
  identity: ProviderIdentity,
  locale: DeviceLocale,
): Promise<User> {
  return context.db.transaction().execute(async (transaction) => {
    // Parallel first sign-ins would otherwise create two users.
    await sql`select pg_advisory_xact_lock(hashtext(${identity.issuer}), hashtext(${identity.subject}))`.execute(
      transaction,
    );
    return resolveIdentity({ ...context, db: transaction }, identity, locale);
  });
}
