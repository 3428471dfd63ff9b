import { fillPlaceholders, type Query } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { splitIntoBatches } from '../batches/batches.ts';
import { queryBuilder } from './database.ts';
import type { PlaceholderValues } from './preparedQuery.ts';

// Bounds the number of combinations that a connection prepares.
const STATEMENTS_PER_QUERY = 4;

/** An INSERT, UPDATE or DELETE whose result nothing reads. */
export interface DeferredStatement extends Query {
  id: number;
}

export interface DeferredCall {
  statement: DeferredStatement;
  values: PlaceholderValues;
}

let statementCount = 0;

export function defineDeferredStatement(buildQuery: (db: NodePgDatabase) => { toSQL(): Query }): DeferredStatement {
  return { ...buildQuery(queryBuilder).toSQL(), id: statementCount++ };
}

const textsByName = new Map<string, string>();

/** Returns `with statement_0 as (…), statement_1 as (…) select`, with the parameters numbered through. */
function buildCombinedText(calls: DeferredCall[]): string {
  const clauses: string[] = [];
  let parameterCount = 0;
  for (const [index, { statement }] of calls.entries()) {
    const text = statement.sql.replace(/\$(\d+)/g, (_parameter, number) => `$${parameterCount + Number(number)}`);
    clauses.push(`statement_${index} as (${text})`);
    parameterCount += statement.params.length;
  }
  return `with ${clauses.join(', ')} select`;
}

function buildCombinedQuery(calls: DeferredCall[]): pg.QueryConfig {
  const name = `deferred_${calls.map(({ statement }) => statement.id).join('_')}`;
  const text = textsByName.get(name) ?? buildCombinedText(calls);
  textsByName.set(name, text);
  return { name, text, values: calls.flatMap(({ statement, values }) => fillPlaceholders(statement.params, values)) };
}

/** Combines `calls` into few prepared queries, because the overhead of a query exceeds the work of a small statement. */
export function combineCalls(calls: DeferredCall[]): pg.QueryConfig[] {
  return splitIntoBatches(calls, STATEMENTS_PER_QUERY).map(buildCombinedQuery);
}
