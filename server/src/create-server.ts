import { once } from 'node:events';
import http from 'node:http';
import { createAccountProviders } from './accounts/account-providers';
import { findSessionUser } from './auth/sessions';
import type { ServerContext, ServerParts } from './context';
import { createFeatures } from './features';
import { createHttpApp } from './http/create-http-app';
import { createRateLimiter } from './http/rate-limiter';
import type { Route } from './http/route';
import { startJobRunner, type RecurringJob } from './jobs/job-runner';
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

interface RunningService {
  stop(): Promise<void>;
}

async function startApi(context: ServerContext, routes: Route[]): Promise<RunningService> {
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
  });
  // An upload on a slow connection may take longer than Node's default of five minutes.
  const listener = http.createServer(
    { requestTimeout: 30 * 60_000, keepAliveTimeout: 65_000 },
    app,
  );
  await once(listener.listen(settings.PORT, settings.HOST), 'listening');
  return {
    async stop() {
      // close() skips a keep-alive connection that becomes idle later.
      const idleTimer = setInterval(() => listener.closeIdleConnections(), 50);
      await once(listener.close(), 'close');
      clearInterval(idleTimer);
    },
  };
}

export function createServer(parts: ServerParts): Server {
  const context: ServerContext = { ...parts, accountProviders: createAccountProviders(parts) };
  const features = createFeatures(context);
  const routes = features.flatMap((feature) => feature.routes);
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const services: RunningService[] = [];

  return {
    context,
    routes,
    jobs,
    async start() {
      if (parts.settings.ROLE !== 'api') {
        services.push(await startSyncWorker(context));
        services.push(await startJobRunner(parts.pool, jobs, parts.logger));
      }
      if (parts.settings.ROLE !== 'worker') services.push(await startApi(context, routes));
    },
    async stop() {
      for (const service of services.splice(0).reverse()) await service.stop();
      for (const feature of features) await feature.close?.();
      await context.accountProviders.close();
    },
  };
}
