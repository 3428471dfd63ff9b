import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { insertRow } from '../database/insertRow.ts';
import { definePreparedQuery } from '../database/preparedQuery.ts';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError, ValidationError } from '../http/errors.ts';
import { selectRowsById, type Collection, type Row, type SyncedTable } from './collection.ts';
import { idempotencyKeys } from './tables.ts';

const getLookupQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, sql.placeholder('userId')), eq(idempotencyKeys.key, sql.placeholder('key'))))
    .prepare('select_idempotency_key'),
);

/**
 * Returns the row that an earlier request with the same key wrote. It carries the version and revision that request
 * produced, so the client neither skips a later version nor replaces a newer cached record.
 */
export async function findReplayedRow<Table extends SyncedTable>(
  tx: Queryable,
  { userId, idempotencyKey }: UserContext,
  collection: Collection<Table>,
): Promise<Row<Table> | undefined> {
  if (idempotencyKey === undefined) {
    return undefined;
  }
  const [outcome] = await getLookupQuery(tx).execute({ userId, key: idempotencyKey });
  if (!outcome) {
    return undefined;
  }
  if (outcome.collection !== collection.name) {
    throw new ValidationError(
      `Idempotency-Key ${idempotencyKey} was already used for collection ${outcome.collection}`,
    );
  }
  const [row] = await selectRowsById(tx, collection, outcome.recordScopeId, [outcome.recordId]);
  if (!row) {
    throw new NotFoundError('Record');
  }
  return { ...row, revision: outcome.revision, version: outcome.version ?? undefined };
}

export async function saveIdempotencyKey(
  tx: Queryable,
  { userId, idempotencyKey }: UserContext,
  collection: Collection,
  row: Row,
): Promise<void> {
  if (idempotencyKey === undefined) {
    return;
  }
  await insertRow(tx, idempotencyKeys, {
    userId,
    key: idempotencyKey,
    collection: collection.name,
    recordScopeId: row.scopeId,
    recordId: row.id,
    revision: row.revision,
    version: row.version,
  });
}
