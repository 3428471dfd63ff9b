import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { defineDeferredStatement } from '../database/deferredStatement.ts';
import { definePreparedQuery } from '../database/preparedQuery.ts';
import type { Transaction } from '../database/transaction.ts';
import { scopes } from './tables.ts';

const matchScope = eq(scopes.id, sql.placeholder('scopeId'));

const getIncrementQuery = definePreparedQuery((db) =>
  db
    .update(scopes)
    .set({ revision: sql`${scopes.revision} + 1` })
    .where(matchScope)
    .returning()
    .prepare('increment_revision'),
);

const decrementStatement = defineDeferredStatement((db) =>
  db
    .update(scopes)
    .set({ revision: sql`${scopes.revision} - 1` })
    .where(matchScope),
);

/**
 * Locks each scope by incrementing its revision, and returns the new revisions by scope id. It locks in id order, so
 * that concurrent writes cannot deadlock and each scope's revisions commit in order.
 */
export async function lockScopes(tx: Queryable, scopeIds: string[]): Promise<Map<string, number>> {
  const sortedIds = [...new Set(scopeIds)].sort();
  const results = await Promise.all(sortedIds.map((scopeId) => getIncrementQuery(tx).execute({ scopeId })));
  return new Map(results.flat().map(({ id, revision }) => [id, revision]));
}

/** Takes back the increment of `lockScopes` where no row changed, so that those scopes' clients have nothing to pull. */
export function revertUnusedRevisions(
  transaction: Transaction,
  scopeIds: string[],
  changedScopeIds: Set<string>,
): void {
  for (const scopeId of scopeIds.filter((id) => !changedScopeIds.has(id))) {
    transaction.deferStatement(decrementStatement, { scopeId });
  }
}
