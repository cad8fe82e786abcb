import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { createEntryDirectory } from '../device/fileStore';
import {
  createMissingFileError,
  getDraftFileKey,
  type UploadRequest,
  type UploadResponse,
} from './uploadRequest';

/** Resolved on each use, because iOS moves an app's directories when it updates the app. */
function getDraftFile(attachmentId: string): File {
  return new File(createEntryDirectory('documents', getDraftFileKey(attachmentId)), 'content');
}

/** Some Android document providers report no size, so this reads that of the picker's copy. */
export function getPickedFileSize(asset: DocumentPickerAsset): number {
  return new File(asset.uri).size;
}

/** Moves the picker's copy out of the cache directory, which the system may empty. */
export async function storePickedFile(
  attachmentId: string,
  asset: DocumentPickerAsset,
): Promise<void> {
  await new File(asset.uri).move(getDraftFile(attachmentId));
}

/** Streams the file from disk. Resolves for any status. */
export async function postDraftFile({
  attachmentId,
  url,
  headers,
  signal,
  onProgress,
}: UploadRequest): Promise<UploadResponse> {
  const file = getDraftFile(attachmentId);
  if (!file.exists) throw createMissingFileError(attachmentId);
  return file.upload(url, {
    headers,
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}
