import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../db/database';
import { lockAccounts } from '../sync/account-state';
import { queueAction } from './apply-action';
import { hasFolderRole } from './message-headers';

/** A message that another client has taken out of the inbox meanwhile only loses its snooze. */
async function returnInAccount(
  transaction: DatabaseTransaction,
  accountId: string,
  now: Date,
): Promise<void> {
  await lockAccounts(transaction, [accountId]);
  const isInInbox = hasFolderRole('messages', ['inbox']);
  const rows = await transaction
    .updateTable('messages')
    .set({
      snoozed_until: null,
      sorted_at: sql`case when ${isInInbox} then ${now} else sorted_at end`,
    })
    .where('account_id', '=', accountId)
    .where('snoozed_until', '<=', now)
    .returning(['id', isInInbox.as('is_in_inbox')])
    .execute();
  const messageIds = rows.filter((row) => row.is_in_inbox).map((row) => row.id);
  if (messageIds.length === 0) return;
  await queueAction(transaction, {
    id: randomUUID(),
    account_id: accountId,
    action: 'unread',
    operation: { type: 'setUnread', unread: true },
    message_ids: messageIds,
  });
}

/** Brings the messages whose snooze has ended back to the top of the inbox, unread. */
export async function returnSnoozedMessages(db: Database, now: Date): Promise<void> {
  const accounts = await db
    .selectFrom('messages')
    .select('account_id')
    .distinct()
    .where('snoozed_until', '<=', now)
    .execute();
  for (const { account_id: accountId } of accounts) {
    await db.transaction().execute((transaction) => returnInAccount(transaction, accountId, now));
  }
}
