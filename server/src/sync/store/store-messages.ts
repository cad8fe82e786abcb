import { sql } from 'kysely';
import type { DatabaseTransaction } from '../../db/database';
import { storeContacts } from './contacts';
import { executeWithFolderEntries } from './folder-entries';
import { findMovedMessage } from './message-identity';
import { PREVIEW_COLUMN_TYPES, type FoundMessage } from './message-rows';
import {
  findMessageStates,
  PROVIDER_COLUMN_TYPES,
  releaseProviderIds,
  saveMessageStates,
  type MessageState,
} from './message-states';
import { insertSearchEntries } from './search-entries';
import { toRelation } from './sql-values';
import { storeThreads } from './threads';

const INSERTED_COLUMN_TYPES = {
  ...PROVIDER_COLUMN_TYPES,
  ...PREVIEW_COLUMN_TYPES,
  fingerprint: 'text',
  thread_id: 'uuid',
  internet_message_id: 'text',
  from_address: 'text',
  from_name: 'text',
  to_addresses: 'text[]',
  subject: 'text',
  sent_at: 'timestamptz',
  received_at: 'timestamptz',
} as const;
const INSERTED_COLUMNS = sql.raw(Object.keys(INSERTED_COLUMN_TYPES).join());

interface Matches {
  /** What was found, under the ids of the rows that it matches. */
  matchedRows: FoundMessage['row'][];
  unmatched: FoundMessage[];
}

function partitionMatches(
  messages: FoundMessage[],
  findMatch: (row: FoundMessage['row']) => MessageState | undefined,
): Matches {
  const matches: Matches = { matchedRows: [], unmatched: [] };
  for (const message of messages) {
    const state = findMatch(message.row);
    if (state) matches.matchedRows.push({ ...message.row, id: state.id });
    else matches.unmatched.push(message);
  }
  return matches;
}

async function matchByProviderId(
  transaction: DatabaseTransaction,
  accountId: string,
  messages: FoundMessage[],
): Promise<Matches> {
  const providerIds = messages.map(({ source }) => source.providerId);
  const states = await findMessageStates(transaction, accountId, 'provider_id', providerIds);
  const unmatchedStates = new Map(states.map((state) => [state.provider_id, state]));
  const matches = partitionMatches(messages, (row) => {
    const state = unmatchedStates.get(row.provider_id);
    if (state?.fingerprint !== row.fingerprint) return undefined;
    unmatchedStates.delete(row.provider_id);
    return state;
  });
  await releaseProviderIds(transaction, accountId, [...unmatchedStates.values()]);
  return matches;
}

function matchByFingerprint(messages: FoundMessage[], states: MessageState[]): Matches {
  const candidatesByFingerprint = new Map<string, Set<MessageState>>();
  for (const state of states) {
    const candidates = candidatesByFingerprint.get(state.fingerprint) ?? new Set();
    candidatesByFingerprint.set(state.fingerprint, candidates.add(state));
  }
  return partitionMatches(messages, (row) => {
    const candidates = candidatesByFingerprint.get(row.fingerprint);
    const state = findMovedMessage(row, candidates ?? []);
    if (state) candidates?.delete(state);
    return state;
  });
}

/** An empty snippet is fetched again: the message may have moved during the last attempt. */
async function refreshMatchedRows(
  transaction: DatabaseTransaction,
  rows: FoundMessage['row'][],
): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    update messages set
      snippet = coalesce(found.snippet, nullif(messages.snippet, '')),
      has_attachments = case
        when found.snippet is null then messages.has_attachments else found.has_attachments
      end,
      kind = case when found.snippet is null then messages.kind else found.kind end,
      is_stale = false
    from ${toRelation(rows, PREVIEW_COLUMN_TYPES)} as found
    where messages.id = found.id
      and (found.snippet is not null or messages.snippet = '' or messages.is_stale)
  `.execute(transaction);
}

async function insertMessages(
  transaction: DatabaseTransaction,
  accountId: string,
  messages: FoundMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const threadIds = await storeThreads(transaction, accountId, messages);
  const rows = messages.map(({ row }, index) => ({ ...row, thread_id: threadIds[index] }));
  const insertion = sql`
    insert into messages (${INSERTED_COLUMNS}, folder_ids, unread, sorted_at, account_id, user_id)
    select ${INSERTED_COLUMNS}, provider_folder_ids, provider_unread, received_at, ${accountId},
      (select user_id from mail_accounts where id = ${accountId})
    from ${toRelation(rows, INSERTED_COLUMN_TYPES)} as found
    returning *
  `;
  await executeWithFolderEntries(transaction, accountId, insertion);
  await insertSearchEntries(transaction, accountId, messages);
  await storeContacts(transaction, accountId, messages);
}

/** Duplicates that the first sync finds are old, and not the first half of a move. */
async function markCopies(transaction: DatabaseTransaction, copies: FoundMessage[]): Promise<void> {
  if (copies.length === 0) return;
  await sql`
    update messages set copied_at = now()
    from mail_accounts
    where messages.id = any(${copies.map(({ row }) => row.id)})
      and mail_accounts.id = messages.account_id and first_sync_done
  `.execute(transaction);
}

/** Adds `messages` to the index. One that is known, here or from an earlier location, keeps its id. */
export async function storeMessages(
  transaction: DatabaseTransaction,
  accountId: string,
  messages: FoundMessage[],
): Promise<void> {
  const known = await matchByProviderId(transaction, accountId, messages);
  const fingerprints = known.unmatched.map(({ row }) => row.fingerprint);
  const candidates = await findMessageStates(transaction, accountId, 'fingerprint', fingerprints);
  const moved = matchByFingerprint(known.unmatched, candidates);

  const matchedRows = [...known.matchedRows, ...moved.matchedRows];
  await refreshMatchedRows(transaction, matchedRows);
  await saveMessageStates(transaction, accountId, matchedRows);
  await insertMessages(transaction, accountId, moved.unmatched);

  const indexedFingerprints = new Set(candidates.map((state) => state.fingerprint));
  const copies = moved.unmatched.filter(({ row }) => indexedFingerprints.has(row.fingerprint));
  await markCopies(transaction, copies);
}
