import { setTimeout } from 'node:timers/promises';

interface WaitOptions {
  intervalMs?: number;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Polls `isDone`. `description` completes the timeout message "Timed out waiting for ...". */
export async function waitUntil(
  description: string,
  isDone: () => Promise<boolean>,
  { intervalMs = 100, timeoutMs = 180_000, signal }: WaitOptions = {},
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${description}`);
    await setTimeout(intervalMs, undefined, { signal });
  }
}

export function waitUntilListening(url: string, signal?: AbortSignal): Promise<void> {
  const isListening = () =>
    fetch(url, { signal }).then(
      () => true,
      () => false,
    );
  return waitUntil(`a response from ${url}`, isListening, { signal });
}
