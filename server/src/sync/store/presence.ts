import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../db/database';
import { rebuildFolderEntries } from './folder-entries';
import { findMessageStates, saveMessageStates, selectMessageStates } from './message-states';

const IS_UNLOCATED = sql<boolean>`presence in ('unconfirmed', 'missing')`;

/** SQL condition on `messages`. A null `folderId` is the scope of the whole account. */
export function isInScope(folderId: string | null) {
  return folderId ? sql<boolean>`${folderId} = any(provider_folder_ids)` : sql<boolean>`true`;
}

export async function hasUnlocatedMessages(db: Database, accountId: string): Promise<boolean> {
  const rows = await selectMessageStates(db, accountId).where(IS_UNLOCATED).limit(1).execute();
  return rows.length > 0;
}

/**
 * Without MOVE, we or another client copy a message and then delete it. Where sync ran in
 * between, the original takes over the copy's location. Mail to oneself is no such pair.
 */
async function mergeRecentCopies(
  transaction: DatabaseTransaction,
  accountId: string,
  checkStartedAt: Date,
): Promise<void> {
  const { rows: pairs } = await sql<{ original_id: string; copy_id: string }>`
    select original.id as original_id, duplicate.id as copy_id
    from messages as original
    join messages as duplicate using (account_id, fingerprint, received_at)
    where account_id = ${accountId}
      and original.presence in ('unconfirmed', 'missing')
      and original.presence_changed_at <= ${checkStartedAt}
      and duplicate.presence = 'present'
      and duplicate.copied_at > original.presence_changed_at - interval '10 minutes'
      and (
        not duplicate.provider_folder_ids && original.provider_folder_ids
        -- After our own move without COPYUID, the original already names the target folder.
        or (original.presence = 'unconfirmed' and original.provider_id is null)
      )
      and not exists (
        select from folders
        where id = any(original.provider_folder_ids || duplicate.provider_folder_ids)
          and role in ('sent', 'drafts')
      )
      and not exists (
        select from message_actions as action
        where action.account_id = ${accountId} and state = 'pending'
          and duplicate.id = any(message_ids)
      )
  `.execute(transaction);

  const messageIds = pairs.flatMap((pair) => [pair.original_id, pair.copy_id]);
  const states = await findMessageStates(transaction, accountId, 'id', messageIds);
  const unpairedStates = new Map(states.map((state) => [state.id, state]));
  const merges = pairs.flatMap(({ original_id: originalId, copy_id: copyId }) => {
    const copy = unpairedStates.get(copyId);
    if (!copy || !unpairedStates.has(originalId)) return [];
    unpairedStates.delete(copyId);
    unpairedStates.delete(originalId);
    return { originalId, copy };
  });

  const copies = merges.map(({ copy }) => ({
    ...copy,
    provider_id: null,
    presence: 'gone' as const,
  }));
  const originals = merges.map(({ originalId, copy }) => ({ ...copy, id: originalId }));
  await saveMessageStates(transaction, accountId, copies);
  await saveMessageStates(transaction, accountId, originals);
}

/** Call it once every folder has been checked after `checkStartedAt`, by the database's clock. */
export async function markUnlocatedMessagesGone(
  transaction: DatabaseTransaction,
  accountId: string,
  checkStartedAt: Date,
): Promise<void> {
  await mergeRecentCopies(transaction, accountId, checkStartedAt);
  const rows = await transaction
    .updateTable('messages')
    .set({ presence: 'gone', presence_changed_at: sql`now()`, snoozed_until: null })
    .where('account_id', '=', accountId)
    .where(IS_UNLOCATED)
    .where('presence_changed_at', '<=', checkStartedAt)
    .returning('id')
    .execute();
  const messageIds = rows.map((row) => row.id);
  await rebuildFolderEntries(transaction, accountId, messageIds);
}
