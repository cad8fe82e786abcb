import { sql, type RawBuilder } from 'kysely';

/**
 * A subquery whose rows are produced in `order` as the outer query reads them. The null limit cuts
 * nothing, but makes the planner read in index order even where stale statistics show few rows.
 */
export function orderLazily(
  query: RawBuilder<unknown>,
  order: RawBuilder<unknown>,
): RawBuilder<unknown> {
  return sql`(${query} order by ${order} limit (select null::integer))`;
}

/** Merges `queries`, which must not be empty, and reads each only as far as the outer query needs. */
export function mergeLazily(
  queries: RawBuilder<unknown>[],
  order: RawBuilder<unknown>,
): RawBuilder<unknown> {
  const branches = queries.map((query) => orderLazily(query, order));
  return orderLazily(sql`select * from (${sql.join(branches, sql` union all `)}) as branch`, order);
}
