import { ApiError, type Attachment, type Message, type MessageBody } from '@letterdone/core';
import type { ServerContext } from '../context';
import type { MessageRow } from '../db/tables/mail-index';
import { getUserMessage } from '../messages/message-headers';
import { readFromProvider } from '../messages/read-from-provider';
import { normalizeAttachmentMetadata } from '../mime/attachment-metadata';
import type { BodyOptions } from '../mime/message-body';
import { readRawBody } from '../mime/raw-body';
import type { FetchedMessage } from '../providers/mail-provider';

export async function fetchMessageSource(
  context: ServerContext,
  row: MessageRow,
): Promise<FetchedMessage> {
  const fetched = await readFromProvider(context, row, (provider, providerId) =>
    provider.fetchMessage(providerId),
  );
  if (fetched) return fetched;
  throw new ApiError(
    'provider_unavailable',
    `The provider lists message ${row.id} but returns no content`,
  );
}

/** Tries ever simpler readings of `source`, so that every message opens. */
async function parseWithFallback(
  { mime, logger }: ServerContext,
  source: Buffer,
  options: BodyOptions,
): Promise<MessageBody> {
  try {
    return await mime.parseBody(source, options);
  } catch (error) {
    logger.warn({ err: error }, 'body parsing failed; falling back to text');
  }
  try {
    return await mime.parseSimplifiedBody(source);
  } catch (error) {
    logger.warn({ err: error }, 'text parsing failed; falling back to the raw source');
  }
  return readRawBody(source);
}

/**
 * Fetches a message of the user from its provider, without storing it or marking it read. Throws
 * `not_found` where it is gone or another user's, and `provider_unavailable` where it is out of reach.
 */
export async function loadMessage(
  context: ServerContext,
  userId: string,
  messageId: string,
  options: BodyOptions = { showRemoteImages: false },
): Promise<Message> {
  const { row, header } = await getUserMessage(context.db, userId, messageId);
  const { source, detachedAttachments } = await fetchMessageSource(context, row);
  const body = await parseWithFallback(context, source, options);
  const attachments: Attachment[] = [
    ...body.attachments,
    ...detachedAttachments.map(normalizeAttachmentMetadata),
  ];
  return { ...header, ...body, attachments };
}
