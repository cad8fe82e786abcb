import { once } from 'node:events';
import { parentPort, Worker, type ResourceLimits } from 'node:worker_threads';

/** Below 2,048 MB, V8 lets a heap at most double between collections, and from there quadruple. */
export const SYNC_THREAD_LIMITS: ResourceLimits = { maxOldGenerationSizeMb: 2000 };

/** Runs `entryUrl` again with ROLE=worker. An error in the thread ends the process. */
export async function startWorkerThread(entryUrl: URL): Promise<{ stop(): Promise<void> }> {
  const thread = new Worker(entryUrl, {
    env: { ...process.env, ROLE: 'worker', METRICS_PORT: '' },
    resourceLimits: SYNC_THREAD_LIMITS,
  });
  await once(thread, 'message');
  return {
    async stop() {
      thread.postMessage('stop');
      await once(thread, 'exit');
    },
  };
}

/** A thread receives no signals: it reports its start, and waits for its parent's message. */
export async function waitForStopRequest(): Promise<void> {
  if (parentPort) {
    parentPort.postMessage('started');
    await once(parentPort, 'message');
  } else {
    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  }
}
