import { sql, type Column, type SQL } from 'drizzle-orm';
import { cacheByArgument } from './cacheByArgument.ts';
import type { Queryable } from './database.ts';

/** The FROM clause of a query that selects only expressions. */
export const SINGLE_ROW = sql`(select) as single_row`;

export type PlaceholderValues = Record<string, unknown>;

export interface PreparedQuery<Result = unknown> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/** Caches a prepared query per connection, for paths that every request takes: it skips building and planning. */
export function definePreparedQuery<Query>(buildQuery: (db: Queryable) => Query): (db: Queryable) => Query {
  return cacheByArgument(buildQuery);
}

/**
 * The prepared form of `inArray`. The subquery hides the array's length from PostgreSQL, which would otherwise plan
 * the statement again on every call.
 */
export function matchAny(column: Column, placeholderName: string): SQL {
  const values = sql`${sql.placeholder(placeholderName)}::${sql.raw(column.getSQLType())}[]`;
  return sql`${column} = any(array(select unnest(${values})))`;
}
