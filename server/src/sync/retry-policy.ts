import { ProviderError, type ProviderErrorKind } from '../providers/provider-error';

const FIRST_DELAY_MS = 250;
const MAX_DELAY_MS = 20_000;
/** About ten minutes of failures. */
const OUTAGE_FAILURE_COUNT = 40;
const OUTAGE_DELAY_MS = 5 * 60_000;
const MIN_THROTTLED_DELAY_MS = 1000;
const MAX_THROTTLED_DELAY_MS = 60 * 60_000;

export function getErrorKind(error: unknown): ProviderErrorKind | 'internal' {
  return error instanceof ProviderError ? error.kind : 'internal';
}

/** Between 75% and 100% of `durationMs`, so that accounts that start together drift apart. */
export function addJitter(durationMs: number): number {
  return durationMs * (1 - Math.random() / 4);
}

/** `failureCount` counts the consecutive failures, this one included. */
export function getRetryDelayMs(error: unknown, failureCount: number): number {
  const backoffMs = addJitter(
    failureCount >= OUTAGE_FAILURE_COUNT
      ? OUTAGE_DELAY_MS
      : Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS),
  );
  if (!(error instanceof ProviderError) || error.kind !== 'throttled') return backoffMs;
  const retryAfterMs = Math.min(
    error.retryAfterMs ?? MIN_THROTTLED_DELAY_MS,
    MAX_THROTTLED_DELAY_MS,
  );
  return Math.max(retryAfterMs, backoffMs);
}
