import axios, { isAxiosError, isCancel } from 'axios';
import { sanitizeFileName } from '../../utils/files';
import { getAttachmentCacheKey, type AttachmentRequest } from './attachmentRequest';
import { UnreachableError } from '../api/backend';
import { readBlob, writeBlob } from '../device/fileStore.web';
import { createResponseError, runServerCall } from '../api/serverCall';
import { runWithStallTimeout, type Transfer } from '../api/stallTimeout';

/** A blob URL has the app's origin, so only types that cannot run a script open in a tab. */
const VIEWABLE_CONTENT_TYPES = [
  'application/pdf',
  'image/gif',
  'image/jpeg',
  'image/png',
  'image/webp',
];
const BLOB_URL_LIFETIME_MS = 5 * 60_000;

async function fetchBlob(request: AttachmentRequest, transfer: Transfer): Promise<Blob> {
  const { backend, messageId, attachment } = request;
  const { url, headers } = backend.getAttachmentTarget(messageId, attachment.id);
  try {
    const response = await axios.get<Blob>(url, {
      headers,
      signal: transfer.signal,
      responseType: 'blob',
      onDownloadProgress({ loaded }) {
        transfer.reportProgress();
        request.onProgress(loaded);
      },
    });
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError<Blob>(error)) throw error;
    if (!error.response) throw new UnreachableError(error.message);
    const body: unknown = await new Response(error.response.data).json().catch(() => null);
    throw createResponseError(error.response.status, body);
  }
}

async function downloadToCache(request: AttachmentRequest): Promise<Blob> {
  const key = getAttachmentCacheKey(request);
  const cachedBlob = await readBlob('cache', key);
  if (cachedBlob) return cachedBlob;
  const blob = await runServerCall(() =>
    runWithStallTimeout((transfer) => fetchBlob(request, transfer), request.signal),
  );
  // A full storage only means that the next use downloads the file again.
  writeBlob('cache', key, blob).catch(() => undefined);
  return blob;
}

function createBlobUrl(blob: Blob, type: string): string {
  const url = URL.createObjectURL(new Blob([blob], { type }));
  setTimeout(() => URL.revokeObjectURL(url), BLOB_URL_LIFETIME_MS);
  return url;
}

export function saveBlob(blob: Blob, name: string): void {
  const anchor = document.createElement('a');
  anchor.href = createBlobUrl(blob, 'application/octet-stream');
  anchor.download = sanitizeFileName(name);
  anchor.click();
}

/** Shows the attachment in a new tab. Saves it if its type is not viewable or the tab is blocked. */
export async function openAttachment(request: AttachmentRequest): Promise<void> {
  const blob = await downloadToCache(request);
  const isViewable = VIEWABLE_CONTENT_TYPES.includes(blob.type);
  const tab = isViewable ? window.open(createBlobUrl(blob, blob.type)) : null;
  if (tab) tab.opener = null;
  else saveBlob(blob, request.attachment.name);
}

export async function saveAttachment(request: AttachmentRequest): Promise<void> {
  saveBlob(await downloadToCache(request), request.attachment.name);
}
