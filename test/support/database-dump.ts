import { sql } from 'kysely';

/** Every row of the product's tables, by table name. */
export async function dumpDatabase(db) {
  const tables = (await db.introspection.getTables()).filter(({ schema }) => schema === 'public');
  const dump = {};
  for (const { name } of tables)
    dump[name] = (await sql`select * from ${sql.table(name)}`.execute(db)).rows;
  return dump;
}

/** Binary values appear as text, so that a search also finds plaintext in them. */
export function formatRow(row): string {
  const values = Object.values(row).map((value) =>
    Buffer.isBuffer(value) ? value.toString('latin1') : value,
  );
  return JSON.stringify(values);
}

export async function listTablesContaining(db, text: string): Promise<string[]> {
  const hasText = (row) => formatRow(row).toLowerCase().includes(text.toLowerCase());
  return Object.entries(await dumpDatabase(db))
    .filter(([, rows]) => rows.some(hasText))
    .map(([name]) => name)
    .sort();
}
