import type { Attachment } from '@letterdone/core';
import { useEffect, useRef, useState } from 'react';
import type { AttachmentRequest } from '../services/mail/attachmentRequest';
import { openAttachment, saveAttachment } from '../services/mail/attachments';
import { showErrorToast } from '../services/api/errorText';
import { useServices } from './useServices';

/** Opens or saves one attachment. Unmounting cancels the download. */
export function useAttachmentTransfer(messageId: string, attachment: Attachment) {
  const { backend } = useServices();
  /** From 0 to 1, or null while idle. */
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function runTransfer(transfer: (request: AttachmentRequest) => Promise<void>) {
    if (controller.current) return;
    controller.current = new AbortController();
    const { signal } = controller.current;
    const onProgress = (byteCount: number) => setProgress(byteCount / Math.max(attachment.size, 1));
    setProgress(0);
    try {
      await transfer({ backend, messageId, attachment, signal, onProgress });
    } catch (error) {
      if (!signal.aborted) showErrorToast(error);
    }
    controller.current = null;
    setProgress(null);
  }

  return {
    progress,
    open: () => void runTransfer(openAttachment),
    save: () => void runTransfer(saveAttachment),
    cancel: () => controller.current?.abort(),
  };
}
