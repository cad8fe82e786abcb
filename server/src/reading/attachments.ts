import { ApiError } from '@letterdone/core';
import { Readable } from 'node:stream';
import type { ServerContext } from '../context';
import type { MessageRow } from '../db/tables/mail-index';
import { readFromProvider } from '../messages/read-from-provider';
import { isSourceAttachmentId, normalizeAttachmentMetadata } from '../mime/attachment-metadata';
import type { AttachmentContent } from '../providers/mail-provider';
import { fetchMessageSource } from './message-content';

type AttachmentConsumer = (attachment: AttachmentContent) => Promise<void>;

/** Returns false where the message has no such attachment. */
async function streamFromSource(
  context: ServerContext,
  row: MessageRow,
  attachmentId: string,
  consume: AttachmentConsumer,
): Promise<boolean> {
  const { source } = await fetchMessageSource(context, row);
  const attachment = await context.mime.extractAttachment(source, attachmentId);
  if (!attachment) return false;
  await consume({
    ...attachment,
    content: Readable.from([attachment.content], { objectMode: false }),
  });
  return true;
}

/** `consume` runs inside the provider operation, which keeps the connection open until it ends. */
async function streamFromProvider(
  context: ServerContext,
  row: MessageRow,
  attachmentId: string,
  consume: AttachmentConsumer,
): Promise<boolean> {
  const streamed = await readFromProvider(context, row, async (provider, providerId) => {
    const attachment = await provider.openAttachment(providerId, attachmentId);
    if (attachment) await consume(normalizeAttachmentMetadata(attachment));
    return attachment;
  });
  return streamed !== null;
}

/** Passes the attachment to `consume`, which has to read or destroy its stream before it settles. */
export async function streamAttachment(
  context: ServerContext,
  row: MessageRow,
  attachmentId: string,
  consume: AttachmentConsumer,
): Promise<void> {
  const stream = isSourceAttachmentId(attachmentId) ? streamFromSource : streamFromProvider;
  const isFound = await stream(context, row, attachmentId, consume);
  if (!isFound) throw new ApiError('not_found', `attachmentId names no part of message ${row.id}`);
}
