import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { MessageActionRow, MessageRow } from '../../db/tables/mail-index';
import { applyOperation, listPendingActions, type MailboxState } from './action-queue';
import { deleteFolderEntries, executeWithFolderEntries } from './folder-entries';
import { toRelation } from './sql-values';

const STATE_COLUMNS = [
  'id',
  'provider_id',
  'provider_folder_ids',
  'provider_unread',
  'presence',
  'fingerprint',
  'received_at',
] as const;

export const PROVIDER_COLUMN_TYPES = {
  id: 'uuid',
  provider_id: 'text',
  provider_folder_ids: 'uuid[]',
  provider_unread: 'boolean',
  presence: 'text',
} as const;

const PROVIDER_ASSIGNMENTS = sql`
  provider_id = saved.provider_id,
  provider_folder_ids = saved.provider_folder_ids,
  provider_unread = saved.provider_unread,
  presence = saved.presence,
  presence_changed_at = case saved.presence
    when 'present' then null
    when messages.presence then messages.presence_changed_at
    else now()
  end
`;

/** Which message a row is, and where the provider has it. */
export type MessageState = Pick<MessageRow, (typeof STATE_COLUMNS)[number]>;

export function selectMessageStates(db: Database, accountId: string) {
  return db.selectFrom('messages').select(STATE_COLUMNS).where('account_id', '=', accountId);
}

/**
 * Probes the index of `column` once for each value. `offset 0` keeps the planner from scanning
 * the whole account instead, which it does while its statistics lag behind a first sync.
 */
export async function findMessageStates(
  db: Database,
  accountId: string,
  column: 'id' | 'provider_id' | 'fingerprint',
  values: string[],
): Promise<MessageState[]> {
  if (values.length === 0) return [];
  const indexCondition = {
    id: sql`id = value::uuid`,
    provider_id: sql`account_id = ${accountId} and provider_id = value`,
    fingerprint: sql`fingerprint = value`,
  }[column];
  const { rows } = await sql<MessageState>`
    select ${sql.join(STATE_COLUMNS.map((name) => sql.ref(name)))}
    from unnest(${[...new Set(values)]}::text[]) as value
    cross join lateral (select * from messages where ${indexCondition} offset 0) as message
    where account_id = ${accountId}
  `.execute(db);
  return rows;
}

/** Those of `providerIds` that no present message has. */
export async function findUnknownProviderIds(
  db: Database,
  accountId: string,
  providerIds: string[],
): Promise<string[]> {
  const states = await findMessageStates(db, accountId, 'provider_id', providerIds);
  const presentStates = states.filter((state) => state.presence === 'present');
  const knownIds = new Set(presentStates.map((state) => state.provider_id));
  return providerIds.filter((providerId) => !knownIds.has(providerId));
}

export function getProviderState(state: MessageState): MailboxState {
  return { folderIds: state.provider_folder_ids, unread: state.provider_unread };
}

function computeVisibleStates(
  states: MessageState[],
  pendingActions: MessageActionRow[],
): Map<string, MailboxState> {
  const visibleStates = new Map(states.map((state) => [state.id, getProviderState(state)]));
  for (const action of pendingActions) {
    for (const messageId of action.message_ids) {
      const visibleState = visibleStates.get(messageId);
      if (visibleState)
        visibleStates.set(messageId, applyOperation(visibleState, action.operation));
    }
  }
  return visibleStates;
}

/**
 * Stores the provider's state, and shows it with the pending actions applied. Queueing an action,
 * rolling one back and syncing all end here, so none of them can undo another.
 */
export async function saveMessageStates(
  transaction: DatabaseTransaction,
  accountId: string,
  states: MessageState[],
): Promise<void> {
  if (states.length === 0) return;
  const pendingActions = await listPendingActions(transaction, accountId);
  const visibleStates = computeVisibleStates(states, pendingActions);
  const rows = states.map((state) => {
    const visibleState = visibleStates.get(state.id);
    return { ...state, folder_ids: visibleState?.folderIds, unread: visibleState?.unread };
  });
  const update = sql`
    update messages set ${PROVIDER_ASSIGNMENTS}, folder_ids = saved.folder_ids, unread = saved.unread
    from ${toRelation(rows, { ...PROVIDER_COLUMN_TYPES, folder_ids: 'uuid[]', unread: 'boolean' })} as saved
    where messages.id = saved.id
    returning messages.*
  `;
  await deleteFolderEntries(transaction, [...visibleStates.keys()]);
  await executeWithFolderEntries(transaction, accountId, update);
}

/** For the result of an action, whose effect the lists already show. */
export async function saveProviderStates(
  transaction: DatabaseTransaction,
  states: MessageState[],
): Promise<void> {
  await sql`
    update messages set ${PROVIDER_ASSIGNMENTS}
    from ${toRelation(states, PROVIDER_COLUMN_TYPES)} as saved
    where messages.id = saved.id
  `.execute(transaction);
}

/** For rows whose provider id now belongs to another message, as in a recreated folder. */
export function releaseProviderIds(
  transaction: DatabaseTransaction,
  accountId: string,
  states: MessageState[],
): Promise<void> {
  const releasedStates = states.map((state): MessageState => ({
    ...state,
    provider_id: null,
    presence: state.presence === 'present' ? 'missing' : state.presence,
  }));
  return saveMessageStates(transaction, accountId, releasedStates);
}
