import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { postgresUrl, withDatabase } from '../../dev/support/databases';
import { AS_PREPARED } from '../../server/src/db/prepared-statements';
import { toRelation } from '../../server/src/sync/store/sql-values';

test('toRelation passes any text, array and time to PostgreSQL unchanged', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a ,{}"\'\\\n$語', '$&', 'NULL') });
  const row = fc.record({
    subject: fc.option(text),
    addresses: fc.array(text),
    unread: fc.boolean(),
    sent_at: fc.option(
      fc.date({ min: new Date(0), max: new Date('9999-01-01'), noInvalidDate: true }),
    ),
  });
  const columnTypes = {
    subject: 'text',
    addresses: 'text[]',
    unread: 'boolean',
    sent_at: 'timestamptz',
  };
  await withDatabase(postgresUrl, (db) => {
    const property = fc.asyncProperty(fc.array(row), async (rows) => {
      const result = await sql`select * from ${toRelation(rows, columnTypes)} as item`.execute(db);
      expect(result.rows).toEqual(rows);
    });
    return fc.assert(property, { seed: 1 });
  });
});

test('only a query that ends in AS_PREPARED is prepared, and only once', async () => {
  const { rows } = await withDatabase(postgresUrl, (db) =>
    db.connection().execute(async (connection) => {
      for (const value of [1, 2]) {
        await sql`select ${value}::integer ${AS_PREPARED}`.execute(connection);
        await sql`select ${value}::text`.execute(connection);
      }
      return sql`select statement from pg_prepared_statements`.execute(connection);
    }),
  );
  expect(rows).toEqual([{ statement: expect.stringContaining('integer') }]);
});
