import express, { type Express } from 'express';
import { z } from 'zod';
import { createSignInCode } from '../../server/src/auth/sign-in-codes';
import { createSignInLinks } from '../../server/src/auth/sign-in-mail';
import type { ServerContext } from '../../server/src/context';
import { images } from '../demo/files/images';
import { DEMO_USER_EMAIL } from '../demo/user';
import type { StandIns } from '../environment/stand-ins';
import { createControlSections } from './control-actions';
import { renderControlPage } from './control-page';

const actionFormSchema = z.object({ action: z.string() });

/** The routes that exist only in development. */
export function createControlApp(context: ServerContext, standIns: StandIns): Express {
  const sections = createControlSections(context, standIns);
  const findAction = (label: unknown) =>
    sections.flatMap(({ actions }) => actions).find((action) => action.label === label);
  const app = express();

  app.get('/', ({ query }, response) =>
    response.send(renderControlPage(sections, findAction(query.done))),
  );

  app.post('/', express.urlencoded(), async (request, response) => {
    const action = findAction(actionFormSchema.safeParse(request.body).data?.action);
    if (!action) return response.sendStatus(404);
    await action.run();
    response.redirect(303, `/?done=${encodeURIComponent(action.label)}`);
  });

  // A real link works once and expires, so each request gets a new one.
  app.get('/sign-in', async (_request, response) => {
    const code = await createSignInCode(context, DEMO_USER_EMAIL);
    response.redirect(createSignInLinks(context.webApp.url, DEMO_USER_EMAIL, code).browserLink);
  });

  for (const [name, content] of Object.entries(images)) {
    app.get(`/images/${name}`, (_request, response) => response.type('png').send(content));
  }
  return app;
}
