import { ApiError, type AccountFeature, type MessageAction, type User } from '@letterdone/core';
import { getAccountRow } from '../accounts/account-queries';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../db/database';
import { AS_PREPARED } from '../db/prepared-statements';
import type { ActionOperation, MessageActionRow } from '../db/tables/mail-index';
import { requireAccountFeature } from '../flags/flags';
import { findMessageStates, saveMessageStates } from '../sync/store/message-states';
import { toAnyOf } from '../sync/store/sql-values';
import { createWorkNotification } from '../sync/sync-requests';
import { getUserFolder, isFolderRole } from './folders';
import { planOperation } from './plan-operation';

const FEATURE_BY_ACTION: Partial<Record<MessageAction['action'], AccountFeature>> = {
  snooze: 'snooze',
  label: 'labels',
  unlabel: 'labels',
};

type NewAction = Pick<
  MessageActionRow,
  'id' | 'account_id' | 'action' | 'operation' | 'message_ids'
>;

/** Queues `action` and shows its effect in the index. The caller holds the account's lock. */
export async function queueAction(
  transaction: DatabaseTransaction,
  action: NewAction,
): Promise<void> {
  const accountId = action.account_id;
  await transaction
    .insertInto('message_actions')
    .values(action)
    .returning(createWorkNotification(accountId).as('notification'))
    .execute();
  const states = await findMessageStates(transaction, accountId, 'id', action.message_ids);
  await saveMessageStates(transaction, accountId, states);
}

async function isActionStored(db: Database, userId: string, actionId: string): Promise<boolean> {
  const action = await db
    .selectFrom('message_actions')
    .innerJoin('mail_accounts', 'mail_accounts.id', 'message_actions.account_id')
    .select('message_actions.id')
    .where('message_actions.id', '=', actionId)
    .where('mail_accounts.user_id', '=', userId)
    .modifyEnd(AS_PREPARED)
    .executeTakeFirst();
  return action !== undefined;
}

/** A move out of the inbox keeps the time, which has no effect there, in case it is rolled back. */
async function updateSnooze(
  transaction: DatabaseTransaction,
  messageIds: string[],
  request: MessageAction,
  operation: ActionOperation,
): Promise<void> {
  const update = transaction
    .updateTable('messages')
    .set({ snoozed_until: request.action === 'snooze' ? new Date(request.until) : null })
    .where('id', '=', toAnyOf(messageIds));
  if (request.action === 'snooze' || request.action === 'unsnooze') {
    await update.execute();
  } else if (request.action === 'move' && operation.type === 'move') {
    const targetRole = transaction
      .selectFrom('folders')
      .select('role')
      .where('folders.id', '=', operation.folderId);
    await update.where('snoozed_until', 'is not', null).where(targetRole, '=', 'inbox').execute();
  }
}

async function applyInAccount(
  transaction: DatabaseTransaction,
  accountId: string,
  messageIds: string[],
  request: MessageAction,
): Promise<void> {
  const operation = await planOperation(transaction, accountId, request);
  await updateSnooze(transaction, messageIds, request, operation);
  const { id, action } = request;
  await queueAction(transaction, {
    id,
    action,
    operation,
    account_id: accountId,
    message_ids: messageIds,
  });
}

/** Commits the index change with its queue entries. Messages that are gone by now are skipped. */
export function applyMessageAction(
  context: ServerContext,
  user: User,
  request: MessageAction,
): Promise<void> {
  const userId = user.id;
  const messageIds = [...new Set(request.messageIds)];
  return context.db.transaction().execute(async (transaction) => {
    // Takes the same locks as lockAccounts, in the same order.
    const rows = await transaction
      .selectFrom('messages')
      .innerJoin('mail_accounts', 'mail_accounts.id', 'messages.account_id')
      .select(['messages.id', 'account_id', 'presence'])
      .where('messages.id', '=', toAnyOf(messageIds))
      .where('messages.user_id', '=', userId)
      .orderBy('account_id')
      .forNoKeyUpdate('mail_accounts')
      .execute();
    const availableRows = rows.filter((row) => row.presence !== 'gone');
    const accountIds = [...new Set(availableRows.map((row) => row.account_id))];
    if (await isActionStored(transaction, userId, request.id)) return;

    if (rows.length < messageIds.length || accountIds.length === 0) {
      throw new ApiError('not_found', 'messageIds names a message that does not exist');
    }
    if ('folder' in request && !isFolderRole(request.folder)) {
      await getUserFolder(transaction, userId, request.folder);
    }
    for (const accountId of accountIds) {
      const feature = FEATURE_BY_ACTION[request.action];
      if (feature) {
        const { kind } = await getAccountRow(transaction, userId, accountId);
        requireAccountFeature(context, user, kind, feature);
      }
      const accountRows = availableRows.filter((row) => row.account_id === accountId);
      await applyInAccount(
        transaction,
        accountId,
        accountRows.map((row) => row.id),
        request,
      );
    }
  });
}
