import { Logger as GraphileLogger, run, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from '../runtime/logger';

/** Periodic work over our own tables. Runs can overlap, so `run` locks the rows that it takes. */
export interface RecurringJob {
  name: string;
  intervalSeconds: number;
  run(): Promise<void>;
}

export interface JobRunner {
  stop(): Promise<void>;
}

function createTaskList(jobs: RecurringJob[], logger: Logger): TaskList {
  const createTask = (job: RecurringJob) => () =>
    job.run().catch((error: unknown) => logger.error({ err: error, job: job.name }, 'job failed'));
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(job)]));
}

export async function startJobRunner(
  pool: pg.Pool,
  jobs: RecurringJob[],
  logger: Logger,
): Promise<JobRunner> {
  const runner = await run({
    pgPool: pool,
    concurrency: 4,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: createTaskList(jobs, logger),
    logger: new GraphileLogger(() => (_level, message) => logger.debug(message)),
  });
  runner.promise.catch((error: unknown) => logger.error({ err: error }, 'job runner failed'));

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
      await runner.stop();
    },
  };
}
