import { UnreachableError } from './backend';

const STALL_TIMEOUT_MS = 15_000;

export interface Transfer {
  /** Aborts on a stall, and when the caller's signal aborts. */
  signal: AbortSignal;
  /** Restarts the timeout. Call it whenever bytes move. */
  reportProgress: () => void;
}

/** Runs `transfer`, and rejects with UnreachableError after STALL_TIMEOUT_MS without progress. */
export async function runWithStallTimeout<Result>(
  transfer: (controls: Transfer) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  if (callerSignal?.aborted) abortTransfer();
  callerSignal?.addEventListener('abort', abortTransfer);

  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSettled = false;
  try {
    return await new Promise<Result>((resolve, reject) => {
      function reportProgress() {
        clearTimeout(timer);
        if (isSettled) return;
        timer = setTimeout(() => {
          reject(new UnreachableError(`No byte moved for ${STALL_TIMEOUT_MS} ms`));
          abortTransfer();
        }, STALL_TIMEOUT_MS);
      }
      reportProgress();
      transfer({ signal: controller.signal, reportProgress }).then(resolve, reject);
    });
  } finally {
    isSettled = true;
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortTransfer);
  }
}
