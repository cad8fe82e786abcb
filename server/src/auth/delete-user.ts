import type { User } from '@letterdone/core';
import type { ServerContext } from '../context';
import { notifySyncWorkers } from '../sync/sync-requests';

/** Every other table with user data cascades from `users`. */
export async function deleteUser(
  { db, secrets, accountProviders }: ServerContext,
  user: User,
): Promise<void> {
  const removedAccounts = await db.transaction().execute(async (transaction) => {
    const accounts = await transaction
      .deleteFrom('mail_accounts')
      .where('user_id', '=', user.id)
      .returning('id')
      .execute();
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
    await transaction
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', secrets.computeHmac(user.email))
      .execute();
    await transaction.deleteFrom('rate_limits').where('key', 'like', `%:${user.id}`).execute();
    for (const { id } of accounts) await notifySyncWorkers(transaction, id);
    return accounts;
  });
  await Promise.all(removedAccounts.map(({ id }) => accountProviders.releaseProvider(id)));
}
