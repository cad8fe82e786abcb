import express, { type Express } from 'express';
import type { ServerParts } from '../context';
import { createErrorHandler } from '../http/error-handler';
import { checkHealth } from './health';
import type { Metrics } from './metrics';

/** Has its own port, which keeps the metrics private and gives a worker a health check. */
export function createMonitoringApp({ db, logger }: ServerParts, { registry }: Metrics): Express {
  const app = express();
  app.get('/health', async (_request, response) => response.json(await checkHealth(db)));
  app.get('/metrics', async (_request, response) => {
    const text = await registry.metrics();
    response.type(registry.contentType).send(text);
  });
  app.use(createErrorHandler(logger));
  return app;
}
