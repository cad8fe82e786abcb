import { ApiError } from '@letterdone/core';
import type { ServerContext } from '../context';
import type { SendRow, SendUpdate } from '../db/tables/sending';
import { queueDraftDeletion } from './drafts/draft-deletions';
import { NO_LEASE, updateLeasedSend } from './send-leases';

const MINUTE_MS = 60_000;
/** The Outbox's own schedule, which the server follows for a scheduled send. */
const RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS];

/** Keeps the lease, because the Sent copy follows. */
export function recordSent(
  { db, clock }: ServerContext,
  send: SendRow,
  accepted: { internetMessageId: string; rejected: string[] },
): Promise<SendRow> {
  return db.transaction().execute(async (transaction) => {
    if (send.draft_id) await queueDraftDeletion(transaction, send.user_id, send.draft_id);
    return updateLeasedSend(transaction, send, {
      state: 'sent',
      state_changed_at: clock.now(),
      next_attempt_at: clock.now(),
      internet_message_id: accepted.internetMessageId,
      rejected: accepted.rejected,
      error: null,
      failure_count: 0,
    });
  });
}

/** The device holds the content of an immediate send. A scheduled one exists only here. */
async function endUnsent(
  { db, clock }: ServerContext,
  send: SendRow,
  state: 'failed' | 'unknown',
  error: ApiError,
): Promise<void> {
  await updateLeasedSend(db, send, {
    ...NO_LEASE,
    state,
    state_changed_at: clock.now(),
    next_attempt_at: null,
    error: error.toResponse().error,
    encrypted_content: send.send_at ? undefined : null,
  });
}

export function recordUnknownOutcome(context: ServerContext, send: SendRow): Promise<void> {
  const message = 'The provider did not confirm the message, and Sent holds no copy of it';
  return endUnsent(context, send, 'unknown', new ApiError('send_outcome_unknown', message));
}

/** Null where the failure is final. Waiting for the account to sign in again uses up no try. */
function planRetry(send: SendRow, error: ApiError, now: Date): SendUpdate | null {
  if (!send.send_at) return null;
  if (error.code === 'needs_reauth')
    return { next_attempt_at: new Date(now.getTime() + MINUTE_MS) };
  const delayMs = RETRY_DELAYS_MS[send.failure_count];
  // Another forward of the same mail can delete a shared copy, which the next attempt makes again.
  const isTemporary = error.status >= 500 || error.details?.field === 'attachmentIds';
  if (!isTemporary || delayMs === undefined) return null;
  return {
    next_attempt_at: new Date(now.getTime() + delayMs),
    failure_count: send.failure_count + 1,
  };
}

/** For an attempt that certainly sent nothing. */
export async function recordFailure(
  context: ServerContext,
  send: SendRow,
  error: ApiError,
): Promise<void> {
  const retry = planRetry(send, error, context.clock.now());
  if (!retry) return endUnsent(context, send, 'failed', error);
  await updateLeasedSend(context.db, send, {
    ...NO_LEASE,
    ...retry,
    state: 'scheduled',
    error: error.toResponse().error,
  });
}
