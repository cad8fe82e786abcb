import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 180_000;

/** Polls `isDone`. `description` completes the timeout message "Timed out waiting for ...". */
export async function waitUntil(
  description: string,
  isDone: () => Promise<boolean>,
  signal?: AbortSignal,
): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${description}`);
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

export function waitUntilListening(url: string, signal?: AbortSignal): Promise<void> {
  const isListening = () =>
    fetch(url, { signal }).then(
      () => true,
      () => false,
    );
  return waitUntil(`a response from ${url}`, isListening, signal);
}
