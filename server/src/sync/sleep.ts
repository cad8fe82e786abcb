import { setTimeout } from 'node:timers/promises';

/** Resolves after `durationMs`, or as soon as `signal` is aborted. */
export async function sleepUntilAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  if (durationMs > 0) await setTimeout(durationMs, undefined, { signal }).catch(() => undefined);
}
