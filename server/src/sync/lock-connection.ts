import pg from 'pg';
import type { SyncedAccount } from './sync-context';
import { ACCOUNT_CHANNEL, WORK_CHANNEL } from './sync-requests';

const QUERY_TIMEOUT_MS = 10_000;
/** PostgreSQL then ends the session of a frozen or disconnected worker, which frees its locks. */
const IDLE_SESSION_TIMEOUT = '20s';
/** Every worker shares the lock with these two keys, so that its holders can be counted. */
const WORKER_LOCK_KEYS = [0x4c44, 1];

interface LockConnectionListeners {
  onAccountChanged: () => void;
  onWorkQueued: (accountId: string) => void;
  onError: (error: Error) => void;
}

/** The one session on which a worker holds its advisory locks and receives notifications. */
export class LockConnection {
  private readonly client: pg.Client;

  constructor(connectionString: string, listeners: LockConnectionListeners) {
    this.client = new pg.Client({
      connectionString,
      application_name: 'letterdone-sync-locks',
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    this.client.on('error', listeners.onError);
    this.client.on('notification', ({ channel, payload = '' }) => {
      if (channel === WORK_CHANNEL) listeners.onWorkQueued(payload);
      else listeners.onAccountChanged();
    });
  }

  async connect(): Promise<void> {
    await this.client.connect();
    await this.client.query(`
      set idle_session_timeout = '${IDLE_SESSION_TIMEOUT}';
      listen ${ACCOUNT_CHANNEL};
      listen ${WORK_CHANNEL};
    `);
    await this.client.query('select pg_advisory_lock_shared($1, $2)', WORKER_LOCK_KEYS);
  }

  async countWorkers(): Promise<number> {
    const { rows } = await this.client.query(
      `select from pg_locks join pg_database on pg_database.oid = pg_locks.database
       where locktype = 'advisory' and datname = current_database()
         and classid = $1 and objid = $2 and objsubid = 2`,
      WORKER_LOCK_KEYS,
    );
    return rows.length;
  }

  /** Not on the pool, whose queue could delay the worker past the idle session timeout. */
  async listSyncableAccounts(): Promise<SyncedAccount[]> {
    const { rows } = await this.client.query<SyncedAccount>(
      `select id, user_id, credentials_version from mail_accounts
       where status <> 'needsReauth' order by created_at desc`,
    );
    return rows;
  }

  /** Locks up to `maxCount` of `accountIds` that no other worker holds, and returns those. */
  async tryLockAccounts(accountIds: string[], maxCount: number): Promise<string[]> {
    // Without a sort or a join, the executor stops calling the lock function at the limit.
    const { rows } = await this.client.query<{ id: string }>(
      `select id from unnest($1::text[]) as id
       where pg_try_advisory_lock(hashtextextended('sync:' || id, 0)) limit $2`,
      [accountIds, maxCount],
    );
    return rows.map((row) => row.id);
  }

  async unlockAccount(accountId: string): Promise<void> {
    await this.client.query(`select pg_advisory_unlock(hashtextextended('sync:' || $1, 0))`, [
      accountId,
    ]);
  }

  /** Frees all locks. */
  close(): Promise<void> {
    return this.client.end();
  }
}
