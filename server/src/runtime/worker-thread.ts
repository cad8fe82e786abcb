import { once } from 'node:events';
import { parentPort, Worker } from 'node:worker_threads';

/** A first sync makes much short-lived garbage, which a larger young generation collects less often. */
const YOUNG_GENERATION_MB = 96;

/** Runs `entryUrl` again with ROLE=worker. An error in the thread ends the process. */
export async function startWorkerThread(entryUrl: URL): Promise<{ stop(): Promise<void> }> {
  const thread = new Worker(entryUrl, {
    env: { ...process.env, ROLE: 'worker', METRICS_PORT: '' },
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_MB },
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
