import { createAccountProviders } from './accounts/account-providers';
import { findSessionUser } from './auth/sessions';
import type { ServerContext, ServerParts } from './context';
import { createFeatures } from './features';
import { createHttpApp } from './http/create-http-app';
import { startListener } from './http/listener';
import { createRateLimiter } from './http/rate-limiter';
import type { Route } from './http/route';
import { startJobRunner, type RecurringJob } from './jobs/job-runner';
import { createMetrics, type Metrics } from './monitoring/metrics';
import { createMonitoringApp } from './monitoring/monitoring-app';
import { startSyncWorker } from './sync/sync-worker';

export interface Server {
  context: ServerContext;
  routes: Route[];
  jobs: RecurringJob[];
  /** Starts what `settings.ROLE` asks for: the API, the workers, or both. */
  start(): Promise<void>;
  /** Lets running requests and jobs finish. The caller closes the parts afterwards. */
  stop(): Promise<void>;
}

function startApi(context: ServerContext, routes: Route[], metrics: Metrics | undefined) {
  const { settings, pool, logger, webApp } = context;
  const app = createHttpApp({
    routes,
    logger,
    webApp,
    trustedProxies: settings.TRUSTED_PROXIES,
    findSessionUser: (token) => findSessionUser(context, token),
    userRateLimiter: createRateLimiter(pool, {
      name: 'user',
      maxCalls: settings.RATE_LIMIT_PER_MINUTE,
      windowSeconds: 60,
    }),
    onRequestEnd(request) {
      logger.info(request, 'request');
      metrics?.recordRequest(request);
    },
  });
  return startListener(app, settings.HOST, settings.PORT);
}

export function createServer(parts: ServerParts): Server {
  const { settings } = parts;
  const context: ServerContext = { ...parts, accountProviders: createAccountProviders(parts) };
  const features = createFeatures(context);
  const routes = features.flatMap((feature) => feature.routes);
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const services: { stop(): Promise<void> }[] = [];

  return {
    context,
    routes,
    jobs,
    async start() {
      let metrics: Metrics | undefined;
      if (settings.METRICS_PORT) {
        metrics = createMetrics(parts.db);
        services.push(
          await startListener(
            createMonitoringApp(parts, metrics),
            settings.METRICS_HOST,
            settings.METRICS_PORT,
          ),
        );
      }
      if (settings.ROLE !== 'api') {
        services.push(await startSyncWorker(context));
        services.push(await startJobRunner(parts.pool, jobs, parts.logger));
      }
      if (settings.ROLE !== 'worker') services.push(await startApi(context, routes, metrics));
    },
    async stop() {
      for (const service of services.splice(0).reverse()) await service.stop();
      for (const feature of features) await feature.close?.();
      await context.accountProviders.close();
    },
  };
}
