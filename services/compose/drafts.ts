import { draftRecords, type DraftRecord } from '../../store/drafts';
import type { Draft } from '../../utils/drafts';
import { releaseAttachments } from './uploads';

/** Sync may have replaced the copy in the Drafts folder since `draft` was opened. */
export function refreshMessageId(draft: Draft): Draft {
  return {
    ...draft,
    messageId: draftRecords.getRecord(draft.id)?.draft.messageId ?? draft.messageId,
  };
}

function writeDraftRecord(draft: Draft, status: DraftRecord['status']): Promise<boolean> {
  const previousAttachments = draftRecords.getRecord(draft.id)?.draft.attachments ?? [];
  const isStored = draftRecords.saveRecords([
    { id: draft.id, draft: refreshMessageId(draft), status, savedAt: Date.now() },
  ]);
  releaseAttachments(previousAttachments);
  return isStored;
}

/** Saves `draft` on the device. Resolves to whether storage accepted it. */
export function storeDraft(draft: Draft): Promise<boolean> {
  return writeDraftRecord(draft, 'changed');
}

export function markDraftDiscarded(draft: Draft): void {
  void writeDraftRecord({ ...draft, attachments: [] }, 'discarded');
  releaseAttachments(draft.attachments);
}

/** Removes `draft` from the device only. */
export function removeStoredDraft(draft: Draft): void {
  void draftRecords.removeRecords([draft.id]);
  releaseAttachments(draft.attachments);
}
