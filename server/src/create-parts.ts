import { createSmtpMailer } from './auth/mailer';
import type { ServerParts } from './context';
import { createDatabase, createPool } from './db/database';
import { readFlagRules } from './flags/flag-rules';
import { createMimeProcessor } from './mime/mime-processor';
import { createProviderAdapters } from './providers/provider-adapters';
import { systemClock } from './runtime/clock';
import { createLogger, type Logger } from './runtime/logger';
import { createSecrets } from './runtime/secrets';
import type { Settings } from './runtime/settings';

interface PartOptions extends Pick<ServerParts, 'webApp'> {
  /** The module that the MIME worker threads load. */
  mimeWorkerUrl: URL;
  logger?: Logger;
}

export function createServerParts(settings: Settings, options: PartOptions): ServerParts {
  const logger = options.logger ?? createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  return {
    settings,
    logger,
    clock: systemClock,
    pool,
    db: createDatabase(pool),
    secrets: createSecrets(settings.SECRET_KEY),
    flagRules: readFlagRules(settings.FLAGS_FILE),
    mailer: createSmtpMailer(settings),
    providers: createProviderAdapters(settings),
    mime: createMimeProcessor(options.mimeWorkerUrl),
    webApp: options.webApp,
  };
}

export async function closeServerParts(parts: ServerParts): Promise<void> {
  await parts.mime.close();
  await parts.pool.end();
}
