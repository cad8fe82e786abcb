import type { Attachment } from '@letterdone/core';
import type { Backend } from '../api/backend';

export interface AttachmentRequest {
  backend: Backend;
  messageId: string;
  attachment: Attachment;
  signal: AbortSignal;
  onProgress: (receivedByteCount: number) => void;
}

export function getAttachmentCacheKey({ messageId, attachment }: AttachmentRequest): string {
  return `attachments/${messageId}/${attachment.id}`;
}
