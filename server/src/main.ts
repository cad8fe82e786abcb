import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { verifySecretKey } from './accounts/verify-secret-key';
import { closeServerParts, createServerParts } from './create-parts';
import { createServer } from './create-server';
import { migrateDatabase } from './db/migrate';
import { parseSettings, SettingsError } from './runtime/settings';

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  // The paths are relative to dist/server/, where the build puts this file.
  const parts = createServerParts(settings, {
    mimeWorkerUrl: new URL('./mime-worker.mjs', import.meta.url),
    webApp: {
      url: `${settings.PUBLIC_URL}/app/`,
      directory: fileURLToPath(new URL('../web', import.meta.url)),
    },
  });
  if (settings.ROLE !== 'worker') parts.mime.startThread();
  await migrateDatabase(parts.db);
  await verifySecretKey(parts);
  const server = createServer(parts);
  await server.start();
  parts.logger.info(
    { role: settings.ROLE, host: settings.HOST, port: settings.PORT },
    'server started',
  );

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  parts.logger.info('server stopping');
  await server.stop();
  await closeServerParts(parts);
}

try {
  await runServer();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
