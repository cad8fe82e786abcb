import { sql } from 'kysely';
import { createDatabase, createPool, type Database } from '../../server/src/db/database';
import { createLogger } from '../../server/src/runtime/logger';

/** Without a port or user, pg takes PGPORT and PGUSER, then 5432 and the OS user. */
export const postgresUrl = process.env.DATABASE_URL || 'postgres://127.0.0.1/postgres';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(postgresUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function withDatabase<Result>(
  url: string,
  operation: (db: Database) => Promise<Result>,
): Promise<Result> {
  const pool = createPool(url, 2, createLogger('silent'));
  try {
    return await operation(createDatabase(pool));
  } finally {
    await pool.end();
  }
}

export async function addDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  await withDatabase(postgresUrl, (db) =>
    sql`create database ${sql.id(databaseName)} template ${sql.id(templateName)} encoding 'UTF8'`.execute(
      db,
    ),
  );
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await withDatabase(postgresUrl, (db) =>
    sql`drop database if exists ${sql.id(databaseName)} with (force)`.execute(db),
  );
}

export async function listDatabaseNames(): Promise<string[]> {
  const { rows } = await withDatabase(postgresUrl, (db) =>
    sql<{ datname: string }>`select datname from pg_database`.execute(db),
  );
  return rows.map((row) => row.datname);
}
