import type { Database } from '../db/database';
import type { MessageActionRow } from '../db/tables/mail-index';
import { executeAction } from './execute-action';
import { listPendingActions } from './store/action-queue';
import { incrementRevision } from './store/folder-entries';
import { findMessageStates, saveMessageStates } from './store/message-states';
import type { AccountSync } from './sync-context';

/** A long queue then lets new mail in. */
const TIME_SLICE_MS = 500;

async function finishAction(
  db: Database,
  action: MessageActionRow,
  state: 'done' | 'failed',
  finishedAt: Date,
): Promise<void> {
  await db
    .updateTable('message_actions')
    .set({ state, finished_at: finishedAt })
    .where('id', '=', action.id)
    .where('account_id', '=', action.account_id)
    .execute();
}

function rollBackAction(sync: AccountSync, action: MessageActionRow): Promise<void> {
  const { account_id: accountId, operation } = action;
  return sync.runTransaction(async (transaction) => {
    await finishAction(transaction, action, 'failed', sync.clock.now());
    const states = await findMessageStates(transaction, accountId, 'id', action.message_ids);
    await saveMessageStates(transaction, accountId, states);
    if ('folderId' in operation) {
      await transaction
        .deleteFrom('folders')
        .where('id', '=', operation.folderId)
        .where('provider_id', 'is', null)
        .execute();
    }
    await incrementRevision(transaction, accountId);
  });
}

/**
 * Runs the account's queue in order, and returns whether it reached the end. An action that waits
 * for sync to locate a message holds back only the later actions that share a message with it.
 */
export async function runPendingActions(
  sync: AccountSync,
  isPermanentFailure: (error: unknown, actionId: string) => Promise<boolean>,
): Promise<boolean> {
  /** Returns whether the action has left the queue. */
  async function runAction(action: MessageActionRow): Promise<boolean> {
    try {
      if (!(await executeAction(sync, action))) return false;
    } catch (error) {
      if (!(await isPermanentFailure(error, action.id))) throw error;
      sync.logger.warn({ err: error, actionId: action.id }, 'action rolled back');
      await rollBackAction(sync, action);
      return true;
    }
    // Needs no lock: the stored provider state already includes the action.
    await finishAction(sync.db, action, 'done', sync.clock.now());
    return true;
  }

  const actions = await listPendingActions(sync.db, sync.account.id);
  const deadline = performance.now() + TIME_SLICE_MS;
  const blockedMessageIds = new Set<string>();
  for (const action of actions) {
    if (performance.now() > deadline) return false;
    const isBlocked = action.message_ids.some((messageId) => blockedMessageIds.has(messageId));
    if (!isBlocked && (await runAction(action))) continue;
    for (const messageId of action.message_ids) blockedMessageIds.add(messageId);
  }
  return blockedMessageIds.size === 0;
}
