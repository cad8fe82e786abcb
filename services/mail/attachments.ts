import { ApiError, type ErrorCode } from '@letterdone/core';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { i18n } from '../../locales';
import { sanitizeFileName } from '../../utils/files';
import { showToast } from '../../utils/toast';
import { getAttachmentCacheKey, type AttachmentRequest } from './attachmentRequest';
import { UnreachableError } from '../api/backend';
import { createEntryDirectory } from '../device/fileStore';
import { runServerCall } from '../api/serverCall';
import { runWithStallTimeout } from '../api/stallTimeout';

/** No sanitized name starts with a dot, so this cannot be an attachment's name. */
const PARTIAL_FILE_NAME = '.partial';

const ERROR_CODES_BY_STATUS: Record<string, ErrorCode> = {
  401: 'unauthorized',
  404: 'not_found',
  409: 'needs_reauth',
  429: 'rate_limited',
  502: 'provider_unavailable',
};

/** expo-file-system discards an error response's body, and gives its status only in the message. */
function createDownloadError(error: unknown): ApiError | UnreachableError {
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  if (!status) return new UnreachableError('The attachment download ended without a response');
  const code = ERROR_CODES_BY_STATUS[status] ?? 'internal_error';
  return new ApiError(code, `The attachment download returned status ${status}`);
}

async function downloadToCache(request: AttachmentRequest): Promise<File> {
  const { backend, messageId, attachment } = request;
  const directory = createEntryDirectory('cache', getAttachmentCacheKey(request));
  const file = new File(directory, sanitizeFileName(attachment.name));
  if (file.exists) return file;

  // Android leaves a partly written file behind, so only a complete one gets the final name.
  const partialFile = new File(directory, PARTIAL_FILE_NAME);
  const { url, headers } = backend.getAttachmentTarget(messageId, attachment.id);
  await runServerCall(() =>
    runWithStallTimeout(
      ({ signal, reportProgress }) =>
        File.downloadFileAsync(url, partialFile, {
          headers,
          signal,
          idempotent: true,
          onProgress({ bytesWritten }) {
            reportProgress();
            request.onProgress(bytesWritten);
          },
        }).catch((error: unknown) => {
          throw signal.aborted ? error : createDownloadError(error);
        }),
      request.signal,
    ),
  );
  await partialFile.move(file);
  return file;
}

/** Downloads the attachment and offers it to the phone's other apps. */
export async function openAttachment(request: AttachmentRequest): Promise<void> {
  const file = await downloadToCache(request);
  await shareAsync(file.uri, { mimeType: request.attachment.contentType, dialogTitle: file.name });
}

/** Downloads the attachment and copies it into a directory that the user picks. */
export async function saveAttachment(request: AttachmentRequest): Promise<void> {
  const file = await downloadToCache(request);
  // The picker rejects when the user cancels it.
  const directory = await Directory.pickDirectoryAsync().catch(() => null);
  if (!directory) return;
  if (directory.list().some((entry) => entry.name === file.name)) {
    showToast({ tone: 'error', title: i18n.t('mail:attachment.nameTaken', { name: file.name }) });
    return;
  }
  await file.copy(directory);
  showToast({ title: i18n.t('mail:attachment.saved', { name: file.name }) });
}
