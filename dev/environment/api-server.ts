import type { ServerContext } from '../../server/src/context';
import { closeServerParts, createServerParts } from '../../server/src/create-parts';
import { createServer } from '../../server/src/create-server';
import { migrateDatabase } from '../../server/src/db/migrate';
import { parseSettings } from '../../server/src/runtime/settings';
import type { DevDatabase } from './database';
import type { DevOptions } from './options';
import { startConsentProxy } from '../stand-ins/consent-proxy';
import type { ServiceGroup } from '../support/service-group';
import type { StandIns } from './stand-ins';

/** Runs the production server in this process, with settings that name the stand-ins. */
export async function startApiServer(
  { listenHost, ports, urls }: DevOptions,
  database: DevDatabase,
  standIns: StandIns,
  services: ServiceGroup,
): Promise<ServerContext> {
  const settings = parseSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    ...standIns.settings,
    DATABASE_URL: database.url,
    SECRET_KEY: database.secretKey,
    PUBLIC_URL: urls.api,
    HOST: listenHost,
    PORT: String(ports.api),
    ROLE: 'all',
  });
  // Expo prints this origin, while `urls.app` has an IP address.
  const expoOrigin = `http://localhost:${ports.app}`;
  const expoGoUrl = `exp://${new URL(urls.app).host}/--/`;
  const appSources = [new URL(urls.app).origin, expoOrigin];
  const { providers } = standIns;
  const google = services.add(await startConsentProxy(providers.google.endpoints, appSources));
  const microsoft = services.add(
    await startConsentProxy(providers.microsoft.endpoints, appSources),
  );
  const parts = createServerParts(settings, {
    mimeWorkerUrl: new URL('../support/mime-worker.mjs', import.meta.url),
    webApp: { url: urls.app, directory: null, otherOrigins: [expoOrigin] },
    otherAppUrls: [`${expoOrigin}/app/`, expoGoUrl],
    vendors: { google: google.endpoints, microsoft: microsoft.endpoints },
  });
  services.add({ stop: () => closeServerParts(parts) });
  await migrateDatabase(parts.db);
  const server = services.add(createServer(parts));
  await server.start();
  return server.context;
}
