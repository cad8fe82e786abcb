import { STATUS_BY_ERROR_CODE, type ErrorCode } from '@letterdone/core';
import type { Draft } from './drafts';

export const UNDO_SEND_DELAY_MS = 5000;
const MINUTE_MS = 60_000;
const RETRY_DELAYS_MS = [1 * MINUTE_MS, 5 * MINUTE_MS, 15 * MINUTE_MS];
/** As the answer to a send request, these do not tell whether the message went out. */
const INCONCLUSIVE_ERRORS: ErrorCode[] = ['internal_error', 'service_unavailable', 'rate_limited'];

export interface OutboxItem {
  /** The idempotency key of the send. */
  id: string;
  draft: Draft;
  /** The time for Send later. The server holds the message once it has accepted it. */
  sendAt: string | null;
  /** `sending` lasts from the request until a conclusive answer, also across a restart or a lost connection. */
  state: 'queued' | 'sending' | 'sent' | 'failed';
  /** The number of failed attempts. */
  attempts: number;
  lastError: ErrorCode | null;
  /** The mail server's own words for `lastError`. */
  serverText?: string;
  /** Recipients that the provider refused. A sent item went to all the others. */
  rejected: string[];
  queuedAt: number;
  /** When a pending item is tried next, or a sent one is removed. */
  dueAt: number;
}

/** The changes to `item` after the server answered an attempt with `errorCode`. */
export function getFailureChanges(
  item: OutboxItem,
  errorCode: ErrorCode,
  now: number,
): Partial<OutboxItem> {
  // Like time offline, waiting for the user to sign in again uses up no attempt.
  if (errorCode === 'needs_reauth')
    return { state: 'queued', lastError: errorCode, dueAt: now + MINUTE_MS };

  const isTransient = STATUS_BY_ERROR_CODE[errorCode] >= 500 || errorCode === 'rate_limited';
  const delayMs = isTransient ? RETRY_DELAYS_MS[item.attempts] : undefined;
  const failure = { attempts: item.attempts + 1, lastError: errorCode };
  if (item.state === 'sending' && INCONCLUSIVE_ERRORS.includes(errorCode)) {
    // As `queued` the item could be edited, and then be sent a second time under a new id.
    return delayMs === undefined
      ? { ...failure, state: 'failed', lastError: 'send_outcome_unknown' }
      : { ...failure, dueAt: now + delayMs };
  }
  return delayMs === undefined
    ? { ...failure, state: 'failed' }
    : { ...failure, state: 'queued', dueAt: now + delayMs };
}

/** Whether the item stays as it is until the user acts on it. */
export function needsUserAction({
  state,
  rejected,
}: {
  state: string;
  rejected: string[];
}): boolean {
  return state === 'failed' || (state === 'sent' && rejected.length > 0);
}
