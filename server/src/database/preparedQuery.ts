import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from './database.ts';

export type PlaceholderValues = Record<string, unknown>;

export interface PreparedQuery<Result = unknown> {
  execute(values: PlaceholderValues): Promise<Result>;
}

/** Runs `build` once per key object. */
export function memoize<Key extends object, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? build(key);
    values.set(key, value);
    return value;
  };
}

/** Caches a prepared query per connection, for paths that every request takes: it skips building and planning. */
export function definePreparedQuery<Query>(buildQuery: (db: Queryable) => Query): (db: Queryable) => Query {
  return memoize(buildQuery);
}

/**
 * The prepared form of `inArray`: the statement's text does not depend on the array's length. PostgreSQL still
 * plans it on every call, so compare with `eq` where there is one value.
 */
export function matchAny(column: Column, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}
