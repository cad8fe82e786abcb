import compression from 'compression';
import express, { type Router } from 'express';
import helmet from 'helmet';
import path from 'node:path';

// The frame that shows a mail inherits this policy, so it has to admit the remote pictures,
// fonts and style sheets that a user asks for. The frame's own policy blocks them until then.
const contentSecurityPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    imgSrc: ["'self'", 'data:', 'blob:', 'https:', 'http:'],
    fontSrc: ["'self'", 'data:', 'https:'],
    styleSrc: ["'self'", "'unsafe-inline'", 'https:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

/** Serves the browser build. Every other path gets index.html, so that addresses survive a reload. */
export function createWebAppRouter(directory: string): Router {
  const router = express.Router();
  router.use(contentSecurityPolicy, compression());
  for (const hashedDirectory of ['/_expo', '/assets']) {
    router.use(
      hashedDirectory,
      express.static(path.join(directory, hashedDirectory), { immutable: true, maxAge: '1y' }),
      (_request, _response, next) => next('router'),
    );
  }
  router.use(express.static(directory));
  router.get('/{*path}', (_request, response) =>
    response.sendFile('index.html', { root: directory }),
  );
  return router;
}
