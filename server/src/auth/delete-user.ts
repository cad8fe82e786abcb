import type { User } from '@letterdone/core';
import { listAccountRows } from '../accounts/account-queries';
import { removeAccount } from '../accounts/remove-account';
import type { ServerContext } from '../context';
import { deleteUserSessions } from './sessions';

/** Every other table with user data cascades from `users`. */
export async function deleteUser(context: ServerContext, user: User): Promise<void> {
  const { db, secrets } = context;
  await deleteUserSessions(context, user.id);
  for (const account of await listAccountRows(db, user.id)) {
    await removeAccount(context, user.id, account.id);
  }
  await db
    .deleteFrom('sign_in_codes')
    .where('email_hash', '=', secrets.computeHmac(user.email))
    .execute();
  await db.deleteFrom('rate_limits').where('key', 'like', `%:${user.id}`).execute();
  await db.deleteFrom('users').where('id', '=', user.id).execute();
}
