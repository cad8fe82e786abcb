import { ApiError } from '@letterdone/core';
import type { TransferTarget } from '../api/backend';

export interface UploadRequest extends TransferTarget {
  attachmentId: string;
  signal: AbortSignal;
  onProgress: (sentByteCount: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export function getDraftFileKey(attachmentId: string): string {
  return `draftFiles/${attachmentId}`;
}

/** The same error as the server's for a missing upload, so that both are reported alike. */
export function createMissingFileError(attachmentId: string): ApiError {
  return new ApiError('not_found', `The device has no file for attachment ${attachmentId}`, {
    field: 'attachmentIds',
  });
}
