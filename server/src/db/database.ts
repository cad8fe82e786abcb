import { userInfo } from 'node:os';
import { Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from '../runtime/logger';
import { addStatementNames } from './prepared-statements';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

// pg reads its default user from USER, which service managers and containers leave unset.
pg.defaults.user ??= userInfo().username;

export function createPool(
  connectionString: string,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: maxConnections,
    // A new connection has cold caches and no prepared statements. The lifetime bounds their number.
    idleTimeoutMillis: 60_000,
    maxLifetimeSeconds: 15 * 60,
    connectionTimeoutMillis: 10_000,
    // Our queries are short index probes: compiling one costs more than running it, and the
    // default page cost, meant for spinning disks, has them scan a table while it is small.
    options: '-c jit=off -c random_page_cost=1.1',
  });
  // An error event without a listener ends the process, on idle and on borrowed connections.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'database connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: addStatementNames(pool) }) });
}
