import { setMaxListeners } from 'node:events';
import { ProviderError } from './provider-error';

/** The app gives up after 15 s, and would then report our server as unreachable. */
const OPEN_TIMEOUT_MS = 12_000;

/**
 * Bounds the opening of a message, with its waits for a request slot, a token or quota.
 * `operation` passes `signal` to its requests.
 */
export async function withOpenTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs = OPEN_TIMEOUT_MS,
): Promise<Result> {
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new ProviderError('unavailable', `The message did not open within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
