import { Router } from 'express';
import { createSignInCode } from '../../server/src/auth/sign-in-codes';
import { createSignInLinks } from '../../server/src/auth/sign-in-mail';
import type { ServerContext } from '../../server/src/context';
import { images } from '../demo/files/images';
import { DEMO_USER_EMAIL } from '../demo/user';

export function createDemoRouter(context: ServerContext): Router {
  const router = Router();

  // A real link works once and expires, so each request gets a new one.
  router.get('/sign-in', async (_request, response) => {
    const code = await createSignInCode(context, DEMO_USER_EMAIL);
    response.redirect(createSignInLinks(context.webApp.url, DEMO_USER_EMAIL, code).browserLink);
  });

  for (const [name, content] of Object.entries(images)) {
    router.get(`/images/${name}`, (_request, response) => response.type('png').send(content));
  }
  return router;
}
