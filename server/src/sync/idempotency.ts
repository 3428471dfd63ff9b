import { and, eq, sql } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../database/database.ts';
import { defineDeferredStatement } from '../database/deferredStatement.ts';
import { definePreparedQuery } from '../database/preparedQuery.ts';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError, ValidationError } from '../http/errors.ts';
import { findRow, type Collection, type Row, type SyncedTable } from './collection.ts';
import { idempotencyKeys } from './tables.ts';
import type { Write } from './write.ts';

/** What the first request with an idempotency key wrote. */
type Outcome = typeof idempotencyKeys.$inferSelect;

const matchKey = and(
  eq(idempotencyKeys.userId, sql.placeholder('userId')),
  eq(idempotencyKeys.key, sql.placeholder('idempotencyKey')),
);

/** Takes the placeholders `userId` and `idempotencyKey`. */
export const isReplaySql = sql<boolean>`exists (select from ${idempotencyKeys} where ${matchKey})`;

const getOutcomeQuery = definePreparedQuery((db) =>
  db.select().from(idempotencyKeys).where(matchKey).prepare('select_idempotency_key'),
);

const insertStatement = defineDeferredStatement((db) =>
  db.insert(idempotencyKeys).values({
    userId: sql.placeholder('userId'),
    key: sql.placeholder('key'),
    collection: sql.placeholder('collection'),
    recordScopeId: sql.placeholder('recordScopeId'),
    recordId: sql.placeholder('recordId'),
    revision: sql.placeholder('revision'),
    version: sql.placeholder('version'),
  }),
);

/**
 * Returns the row that an earlier request with the same key wrote. It carries the version and revision that request
 * produced, so the client neither skips a later version nor replaces a newer cached record.
 */
export async function loadReplayedRow<Table extends SyncedTable>(
  tx: Queryable,
  collection: Collection<Table>,
  { userId, idempotencyKey }: UserContext,
): Promise<Row<Table>> {
  const outcome = getFirstRow(await getOutcomeQuery(tx).execute({ userId, idempotencyKey }));
  if (outcome.collection !== collection.name) {
    throw new ValidationError(`Idempotency-Key ${outcome.key} was already used for collection ${outcome.collection}`);
  }
  const row = await findRow(tx, collection, outcome.recordScopeId, outcome.recordId);
  if (!row) {
    throw new NotFoundError('Record');
  }
  return { ...row, revision: outcome.revision, version: outcome.version ?? undefined };
}

export function saveOutcome(
  write: Write,
  { userId, idempotencyKey }: UserContext,
  collection: Collection,
  row: Row,
): void {
  if (idempotencyKey === undefined) {
    return;
  }
  const outcome: Outcome = {
    userId,
    key: idempotencyKey,
    collection: collection.name,
    recordScopeId: row.scopeId,
    recordId: row.id,
    revision: row.revision,
    version: row.version ?? null,
  };
  write.deferStatement(insertStatement, outcome);
}
