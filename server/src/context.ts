import type pg from 'pg';
import type { LanguageModel } from './ai/language-model';
import type { Mailer } from './auth/mailer';
import type { Database } from './db/database';
import type { FlagRule } from './flags/flag-rules';
import type { WebApp } from './http/create-http-app';
import type { Route } from './http/route';
import type { RecurringJob } from './jobs/job-runner';
import type { MimeProcessor } from './mime/mime-processor';
import type { AccountProviders } from './providers/account-providers';
import type { ImapThreads } from './providers/imap/threads/imap-threads';
import type { ProviderAdapters } from './providers/provider-adapters';
import type { Vendors } from './providers/vendor-endpoints';
import type { Clock } from './runtime/clock';
import type { Logger } from './runtime/logger';
import type { Secrets } from './runtime/secrets';
import type { Settings } from './runtime/settings';

/** What an entry point hands to `createServer`. */
export interface ServerParts {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  pool: pg.Pool;
  db: Database;
  secrets: Secrets;
  flagRules: FlagRule[];
  mailer: Mailer;
  model: LanguageModel | null;
  vendors: Vendors;
  providers: ProviderAdapters;
  /** Without them, sync runs its IMAP connections on its own thread. */
  imapThreads?: ImapThreads;
  mime: MimeProcessor;
  webApp: WebApp;
  /** Base addresses, besides `webApp.url` and `letterdone://`, that a consent may return to. */
  otherAppUrls: string[];
}

export interface ServerContext extends ServerParts {
  accountProviders: AccountProviders;
}

/** What a feature folder adds to the server. */
export interface Feature {
  routes: Route[];
  jobs?: RecurringJob[];
  /** The feature's sections of GET /me/export, by name. */
  exportUserData?(userId: string): Promise<Record<string, unknown>>;
  /** Waits for work that outlives its request. Called after the last request has ended. */
  close?(): Promise<void>;
}
