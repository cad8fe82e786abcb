import { Logger as GraphileLogger, run, type Task } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import type { Logger } from '../runtime/logger';

const RESTART_DELAY_MS = 1000;

/** Periodic work over our own tables. Several workers run it, so `run` locks its rows. */
export interface RecurringJob {
  name: string;
  intervalSeconds: number;
  run(): Promise<void>;
}

export interface JobRunner {
  stop(): Promise<void>;
}

/** Skips a job that is still running, so that a stalled one takes a single slot of the runner. */
function createTask(job: RecurringJob, logger: Logger): Task {
  let isRunning = false;
  return async () => {
    if (isRunning) return;
    isRunning = true;
    await job
      .run()
      .catch((error: unknown) => logger.error({ err: error, job: job.name }, 'job failed'));
    isRunning = false;
  };
}

export async function startJobRunner(
  pool: pg.Pool,
  jobs: RecurringJob[],
  logger: Logger,
): Promise<JobRunner> {
  const taskList = Object.fromEntries(jobs.map((job) => [job.name, createTask(job, logger)]));
  const startRunner = () =>
    run({
      pgPool: pool,
      concurrency: jobs.length,
      noHandleSignals: true,
      parsedCronItems: [],
      // Without batching, a lost connection while a job is completed is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      taskList,
      logger: new GraphileLogger(() => (_level, message) => logger.debug(message)),
    });
  let runner = await startRunner();

  const shutdown = new AbortController();
  const shutdownRequested = once(shutdown.signal, 'abort');

  /** graphile-worker stops for good after some database failures. */
  async function superviseRunner(): Promise<void> {
    for (;;) {
      const hasFailed = await Promise.race([
        runner.promise.then(() => true),
        shutdownRequested.then(() => false),
      ]);
      if (!hasFailed) return runner.stop();
      if (shutdown.signal.aborted) return;
      logger.warn('job runner stopped, and restarts');
      await sleep(RESTART_DELAY_MS);
      runner = await startRunner().catch(() => runner);
    }
  }
  const supervision = superviseRunner();

  // The job key merges the requests of all workers. It also detaches a job that a crashed
  // worker holds, which would otherwise stay locked for four hours.
  const enqueueJob = ({ name }: RecurringJob) => {
    runner
      .addJob(name, {}, { jobKey: name, maxAttempts: 1 })
      .catch((error: unknown) => logger.warn({ err: error, job: name }, 'job could not be queued'));
  };
  jobs.forEach(enqueueJob);
  const timers = jobs.map((job) => setInterval(enqueueJob, job.intervalSeconds * 1000, job));

  return {
    async stop() {
      timers.forEach(clearInterval);
      shutdown.abort();
      await supervision;
    },
  };
}
