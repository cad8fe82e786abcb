import { ApiError, attachmentSchema } from '@letterdone/core';
import { draftRecords } from '../../store/drafts';
import { outboxItems } from '../../store/outbox';
import { finishedUploads, useUploadProgressStore } from '../../store/uploads';
import { registerUserStore } from '../../store/userStores';
import type { DraftAttachment } from '../../utils/drafts';
import { UnreachableError, type Backend } from '../api/backend';
import { postDraftFile } from './draftFiles';
import { removeFileEntry } from '../device/fileStore';
import { createResponseError, runServerCall } from '../api/serverCall';
import { runWithStallTimeout, type Transfer } from '../api/stallTimeout';
import { getDraftFileKey, type UploadResponse } from './uploadRequest';

/** By attachment id. Compose, draft sync and the Outbox share one upload of a file. */
const runningUploads = new Map<
  string,
  { uploadId: Promise<string>; controller: AbortController }
>();

registerUserStore({ reset: () => runningUploads.forEach(({ controller }) => controller.abort()) });

function readUploadId({ status, body }: UploadResponse): string {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch {
    throw createResponseError(status, body);
  }
  const upload = attachmentSchema.safeParse(json).data;
  if (!upload) throw createResponseError(status, json);
  return upload.id;
}

async function postFile(
  backend: Backend,
  { id, name, contentType }: DraftAttachment,
  transfer: Transfer,
) {
  const response = await postDraftFile({
    ...backend.getUploadTarget(name, contentType),
    attachmentId: id,
    signal: transfer.signal,
    onProgress(sentByteCount) {
      transfer.reportProgress();
      useUploadProgressStore.setState({ [id]: sentByteCount });
    },
  }).catch((error: unknown) => {
    if (error instanceof ApiError || transfer.signal.aborted) throw error;
    throw new UnreachableError('The upload got no response', { cause: error });
  });
  return readUploadId(response);
}

async function runUpload(backend: Backend, attachment: DraftAttachment, signal: AbortSignal) {
  const { id } = attachment;
  try {
    const uploadId = await runServerCall(() =>
      runWithStallTimeout((transfer) => postFile(backend, attachment, transfer), signal),
    );
    await finishedUploads.saveRecords([{ id, uploadId }]);
    return uploadId;
  } catch (error) {
    // Converted outside runServerCall, which would take it for a lost connection.
    throw signal.aborted ? new UnreachableError('The upload was aborted') : error;
  } finally {
    runningUploads.delete(id);
    useUploadProgressStore.setState({ [id]: undefined });
  }
}

/** Resolves to the server's id of the file, and uploads it first where necessary. */
function uploadAttachment(backend: Backend, attachment: DraftAttachment): Promise<string> {
  const { id, origin } = attachment;
  if (origin === 'upload') return Promise.resolve(id);
  const knownUpload = finishedUploads.getRecord(id) ?? runningUploads.get(id);
  if (knownUpload) return Promise.resolve(knownUpload.uploadId);

  const controller = new AbortController();
  const uploadId = runUpload(backend, attachment, controller.signal);
  runningUploads.set(id, { uploadId, controller });
  return uploadId;
}

/** One at a time: parallel uploads on a slow connection could each run into the stall timeout. */
export async function uploadAttachments(
  backend: Backend,
  attachments: DraftAttachment[],
): Promise<string[]> {
  const uploadIds: string[] = [];
  for (const attachment of attachments) {
    if (attachment.origin !== 'forward')
      uploadIds.push(await uploadAttachment(backend, attachment));
  }
  return uploadIds;
}

/** Deletes the files of those `attachments` that no stored draft or Outbox item has any more. */
export function releaseAttachments(attachments: DraftAttachment[]): void {
  const usedIds = new Set(
    [...draftRecords.listRecords(), ...outboxItems.listRecords()]
      .flatMap(({ draft }) => draft.attachments)
      .map(({ id }) => id),
  );
  for (const { id, origin } of attachments) {
    if (origin !== 'device' || usedIds.has(id)) continue;
    runningUploads.get(id)?.controller.abort();
    void finishedUploads.removeRecords([id]);
    void removeFileEntry('documents', getDraftFileKey(id));
  }
}
