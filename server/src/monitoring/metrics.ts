import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Database } from '../db/database';
import type { RequestSummary } from '../http/api-router';

export interface Metrics {
  registry: Registry;
  recordRequest(request: RequestSummary): void;
}

export function createMetrics(db: Database): Metrics {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'letterdone_request_duration_seconds',
    help: 'Duration of the API requests of this process',
    labelNames: ['method', 'path', 'status'],
    registers,
  });
  new Gauge({
    name: 'letterdone_accounts',
    help: 'Linked mail accounts in the database, by status',
    labelNames: ['status'],
    registers,
    async collect() {
      const rows = await db
        .selectFrom('mail_accounts')
        .select(['status', db.fn.countAll().as('count')])
        .groupBy('status')
        .execute();
      this.reset();
      for (const { status, count } of rows) this.set({ status }, Number(count));
    },
  });
  new Gauge({
    name: 'letterdone_pending_actions',
    help: 'Mail actions in the database that have not reached their provider',
    registers,
    async collect() {
      const { count } = await db
        .selectFrom('message_actions')
        .select(db.fn.countAll().as('count'))
        .where('state', '=', 'pending')
        .executeTakeFirstOrThrow();
      this.set(Number(count));
    },
  });

  return {
    registry,
    recordRequest: ({ durationMs, ...labels }) =>
      requestDuration.observe(labels, durationMs / 1000),
  };
}
