import type pg from 'pg';
import type { Database } from '../db/database';
import type { AccountProviders } from '../providers/account-providers';
import type { Clock } from '../runtime/clock';
import type { Logger } from '../runtime/logger';

export interface SyncContext {
  db: Database;
  pool: pg.Pool;
  clock: Clock;
  logger: Logger;
  accountProviders: AccountProviders;
}
