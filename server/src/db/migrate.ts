import { Migrator, type Migration } from 'kysely';
import type { Database } from './database';
import * as users from './migrations/001-users';
import * as accounts from './migrations/002-accounts';
import * as mailIndex from './migrations/003-mail-index';
import * as todos from './migrations/004-todos';
import * as sending from './migrations/005-sending';
import * as credits from './migrations/006-credits';
import * as ai from './migrations/007-ai';
import * as searchDays from './migrations/008-search-days';

const migrations: Record<string, Migration> = {
  '001-users': users,
  '002-accounts': accounts,
  '003-mail-index': mailIndex,
  '004-todos': todos,
  '005-sending': sending,
  '006-credits': credits,
  '007-ai': ai,
  '008-search-days': searchDays,
};

/** Safe in several processes at once: Kysely's migrator holds an advisory lock. */
export async function migrateDatabase(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
