import type { gmail_v1 } from '@googleapis/gmail';
import type { ProviderMessage } from '../mail-provider';
import type { OutgoingMessage, SendRefusalReason, SendResult } from '../outgoing-mail';
import { hasStatus, VendorError } from '../vendor-errors';
import { INVALID_RECIPIENT_CODE, type GmailClient } from './gmail-client';
import { listMatchingIds } from './list-messages';
import { fetchSummaries, getMessage } from './message-summaries';
import { getHeader } from './payload';
import {
  buildUploadRequest,
  MAX_MESSAGE_BYTES,
  SOURCE_ID_HEADER_NAME,
  uploadToThread,
} from './upload';

const CLOCK_TOLERANCE_SECONDS = 300;
const MAX_COMPARED_MESSAGE_COUNT = 50;

function createRefusal(reason: SendRefusalReason): SendResult {
  return { status: 'refused', reason, rejected: [], serverText: '' };
}

function toFailedResult(error: unknown): SendResult {
  if (hasStatus(error, 400, 413)) {
    if (error.status === 413) return createRefusal('tooLarge');
    return createRefusal(error.code === INVALID_RECIPIENT_CODE ? 'recipients' : 'content');
  }
  if (error instanceof VendorError && error.mayHaveBeenApplied) return { status: 'unknown' };
  throw error;
}

async function fetchHeader(client: GmailClient, messageId: string, name: string) {
  const message = await getMessage(client, messageId, { format: 'metadata' });
  return getHeader(message?.payload, name.toLowerCase())?.trim();
}

export async function sendMessage(
  client: GmailClient,
  message: OutgoingMessage,
): Promise<SendResult> {
  if (message.sourceBytes > MAX_MESSAGE_BYTES) return createRefusal('tooLarge');
  let sentMessage: gmail_v1.Schema$Message;
  try {
    sentMessage = await uploadToThread(message, (thread) =>
      client.requestJson<gmail_v1.Schema$Message>(
        'sendMessage',
        buildUploadRequest('/messages/send', thread, message),
      ),
    );
  } catch (error) {
    return toFailedResult(error);
  }
  // The message has left, so a failure to read its new Message-ID must not fail the send.
  const finalId = await fetchHeader(client, sentMessage.id ?? '', 'Message-ID').catch(() => null);
  return { status: 'sent', internetMessageId: finalId ?? message.internetMessageId, rejected: [] };
}

export async function findSentMessage(
  client: GmailClient,
  internetMessageId: string,
  sendStartedAt: Date,
): Promise<ProviderMessage | null> {
  const afterSeconds = Math.floor(sendStartedAt.getTime() / 1000) - CLOCK_TOLERANCE_SECONDS;
  const filter = { terms: [`after:${afterSeconds}`], labelIds: ['SENT'], includeSpamTrash: true };
  const oldestFirstIds = (await listMatchingIds(client, filter, Infinity)).reverse();
  for (const messageId of oldestFirstIds.slice(0, MAX_COMPARED_MESSAGE_COUNT)) {
    const sourceId = await fetchHeader(client, messageId, SOURCE_ID_HEADER_NAME);
    if (sourceId === internetMessageId)
      return (await fetchSummaries(client, [messageId]))[0] ?? null;
  }
  return null;
}
