import { sql, type RawBuilder } from 'kysely';
import type { Tables } from '../../db/tables';

/** For `= any(...)`. Unlike `in`, it takes one parameter and accepts an empty array. */
export function toAnyOf(values: string[]): RawBuilder<string> {
  return sql<string>`any(${values})`;
}

/** `rows` as a relation with the columns of `table`, in one parameter. Omitted columns are null. */
export function toRecordset(table: keyof Tables, rows: object[]): RawBuilder<unknown> {
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}
