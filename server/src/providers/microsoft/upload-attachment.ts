import type { Attachment } from 'mailparser';
import { ProviderError } from '../provider-error';
import { hasStatus } from '../vendor-errors';
import { getMessagePath, type GraphMailbox } from './graph-client';

/**
 * Graph takes a file "under 3 MB" in one request and refuses a session for it, without defining
 * the unit. From this size a session is tried first.
 */
const MIN_SESSION_BYTES = 2_900_000;
const TOO_SMALL_CODE = 'ErrorAttachmentSizeShouldNotBeLessThanMinimumSize';
const CHUNK_BYTES = 3 * 1024 * 1024;
const UPLOAD_ORIGINS = ['https://outlook.office.com', 'https://outlook.office365.com'];

function describeFile({ filename, contentType, cid, contentDisposition }: Attachment) {
  const isInline = cid !== undefined && contentDisposition !== 'attachment';
  return { name: filename ?? 'attachment', contentType, contentId: cid, isInline };
}

/** Null where the file is too small for a session. */
async function createUploadUrl(
  { client, apiOrigin }: GraphMailbox,
  draftId: string,
  file: Attachment,
): Promise<URL | null> {
  const size = file.content.length;
  if (size < MIN_SESSION_BYTES) return null;
  try {
    const { uploadUrl } = await client.requestJson<{ uploadUrl: string }>({
      method: 'POST',
      path: `${getMessagePath(draftId)}/attachments/createUploadSession`,
      json: { AttachmentItem: { attachmentType: 'file', size, ...describeFile(file) } },
    });
    const url = new URL(uploadUrl);
    if ([apiOrigin, ...UPLOAD_ORIGINS].includes(url.origin)) return url;
    throw new ProviderError('unavailable', `uploadUrl has the unexpected origin ${url.origin}`);
  } catch (error) {
    if (hasStatus(error, 400) && error.code === TOO_SMALL_CODE) return null;
    throw error;
  }
}

async function uploadChunks({ client }: GraphMailbox, url: URL, content: Buffer): Promise<void> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    const body = content.subarray(offset, offset + CHUNK_BYTES);
    const headers = {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${offset}-${offset + body.length - 1}/${content.length}`,
    };
    try {
      await client.requestPreauthorized(url, { method: 'PUT', headers, body });
    } catch (error) {
      // The URL has a token of its own, whose expiry says nothing about the account's.
      if (!hasStatus(error, 401, 404)) throw error;
      throw new ProviderError('unavailable', 'The upload session has expired', { cause: error });
    }
  }
}

export async function uploadAttachment(
  mailbox: GraphMailbox,
  draftId: string,
  file: Attachment,
): Promise<void> {
  const uploadUrl = await createUploadUrl(mailbox, draftId, file);
  if (uploadUrl) return uploadChunks(mailbox, uploadUrl, file.content);
  await mailbox.client.requestBuffer({
    method: 'POST',
    path: `${getMessagePath(draftId)}/attachments`,
    json: {
      '@odata.type': '#microsoft.graph.fileAttachment',
      ...describeFile(file),
      contentBytes: file.content.toString('base64'),
    },
  });
}
