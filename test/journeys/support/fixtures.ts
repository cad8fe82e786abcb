import { test as base, expect } from '@playwright/test';
import { createRequire } from 'node:module';
import { startImapkit } from '../../support/mail-servers';
import { startTestServer } from '../../support/test-server';
import { createBrowserErrorLog } from './browser-errors';
import { WEB_EXPORT_DIRECTORY } from './web-export';

export { expect };

// Playwright loads the app's modules as CommonJS, whose named exports an import cannot see.
const { SESSION_KEY } = createRequire(import.meta.url)('../../../store/storageKeys');

function createStorageState(origin: string, { token, user }) {
  const localStorage = [{ name: SESSION_KEY, value: JSON.stringify({ token, user }) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const test = base.extend({
  /** Options for startTestServer. A file that overrides them gets a worker of its own. */
  serverOptions: [{}, { scope: 'worker', option: true }],

  mailServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const mailServer = await startImapkit();
      await provide(mailServer);
      await mailServer.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    // The dependency on mailServer makes this server stop first.
    async ({ serverOptions, mailServer: _mailServer }, provide) => {
      const server = await startTestServer({
        webDirectory: WEB_EXPORT_DIRECTORY,
        ...serverOptions,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A new user with an API client: `user.get('/todos')`, `user.user.email`, `user.token`. */
  user: async ({ server }, provide) => provide(await server.signIn()),

  /** `page` is signed in as `user`, unless a file has `test.use({ isSignedIn: false })`. */
  isSignedIn: [true, { option: true }],

  storageState: ({ server, user, isSignedIn }, provide) =>
    provide(isSignedIn ? createStorageState(server.url, user) : undefined),

  /** Paths have no leading slash: `page.goto('')`, `page.goto('todos')`. */
  baseURL: ({ server }, provide) => provide(`${server.url}/app/`),

  browserErrors: [
    async ({ context }, provide) => {
      const browserErrors = createBrowserErrorLog();
      browserErrors.watchContext(context);
      await provide(browserErrors);
      expect(browserErrors.listUnexpected(), 'console errors and page errors').toEqual([]);
    },
    { auto: true },
  ],

  /** A second device of `user`, with its own storage and session. */
  secondPage: async ({ browser, browserErrors, server, user }, provide) => {
    const storageState = createStorageState(server.url, await server.signIn(user.user.email));
    const context = await browser.newContext({ storageState });
    browserErrors.watchContext(context);
    await provide(await context.newPage());
    await context.close();
  },

  /** Links a new mailbox to `user` with `messages` in its inbox, and waits for the first sync. */
  linkMailbox: ({ mailServer, user }, provide) =>
    provide(async ({ displayName = 'Work', messages = [] } = {}) => {
      const mailbox = await mailServer.createMailbox();
      await mailbox.appendMany('INBOX', messages);
      const { status, body: account } = await user.post('/accounts', {
        ...mailbox.accountInput,
        displayName,
      });
      expect(status).toBe(201);
      await expect
        .poll(async () => (await user.get('/accounts')).body.accounts)
        .toContainEqual(expect.objectContaining({ id: account.id, syncing: false }));
      return { ...mailbox, account };
    }),
});
