import { startModelServer } from '../../../dev/stand-ins/model/model-server';
import { startStoreServer } from '../../../dev/stand-ins/store-server';
import { grantCredits } from '../../../server/src/credits/adjustments';
import { startTestServer } from '../../support/test-server';
import { test as base, expect } from './fixtures';
import { getMessageRow } from './steps';
import { WEB_EXPORT_DIRECTORY } from './web-export';

export { expect };

/** A purchase or a renewal gives this many credits. */
const PLAN_ALLOWANCE = 2;

/** The journey fixtures, on a server that has a model and a store. */
export const test = base.extend({
  server: [
    async ({ mailServer: _mailServer }, provide) => {
      const model = await startModelServer();
      const store = await startStoreServer({ getApiUrl: () => server.url });
      const server = await startTestServer({
        webDirectory: WEB_EXPORT_DIRECTORY,
        environment: {
          ...model.settings,
          ...store.settings,
          PLAN_ALLOWANCE: String(PLAN_ALLOWANCE),
        },
      });
      await provide({ ...server, model, store });
      await server.stop();
      await Promise.all([model.stop(), store.stop()]);
    },
    { scope: 'worker' },
  ],

  page: async ({ page, server }, provide) => {
    server.model.setScript({});
    // The app's Content-Security-Policy allows only its own origin.
    await page.route(`${server.url}/store/**`, (route) =>
      route.continue({
        url: route.request().url().replace(`${server.url}/store`, server.store.url),
      }),
    );
    await provide(page);
  },

  grantCredits: ({ server, user }, provide) =>
    provide((credits: number) => grantCredits(server.db, user.user.id, credits, new Date())),

  /** Links a mailbox with one message, "Lease renewal", and opens it. */
  openMessage: ({ page, linkMailbox }, provide) =>
    provide(async (text: string) => {
      const mailbox = await linkMailbox({ messages: [{ subject: 'Lease renewal', text }] });
      await page.goto('inbox');
      await getMessageRow(page, 'Lease renewal').click();
      return mailbox;
    }),
});
