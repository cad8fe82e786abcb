import { once } from 'node:events';
import { createControlApp } from './control/control-app';
import { createDemoDates } from './demo/dates';
import { addDemoMailboxes } from './demo/mailboxes';
import { seedDemoUser } from './demo/user';
import { startApiServer } from './environment/api-server';
import { preloadWebBundle, startAppServer } from './environment/app-server';
import { openDevDatabase } from './environment/database';
import { assertPortsFree, readDevOptions } from './environment/options';
import { printInstructions } from './environment/output';
import { renewConsents } from './environment/renew-consents';
import { startStandIns } from './environment/stand-ins';
import { StartupError } from './environment/startup-error';
import { startHttpListener } from './stand-ins/listen';
import { createServiceGroup } from './support/service-group';

const services = createServiceGroup();
const shutdown = new AbortController();
const shutdownRequested = once(shutdown.signal, 'abort');

function handleAppServerExit(exitCode: number | null): void {
  process.exitCode ??= exitCode ?? 0;
  shutdown.abort();
}

async function startEnvironment(): Promise<void> {
  const options = readDevOptions();
  const { ports, urls } = options;
  // This comes first, so that a second start cannot replace the database of a running one.
  await assertPortsFree(options);
  const database = await openDevDatabase(ports.api, options.shouldReset);
  services.add(startAppServer(options, handleAppServerExit));

  const standIns = await startStandIns(options, services);
  const dates = createDemoDates(database.createdAt);
  await addDemoMailboxes(standIns.providers, dates, `${urls.control}/images`);
  const context = await startApiServer(options, database, standIns, services);
  services.add(
    await startHttpListener(createControlApp(context, standIns), ports.control, options.listenHost),
  );
  if (database.isSeeded) {
    await renewConsents(context, standIns.providers);
  } else {
    await seedDemoUser(context, standIns.providers, dates, shutdown.signal);
    database.markSeeded();
  }

  await preloadWebBundle(urls.app, shutdown.signal);
  printInstructions(options, database);
}

for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signalName, () => shutdown.abort());

try {
  await startEnvironment();
  await shutdownRequested;
} catch (error) {
  if (!shutdown.signal.aborted) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = 1;
  }
} finally {
  await services.stop();
}
