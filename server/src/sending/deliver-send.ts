import { ApiError, removeUnstorableCharacters, truncateText } from '@letterdone/core';
import { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { getAccountRow } from '../accounts/account-queries';
import type { ServerContext } from '../context';
import type { SendRow } from '../db/tables/sending';
import type { ProviderMessage } from '../providers/mail-provider';
import type { OutgoingMessage, SendResult } from '../providers/outgoing-mail';
import { buildMessage, type BuiltMessage } from './build-message';
import { updateLeasedSend } from './send-leases';
import { recordFailure, recordSent, recordUnknownOutcome } from './send-outcomes';
import { decryptContent } from './stored-content';

/** Gives a provider that saves its own Sent copy the time to do so. */
const SENT_LOOKUP_DELAY_MS = 1500;
const OVERDUE_DELAY_MS = 60_000;
const MAX_SERVER_TEXT_LENGTH = 500;

export interface Delivery {
  sentRow: SendRow;
  /** Absent where an earlier attempt sent it. */
  message?: BuiltMessage;
  hasSentCopy: boolean;
}

export async function buildSendMessage(
  context: ServerContext,
  send: SendRow,
  date: Date,
): Promise<BuiltMessage> {
  const account = await getAccountRow(context.db, send.user_id, send.account_id);
  const content = decryptContent(context.secrets, send);
  return buildMessage(context, account, content, {
    internetMessageId: send.internet_message_id,
    date,
  });
}

/**
 * Holds back the last chunk until the state `transmitted` is committed. Before that commit the
 * provider cannot have the whole message, so a crash, a takeover or a cancellation is harmless.
 */
async function* readGuardedSource(
  { db, clock }: ServerContext,
  send: SendRow,
  message: BuiltMessage,
) {
  let byteCount = 0;
  for await (const chunk of message.openSource() as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount >= message.sourceBytes) {
      const update = { state_changed_at: clock.now(), upload_ids: message.uploadIds };
      await updateLeasedSend(db, send, { ...update, state: 'transmitted' });
    }
    yield chunk;
  }
}

function createRejectionError({
  reason,
  rejected,
  serverText,
}: Extract<SendResult, { status: 'refused' }>): ApiError {
  return new ApiError('send_rejected', `The provider refused the message (${reason})`, {
    reason,
    rejected: rejected.join(', '),
    serverText: truncateText(removeUnstorableCharacters(serverText), MAX_SERVER_TEXT_LENGTH),
  });
}

/** Rejects only where the message was certainly not sent. */
async function transmitMessage(context: ServerContext, send: SendRow) {
  const message = await buildSendMessage(context, send, context.clock.now());
  const guardedMessage: OutgoingMessage = {
    ...message,
    openSource: () =>
      Readable.from(readGuardedSource(context, send, message), { objectMode: false }),
  };
  const result = await context.accountProviders.withProvider(send.account_id, (provider) =>
    provider.send(guardedMessage),
  );
  if (result.status === 'refused') throw createRejectionError(result);
  return { message, result };
}

function findSentCopy({ accountProviders }: ServerContext, send: SendRow, sentAfter: Date) {
  return accountProviders.withProvider(send.account_id, (provider) =>
    provider.findSentMessage(send.internet_message_id, sentAfter),
  );
}

async function recordSentCopy(
  context: ServerContext,
  send: SendRow,
  { headers }: ProviderMessage,
): Promise<Delivery> {
  const internetMessageId = headers.internetMessageId ?? send.internet_message_id;
  return {
    sentRow: await recordSent(context, send, { internetMessageId, rejected: [] }),
    hasSentCopy: true,
  };
}

async function resolveUnknownOutcome(
  context: ServerContext,
  send: SendRow,
  transmittedAt: Date,
): Promise<Delivery | null> {
  const sentCopy = await findSentCopy(context, send, transmittedAt).catch((error: unknown) =>
    context.logger.warn({ err: error, sendId: send.id }, 'Sent lookup failed'),
  );
  if (sentCopy) return recordSentCopy(context, send, sentCopy);
  await recordUnknownOutcome(context, send);
  return null;
}

function convertToApiError({ logger }: ServerContext, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  logger.error({ err: error }, 'send failed');
  return new ApiError('service_unavailable', 'The server could not build the message');
}

/** Takes a leased send to its outcome and records that. Returns null unless the message is sent. */
export async function deliverSend(context: ServerContext, send: SendRow): Promise<Delivery | null> {
  if (send.state === 'sent') return { sentRow: send, hasSentCopy: false };
  if (send.state !== 'preparing')
    return resolveUnknownOutcome(context, send, send.state_changed_at);

  const startedAt = context.clock.now();
  const failAttempt = (error: unknown) =>
    recordFailure(context, send, convertToApiError(context, error));
  // An overdue row can come from a restored backup, and have been sent after the dump.
  const dueAt = send.send_at ?? send.state_changed_at;
  if (startedAt.getTime() - dueAt.getTime() > OVERDUE_DELAY_MS) {
    const lookup = await findSentCopy(context, send, dueAt).then((copy) => ({ copy }), failAttempt);
    if (!lookup) return null;
    if (lookup.copy) return recordSentCopy(context, send, lookup.copy);
  }

  const transmission = await transmitMessage(context, send).catch(failAttempt);
  if (!transmission) return null;

  const { message, result } = transmission;
  if (result.status === 'sent')
    return { sentRow: await recordSent(context, send, result), message, hasSentCopy: false };
  await setTimeout(SENT_LOOKUP_DELAY_MS);
  return resolveUnknownOutcome(context, send, startedAt);
}
