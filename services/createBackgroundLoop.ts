import { ApiError } from '@letterdone/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { UnreachableError, type Backend } from './api/backend';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface LoopContext {
  backend: Backend;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

/** One iteration. It may return the delay in milliseconds until the next one. */
type LoopTask = (context: LoopContext) => Promise<number | void>;

export interface BackgroundLoop {
  /** Runs the task now, and on each reconnect and foregrounding. Returns the stop function. */
  start: (backend: Backend) => () => void;
  /** Runs the task now, or once more after the current iteration. Never rejects. */
  requestRun: () => Promise<void>;
  /** Like `requestRun`, but also in a headless process, where it leaves no timer behind. */
  runOnce: (backend: Backend) => Promise<void>;
}

function createRunner(task: LoopTask, context: LoopContext): () => Promise<void> {
  const { signal } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  signal.addEventListener('abort', () => clearTimeout(timer));

  async function runTask(): Promise<number | void> {
    try {
      const delayMs = await task(context);
      failureCount = 0;
      return delayMs;
    } catch (error) {
      const isCallFailure = error instanceof ApiError || error instanceof UnreachableError;
      if (!isCallFailure && !signal.aborted) console.error(error);
      failureCount += 1;
      return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
    }
  }

  async function runIteration(): Promise<void> {
    isRunQueued = false;
    clearTimeout(timer);
    if (signal.aborted) return;
    const delayMs = await runTask();
    if (typeof delayMs === 'number' && !signal.aborted) {
      timer = setTimeout(() => void requestRun(), delayMs);
    }
  }

  function requestRun(): Promise<void> {
    if (!isRunQueued) lastRun = lastRun.then(runIteration);
    isRunQueued = true;
    return lastRun;
  }

  return requestRun;
}

/**
 * Creates a loop that runs `task` while a user is signed in, one iteration at a time.
 * A task that rejects is retried with exponential backoff. Add the loop to backgroundLoops.ts.
 */
export function createBackgroundLoop(task: LoopTask): BackgroundLoop {
  /** Null while the loop is stopped. */
  let requestRun: (() => Promise<void>) | null = null;

  function requestRunIf(condition: boolean) {
    if (condition) void requestRun?.();
  }

  return {
    start(backend) {
      const controller = new AbortController();
      requestRun = createRunner(task, { backend, signal: controller.signal });
      const unsubscribeFromOnline = onlineManager.subscribe(requestRunIf);
      const unsubscribeFromFocus = focusManager.subscribe(requestRunIf);
      void requestRun();
      return () => {
        requestRun = null;
        controller.abort();
        unsubscribeFromOnline();
        unsubscribeFromFocus();
      };
    },
    requestRun: async () => requestRun?.(),
    async runOnce(backend) {
      if (requestRun) return requestRun();
      const controller = new AbortController();
      await createRunner(task, { backend, signal: controller.signal })();
      controller.abort();
    },
  };
}
