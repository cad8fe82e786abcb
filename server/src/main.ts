import { fileURLToPath } from 'node:url';
import { verifySecretKey } from './accounts/verify-secret-key';
import { closeServerParts, createServerParts } from './create-parts';
import { createServer } from './create-server';
import { migrateDatabase } from './db/migrate';
import { startImapThreads } from './providers/imap/threads/imap-threads';
import { parseSettings, SettingsError } from './runtime/settings';
import { lowerThreadPriority } from './runtime/thread-priority';
import { startWorkerThread, waitForStopRequest } from './runtime/worker-thread';

async function runServer(): Promise<void> {
  lowerThreadPriority();
  const processSettings = parseSettings(process.env);
  // A first sync keeps an event loop busy, so with ROLE=all the worker gets a thread of its own.
  const hasWorkerThread = processSettings.ROLE === 'all';
  const settings = { ...processSettings, ROLE: hasWorkerThread ? 'api' : processSettings.ROLE };
  // The paths are relative to dist/server/, where the build puts this file.
  const parts = createServerParts(settings, {
    mimeWorkerUrl: new URL('./mime-worker.mjs', import.meta.url),
    webApp: {
      url: `${settings.PUBLIC_URL}/app/`,
      directory: fileURLToPath(new URL('../web', import.meta.url)),
    },
  });
  if (settings.ROLE === 'api') parts.mime.startThread();
  await migrateDatabase(parts.db);
  await verifySecretKey(parts);

  const workerThread = hasWorkerThread ? await startWorkerThread(new URL(import.meta.url)) : null;
  if (settings.ROLE === 'worker' && settings.IMAP_THREADS > 0) {
    parts.imapThreads = await startImapThreads(
      new URL('./imap-worker.mjs', import.meta.url),
      settings.IMAP_THREADS,
      { hostAllowlist: settings.MAIL_HOST_ALLOWLIST },
    );
  }
  const server = createServer(parts);
  await server.start();
  const stopRequested = waitForStopRequest();
  parts.logger.info(
    settings.ROLE === 'api' ? { host: settings.HOST, port: settings.PORT } : {},
    `${settings.ROLE} started`,
  );

  await stopRequested;
  parts.logger.info(`${settings.ROLE} stopping`);
  await server.stop();
  await workerThread?.stop();
  await closeServerParts(parts);
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exit(1);
}
