import { ApiError, type OutgoingContent } from '@letterdone/core';
import { finishedUploads } from '../../store/uploads';
import { createOutgoingContent } from '../../utils/draftContent';
import type { Draft } from '../../utils/drafts';
import type { Backend } from '../api/backend';
import { uploadAttachments } from './uploads';

function isMissingReference(error: unknown, field: keyof OutgoingContent): boolean {
  return error instanceof ApiError && error.code === 'not_found' && error.details?.field === field;
}

/** Uploads the files of `draft`, then calls `submit`. Repairs references that the server has lost. */
export async function submitDraftContent<Result>(
  backend: Backend,
  draft: Draft,
  submit: (content: OutgoingContent) => Promise<Result>,
): Promise<Result> {
  let { inReplyTo } = draft;
  let hasRepeatedUploads = false;
  while (true) {
    const attachmentIds = await uploadAttachments(backend, draft.attachments);
    try {
      return await submit(createOutgoingContent({ ...draft, inReplyTo }, attachmentIds));
    } catch (error) {
      if (inReplyTo && isMissingReference(error, 'inReplyTo')) {
        // The account of the original has been removed.
        inReplyTo = null;
      } else if (!hasRepeatedUploads && isMissingReference(error, 'attachmentIds')) {
        hasRepeatedUploads = true;
        await finishedUploads.removeRecords(draft.attachments.map(({ id }) => id));
      } else {
        throw error;
      }
    }
  }
}
