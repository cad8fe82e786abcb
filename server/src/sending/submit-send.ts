import { ApiError, type SendRequest, type SendResult, type User } from '@letterdone/core';
import { setTimeout } from 'node:timers/promises';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { requireAccountFeature } from '../flags/flags';
import { deleteDraft } from './drafts/draft-deletions';
import { createInternetMessageId } from './build-message';
import { announceScheduleChange, assertScheduleCapacity } from './scheduled-sends';
import { leaseImmediateSend } from './send-leases';
import type { SendRunner } from './send-runner';
import { encryptContent } from './stored-content';
import { validateContent } from './validate-content';

/** Below the 15 s after which the app reports our own server as unreachable. */
const OUTCOME_TIMEOUT_MS = 11_000;

function findSend(db: Database, userId: string, sendId: string) {
  return db
    .selectFrom('sends')
    .select(['state', 'rejected', 'error', 'send_at'])
    .where('user_id', '=', userId)
    .where('id', '=', sendId)
    .executeTakeFirst();
}

async function insertSend(context: ServerContext, user: User, request: SendRequest): Promise<void> {
  const { db, clock, secrets } = context;
  const { id, sendAt, draftId, ...content } = request;
  const account = await validateContent(context, user.id, content);
  const now = clock.now();
  const scheduledTime = sendAt && new Date(sendAt) > now ? new Date(sendAt) : null;
  if (scheduledTime) {
    requireAccountFeature(context, user, account.kind, 'sendLater');
    await assertScheduleCapacity(db, user.id);
  }
  await db
    .insertInto('sends')
    .values({
      user_id: user.id,
      id,
      account_id: account.id,
      state: scheduledTime ? 'scheduled' : 'preparing',
      encrypted_content: encryptContent(secrets, id, content),
      upload_ids: content.attachmentIds,
      draft_id: draftId,
      internet_message_id: createInternetMessageId(id, account),
      send_at: scheduledTime,
      state_changed_at: now,
      next_attempt_at: scheduledTime ?? new Date(now.getTime() + OUTCOME_TIMEOUT_MS),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (!scheduledTime) return;
  await announceScheduleChange(db, account.id);
  if (draftId) await deleteDraft(context, user.id, draftId);
}

/** A failure is kept until one call has reported it. That frees the id for another try. */
async function reportOutcome(db: Database, userId: string, sendId: string): Promise<SendResult> {
  const send = await findSend(db, userId, sendId);
  if (send?.state === 'sent') return { state: 'sent', rejected: send.rejected };
  if (send?.state === 'cancelled') return { state: 'cancelled' };
  if (send?.send_at) return { state: 'scheduled' };
  if (!send?.error) return { state: 'sending' };
  await db
    .deleteFrom('sends')
    .where('user_id', '=', userId)
    .where('id', '=', sendId)
    .where('state', '=', 'failed')
    .execute();
  throw new ApiError(send.error.code, send.error.message, send.error.details);
}

/** A repeated id is answered from its row, whatever the rest of the request says. */
export async function submitSend(
  context: ServerContext,
  runner: SendRunner,
  user: User,
  request: SendRequest,
): Promise<SendResult> {
  const { db } = context;
  if (!(await findSend(db, user.id, request.id))) await insertSend(context, user, request);
  const leasedSend = await leaseImmediateSend(db, user.id, request.id);
  if (leasedSend) {
    await Promise.race([
      runner.startAttempt(leasedSend),
      setTimeout(OUTCOME_TIMEOUT_MS, undefined, { ref: false }),
    ]);
  }
  return reportOutcome(db, user.id, request.id);
}
