import { Logger as GraphileLogger, run, type Task } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from '../runtime/logger';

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
  const runner = await run({
    pgPool: pool,
    concurrency: jobs.length,
    noHandleSignals: true,
    parsedCronItems: [],
    // Without batching, a lost connection while a job is completed is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(job, logger)])),
    logger: new GraphileLogger(() => (_level, message) => logger.debug(message)),
  });

  // The runner gives up after a database outage of some minutes. Ending the process gets it
  // restarted, where going on would leave scheduled sends and snoozes waiting for good.
  let isStopRequested = false;
  void runner.promise.then(() => {
    if (!isStopRequested) throw new Error('The job runner stopped unexpectedly');
  });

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
      isStopRequested = true;
      timers.forEach(clearInterval);
      await runner.stop();
    },
  };
}
