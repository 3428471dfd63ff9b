import { sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from './database.ts';

/** Caches a prepared query per connection, for paths that every request takes: it skips building and planning. */
export function definePreparedQuery<Query>(buildQuery: (db: Queryable) => Query): (db: Queryable) => Query {
  const queries = new WeakMap<Queryable, Query>();
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db);
    queries.set(db, query);
    return query;
  };
}

/** The prepared form of `inArray`: the statement's text does not depend on the array's length. */
export function matchAny(column: Column, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}
