import { randomBytes, randomUUID } from 'node:crypto';
import { startMailCatcher } from '../../dev/stand-ins/mail-catcher';
import { addDatabase, dropDatabase } from '../../dev/support/databases';
import { findFreePort } from '../../dev/support/ports';
import { createSession } from '../../server/src/auth/sessions';
import { findOrCreateUser } from '../../server/src/auth/users';
import { closeServerParts, createServerParts } from '../../server/src/create-parts';
import { createServer } from '../../server/src/create-server';
import { createLogger } from '../../server/src/runtime/logger';
import { parseSettings } from '../../server/src/runtime/settings';
import { createApiClient } from './api-client';
import { createTestClock } from './test-clock';

export async function createTestDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const databaseName = `${templateName}_${randomBytes(4).toString('hex')}`;
  return {
    url: await addDatabase(databaseName, templateName),
    drop: () => dropDatabase(databaseName),
  };
}

/**
 * Starts the real server on its own database. `environment` overrides settings, `partOptions`
 * goes to createServerParts, and `parts` replaces single parts. TEST_LOG=1 prints the log.
 */
export async function startTestServer({
  environment = {},
  partOptions = {},
  parts: replacedParts = {},
  webDirectory = null,
} = {}) {
  const database = await createTestDatabase();
  const mailCatcher = await startMailCatcher();
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const settings = parseSettings({
    DATABASE_URL: database.url,
    SECRET_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: url,
    PORT: String(port),
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: 'Letterdone <sign-in@letterdone.example>',
    MAIL_HOST_ALLOWLIST: '127.0.0.1',
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...environment,
  });

  const logLines: string[] = [];
  const logger = createLogger('debug', {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });
  const clock = createTestClock();
  const parts = {
    ...createServerParts(settings, {
      logger,
      mimeWorkerUrl: new URL('../../dev/support/mime-worker.mjs', import.meta.url),
      webApp: { url: `${url}/app/`, directory: webDirectory },
      ...partOptions,
    }),
    clock,
    ...replacedParts,
  };
  const server = createServer(parts);
  await server.start();

  return {
    url,
    clock,
    logLines,
    mailCatcher,
    db: parts.db,
    context: server.context,
    routes: server.routes,
    anonymous: createApiClient(url),
    runJob: (name: string) => server.jobs.find((job) => job.name === name).run(),
    /** An API client for a new user. It skips the sign-in mail, whose rate is limited. */
    async signIn(email = `${randomUUID()}@example.org`, region = 'US') {
      const user = await findOrCreateUser(server.context, email, { region });
      const token = await createSession(server.context, user.id);
      return { ...createApiClient(url, token), user, token };
    },
    async stop() {
      await server.stop();
      await closeServerParts(parts);
      await mailCatcher.stop();
      await database.drop();
    },
  };
}
