import type { Database, DatabaseTransaction } from '../db/database';
import type { AccountProviders } from '../providers/account-providers';
import type { SyncProvider } from '../providers/mail-provider';
import type { Clock } from '../runtime/clock';
import type { Logger } from '../runtime/logger';
import type { Settings } from '../runtime/settings';

export interface SyncContext {
  settings: Pick<Settings, 'DATABASE_URL'>;
  db: Database;
  clock: Clock;
  logger: Logger;
  accountProviders: AccountProviders;
}

export interface SyncedAccount {
  id: string;
  user_id: string;
  credentials_version: number;
}

/** What every sync step of one account works with. */
export interface AccountSync extends Pick<SyncContext, 'db' | 'clock' | 'logger'> {
  account: SyncedAccount;
  provider: SyncProvider;
  /** Scopes that the provider refused to open since the last check of all folders. */
  refusedScopeIds: Set<string>;
  /** Holds the account's row lock, so `operation` never calls the provider. */
  runTransaction<Result>(
    operation: (transaction: DatabaseTransaction) => Promise<Result>,
  ): Promise<Result>;
}

/** Whether the provider's quota allows indexing old mail only as the user asks for it. */
export function isIndexedLazily({ provider }: AccountSync): boolean {
  return provider.listMessageIds !== undefined;
}
