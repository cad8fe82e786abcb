import { ApiError, getSuccessStatus, type Endpoint, type User } from '@letterdone/core';
import express, { type Request, type RequestHandler, type Router } from 'express';
import { promisify } from 'node:util';
import { readBearerToken } from './bearer-token';
import type { RateLimiter } from './rate-limiter';
import type { Route } from './route';
import { sendJson } from './send-json';

const MAX_JSON_BODY_BYTES = 2 * 1024 * 1024;

const readJsonBody = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));

export interface RequestSummary {
  method: string;
  /** The route's pattern and never the URL, which holds ids and search words. */
  path: string;
  status: number;
  durationMs: number;
}

export interface ApiRouterOptions {
  routes: Route[];
  findSessionUser: (token: string) => Promise<User | null>;
  userRateLimiter: RateLimiter;
  onRequestEnd: (request: RequestSummary) => void;
}

async function authenticateUser(options: ApiRouterOptions, request: Request): Promise<User> {
  const token = readBearerToken(request);
  const user = token ? await options.findSessionUser(token) : null;
  if (!user) throw new ApiError('unauthorized', 'The session token is missing, unknown or expired');
  await options.userRateLimiter.countCall(user.id);
  return user;
}

function createRequestTimer(options: ApiRouterOptions, { method, path }: Endpoint): RequestHandler {
  return (_request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      options.onRequestEnd({ method, path, status: response.statusCode, durationMs });
    });
    next();
  };
}

function createRouteHandler(options: ApiRouterOptions, route: Route): RequestHandler {
  const { endpoint } = route;
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const user = endpoint.access ? null : await authenticateUser(options, request);
    if (endpoint.body) await readJsonBody(request, response);
    response.status(getSuccessStatus(endpoint));
    const body = await route.handle({ request, response }, user);
    if (response.headersSent) return;
    await sendJson(request, response, body ?? {});
  };
}

export function createApiRouter(options: ApiRouterOptions): Router {
  const router = express.Router();
  for (const route of options.routes) {
    const method = route.endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](
      route.endpoint.path,
      createRequestTimer(options, route.endpoint),
      createRouteHandler(options, route),
    );
  }
  return router;
}
