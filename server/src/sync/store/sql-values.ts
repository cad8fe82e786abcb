import { sql, type RawBuilder } from 'kysely';

type ColumnType = 'uuid' | 'text' | 'boolean' | 'integer' | 'timestamptz' | 'uuid[]' | 'text[]';
type ColumnValue = string | string[] | number | boolean | Date | null | undefined;

/** For `= any(...)`. Unlike `in`, it takes one parameter and accepts an empty array. */
export function toAnyOf(values: string[]): RawBuilder<string> {
  return sql<string>`any(${values})`;
}

/** A nested array becomes one text element, since the arrays of a column differ in length. */
function formatElement(value: ColumnValue): string {
  if (typeof value === 'string') return `"${value.replace(/["\\]/g, '\\$&')}"`;
  if (value instanceof Date) return value.toISOString();
  return Array.isArray(value) ? formatElement(formatArray(value)) : String(value ?? 'NULL');
}

function formatArray(values: ColumnValue[]): string {
  return `{${values.map(formatElement).join()}}`;
}

/** A subquery of `rows`. One array for each column takes PostgreSQL half the time of JSON. */
export function toRelation<Name extends string>(
  rows: Record<NoInfer<Name>, ColumnValue>[],
  columnTypes: Record<Name, ColumnType>,
): RawBuilder<unknown> {
  const names = Object.keys(columnTypes) as Name[];
  const arrays = names.map((name) => {
    const elementType = columnTypes[name].endsWith('[]') ? 'text' : columnTypes[name];
    return sql`${formatArray(rows.map((row) => row[name]))}::${sql.raw(elementType)}[]`;
  });
  const columns = names.map((name) => `${name}::${columnTypes[name]}`);
  return sql`(
    select ${sql.raw(columns.join())} from unnest(${sql.join(arrays)}) as item (${sql.raw(names.join())})
  )`;
}
