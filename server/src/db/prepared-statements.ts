import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import { hash } from 'node:crypto';
import type pg from 'pg';

const PREPARED_SUFFIX = '/* prepared */';

/**
 * Ends a frequent query, which each connection then parses and plans only once. Not for a bulk
 * statement, since a plan made on a small table lasts until the next ANALYZE. The query must name
 * its columns: a prepared `select *` fails once a migration has added one.
 */
export const AS_PREPARED = sql.raw(PREPARED_SUFFIX);

/** pg prepares a query that has a name, and Kysely gives none. */
export function addStatementNames(pool: pg.Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) => {
        const name = text.trimEnd().endsWith(PREPARED_SUFFIX) ? hash('sha1', text) : undefined;
        return client.query({ name, text, values });
      };
      return {
        // The cast leaves out the overload for cursors, which the dialect is not configured for.
        query: query as unknown as PostgresPoolClient['query'],
        release: (destroy) => client.release(destroy),
      };
    },
    end: () => pool.end(),
  };
}
