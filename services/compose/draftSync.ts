import { draftRecords, type DraftRecord } from '../../store/drafts';
import { outboxItems } from '../../store/outbox';
import { listRecipients } from '../../utils/drafts';
import { isValidRecipient } from '../../utils/recipients';
import { isPermanentRefusal, type Backend } from '../api/backend';
import { createBackgroundLoop } from '../createBackgroundLoop';
import { removeStoredDraft } from './drafts';
import { processEach } from '../processEach';
import { queryClient } from '../api/queryClient';
import { MAIL_QUERY_KEY } from '../api/queryKeys';
import { submitDraftContent } from './submitDraftContent';

/** Synced drafts stay on the device only to open offline, so their number is bounded. */
const MAX_SYNCED_DRAFT_COUNT = 10;

/** The drafts that Compose has open. They go to the server when it closes. */
export const openDraftIds = new Set<string>();

function refreshMailLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: MAIL_QUERY_KEY });
}

function throwIfRetryable(error: unknown): void {
  if (!isPermanentRefusal(error) || error.code === 'needs_reauth') throw error;
}

async function pushDraft(backend: Backend, record: DraftRecord): Promise<void> {
  const params = { id: record.id };
  const response = await submitDraftContent(backend, record.draft, (body) =>
    backend.saveDraft({ params, body }),
  ).catch(throwIfRetryable);
  await refreshMailLists();

  const currentRecord = draftRecords.getRecord(record.id);
  if (!currentRecord) {
    // The draft was sent meanwhile, and that may have deleted its copy before this call saved one.
    if (isInOutbox(record)) await backend.deleteDraft({ params });
    return;
  }
  const isComplete = listRecipients(record.draft).every(isValidRecipient);
  const pushedStatus = response && isComplete ? 'synced' : 'refused';
  await draftRecords.saveRecords([
    {
      ...currentRecord,
      draft: { ...currentRecord.draft, ...response },
      status: currentRecord.savedAt === record.savedAt ? pushedStatus : currentRecord.status,
    },
  ]);
}

async function deleteDraft(backend: Backend, { id, draft }: DraftRecord): Promise<void> {
  await backend.deleteDraft({ params: { id } }).catch(throwIfRetryable);
  await refreshMailLists();
  removeStoredDraft(draft);
}

function isInOutbox({ id }: DraftRecord): boolean {
  return outboxItems.listRecords().some(({ draft }) => draft.id === id);
}

async function syncDraft(backend: Backend, draftId: string): Promise<void> {
  const record = draftRecords.getRecord(draftId);
  if (!record || openDraftIds.has(draftId) || isInOutbox(record)) return;
  if (record.status === 'changed') await pushDraft(backend, record);
  if (record.status === 'discarded') await deleteDraft(backend, record);
}

function evictSyncedDrafts(): void {
  const evictedRecords = draftRecords
    .listRecords()
    .filter(({ id, status }) => status === 'synced' && !openDraftIds.has(id))
    .sort((left, right) => right.savedAt - left.savedAt)
    .slice(MAX_SYNCED_DRAFT_COUNT);
  for (const { draft } of evictedRecords) removeStoredDraft(draft);
}

/** Carries closed and discarded drafts over to the accounts' Drafts folders. */
export const draftSyncLoop = createBackgroundLoop(async ({ backend, signal }) => {
  evictSyncedDrafts();
  await processEach(draftRecords.listRecords(), signal, ({ id }) => syncDraft(backend, id));
});
