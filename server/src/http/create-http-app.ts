import { ApiError } from '@letterdone/core';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from '../runtime/logger';
import { createApiRouter, type ApiRouterOptions } from './api-router';
import { createErrorHandler } from './error-handler';
import { createWebAppRouter } from './web-app-router';

export interface WebApp {
  /** Where a browser opens the app, with a trailing slash. Its origin may call the API. */
  url: string;
  /** Further origins under which the same app is opened. */
  otherOrigins?: string[];
  /** The browser build to serve under /app/, or null where another server hosts it. */
  directory: string | null;
}

interface HttpAppOptions extends ApiRouterOptions {
  webApp: WebApp;
  trustedProxies: string[];
  logger: Logger;
}

export function createHttpApp(options: HttpAppOptions): Express {
  const app = express();
  app.set('trust proxy', options.trustedProxies);
  app.set('etag', false);
  app.use(helmet());
  app.use(
    cors({
      origin: [new URL(options.webApp.url).origin, ...(options.webApp.otherOrigins ?? [])],
      exposedHeaders: ['Date', 'Retry-After'],
      maxAge: 7200,
    }),
  );
  app.use(createApiRouter(options));
  app.get('/', (_request, response) =>
    response.redirect(options.webApp.directory ? 'app/' : options.webApp.url),
  );
  if (options.webApp.directory) app.use('/app', createWebAppRouter(options.webApp.directory));
  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(options.logger));
  return app;
}
