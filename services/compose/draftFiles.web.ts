import axios from 'axios';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { readBlob, writeBlob } from '../device/fileStore.web';
import {
  createMissingFileError,
  getDraftFileKey,
  type UploadRequest,
  type UploadResponse,
} from './uploadRequest';

export function getPickedFileSize(asset: DocumentPickerAsset): number {
  return asset.file?.size ?? 0;
}

/** Stores a copy of the bytes. A stored File only refers to the original, which may change. */
export async function storePickedFile(
  attachmentId: string,
  asset: DocumentPickerAsset,
): Promise<void> {
  URL.revokeObjectURL(asset.uri);
  if (!asset.file) throw createMissingFileError(attachmentId);
  const copy = new Blob([await asset.file.arrayBuffer()]);
  await writeBlob('documents', getDraftFileKey(attachmentId), copy);
}

/** Resolves for any status. */
export async function postDraftFile({
  attachmentId,
  url,
  headers,
  signal,
  onProgress,
}: UploadRequest): Promise<UploadResponse> {
  const blob = await readBlob('documents', getDraftFileKey(attachmentId));
  if (!blob) throw createMissingFileError(attachmentId);
  const { status, data } = await axios.post<string>(url, blob, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded }) => onProgress(loaded),
  });
  return { status, body: data };
}
