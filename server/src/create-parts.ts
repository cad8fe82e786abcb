import { createLanguageModel } from './ai/language-model';
import { createSmtpMailer } from './auth/mailer';
import type { ServerParts } from './context';
import { createDatabase, createPool } from './db/database';
import { readFlagRules } from './flags/flag-rules';
import { createMimeProcessor } from './mime/mime-processor';
import { createProviderAdapters } from './providers/provider-adapters';
import { PRODUCTION_VENDORS, type Vendors } from './providers/vendor-endpoints';
import { systemClock } from './runtime/clock';
import { createLogger, type Logger } from './runtime/logger';
import { createSecrets } from './runtime/secrets';
import type { Settings } from './runtime/settings';

interface PartOptions extends Pick<ServerParts, 'webApp'> {
  /** The module that the MIME worker threads load. */
  mimeWorkerUrl: URL;
  logger?: Logger;
  otherAppUrls?: string[];
  vendors?: Partial<Vendors>;
}

export function createServerParts(settings: Settings, options: PartOptions): ServerParts {
  const logger = options.logger ?? createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  const vendors = { ...PRODUCTION_VENDORS, ...options.vendors };
  return {
    settings,
    logger,
    clock: systemClock,
    pool,
    db: createDatabase(pool),
    secrets: createSecrets(settings.SECRET_KEY, settings.PREVIOUS_SECRET_KEY),
    flagRules: readFlagRules(settings.FLAGS_FILE),
    mailer: createSmtpMailer(settings),
    model: createLanguageModel(settings),
    vendors,
    providers: createProviderAdapters(settings, vendors),
    mime: createMimeProcessor(options.mimeWorkerUrl),
    webApp: options.webApp,
    otherAppUrls: options.otherAppUrls ?? [],
  };
}

export async function closeServerParts(parts: ServerParts): Promise<void> {
  await parts.mime.close();
  await parts.imapThreads?.stop();
  await parts.pool.end();
}
