import type { ServerContext } from '../context';
import { notifySyncWorkers } from '../sync/sync-requests';
import { createAccountNotFoundError } from './account-queries';

/** The account's index and queued work cascade. To-dos hold no foreign key to it, and stay. */
export async function removeAccount(
  { db, accountProviders }: ServerContext,
  userId: string,
  accountId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom('mail_accounts')
      .where('user_id', '=', userId)
      .where('id', '=', accountId)
      .returning('id')
      .executeTakeFirstOrThrow(() => createAccountNotFoundError(accountId));
    await notifySyncWorkers(transaction, accountId);
  });
  await accountProviders.releaseProvider(accountId);
}
