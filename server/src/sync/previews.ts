import { sql } from 'kysely';
import type { SyncProvider, MessagePreview } from '../providers/mail-provider';
import { getErrorKind } from './retry-policy';
import { incrementRevision } from './store/folder-entries';
import { PREVIEW_COLUMN_TYPES, toStoredSnippet } from './store/message-rows';
import { toRelation } from './store/sql-values';
import type { AccountSync } from './sync-context';

const BATCH_SIZE = 200;
const MAX_BATCH_COUNT = 5;

/** Bisects a failing batch, so that a message that the provider cannot read blocks no other. */
async function fetchReadablePreviews(
  provider: SyncProvider,
  providerIds: string[],
): Promise<Map<string, MessagePreview>> {
  try {
    return await provider.fetchPreviews(providerIds);
  } catch (error) {
    if (getErrorKind(error) === 'refused') return new Map();
    if (getErrorKind(error) !== 'unavailable') throw error;
  }
  // Throws where the whole account is out of reach.
  await provider.listFolders();
  if (providerIds.length === 1) return new Map();
  const middleIndex = Math.ceil(providerIds.length / 2);
  return new Map([
    ...(await fetchReadablePreviews(provider, providerIds.slice(0, middleIndex))),
    ...(await fetchReadablePreviews(provider, providerIds.slice(middleIndex))),
  ]);
}

/** Returns the number of messages. One without a result gets an empty snippet, and no retry. */
async function fillPreviewBatch(sync: AccountSync): Promise<number> {
  const rows = await sync.db
    .selectFrom('messages')
    .select(['id', 'provider_id', 'has_attachments', 'kind'])
    .where('account_id', '=', sync.account.id)
    .where('snippet', 'is', null)
    .where('presence', '=', 'present')
    .orderBy('received_at', 'desc')
    .limit(BATCH_SIZE)
    .$narrowType<{ provider_id: string }>()
    .execute();
  if (rows.length === 0) return 0;

  const providerIds = rows.map((row) => row.provider_id);
  const previews = await fetchReadablePreviews(sync.provider, providerIds);
  const fetchedRows = rows.map((row) => {
    const {
      snippet = '',
      hasAttachments = row.has_attachments,
      kind = row.kind,
    } = previews.get(row.provider_id) ?? {};
    return {
      id: row.id,
      kind,
      snippet: toStoredSnippet(snippet, kind),
      has_attachments: hasAttachments,
    };
  });
  await sync.runTransaction(async (transaction) => {
    await sql`
      with updated as (
        update messages
        set kind = fetched.kind, snippet = fetched.snippet, has_attachments = fetched.has_attachments
        from ${toRelation(fetchedRows, PREVIEW_COLUMN_TYPES)} as fetched
        where messages.id = fetched.id
        returning messages.id, messages.has_attachments
      )
      update folder_entries as entry set has_attachments = updated.has_attachments
      from updated
      where entry.message_id = updated.id and entry.has_attachments <> updated.has_attachments
    `.execute(transaction);
    await incrementRevision(transaction, sync.account.id);
  });
  return rows.length;
}

/** Fetches the snippets and attachment flags that listings left out. Returns whether more may remain. */
export async function fillPreviews(
  sync: AccountSync,
  shouldPause: () => boolean,
): Promise<boolean> {
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex++) {
    if ((await fillPreviewBatch(sync)) < BATCH_SIZE) return false;
    if (shouldPause()) break;
  }
  return true;
}
