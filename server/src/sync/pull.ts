import { and, eq, getTableName, gt, lte, sql } from 'drizzle-orm';
import { cacheByArgument } from '../database/cacheByArgument.ts';
import { getFirstRow, type Queryable } from '../database/database.ts';
import { definePreparedQuery } from '../database/preparedQuery.ts';
import { defineRowsQuery } from '../database/rowsQuery.ts';
import { readSnapshot } from '../database/transaction.ts';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError } from '../http/errors.ts';
import { findViewer, loadAccess, type Viewer } from './access.ts';
import { castRow, type Collection, type SyncedFields, type SyncedTable } from './collection.ts';
import { formatCursor, INITIAL_CURSOR, parseCursor, type Cursor } from './cursor.ts';
import { getKnownRevision, planPage, type ScopeContents } from './pagePlan.ts';
import { scopes } from './tables.ts';

export interface ChangesPage {
  cursor: string;
  revision: number;
  hasMore: boolean;
  reset: boolean;
}

interface PageRange {
  scopeId: string;
  cursor: Cursor;
  lastRevision: number;
}

const getScopeQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(scopes)
    .where(eq(scopes.id, sql.placeholder('scopeId')))
    .prepare('select_scope'),
);

const getPageQuery = cacheByArgument((table: SyncedTable) => {
  const isOnPage = and(
    eq(table.scopeId, sql.placeholder('scopeId')),
    gt(table.revision, sql.placeholder('knownRevision')),
    lte(table.revision, sql.placeholder('lastRevision')),
  );
  return defineRowsQuery(table, isOnPage, `select_${getTableName(table)}_page`);
});

async function selectPageEntry(
  tx: Queryable,
  viewer: Viewer,
  collection: Collection,
  { scopeId, cursor, lastRevision }: PageRange,
): Promise<[collectionName: string, records: SyncedFields[]]> {
  const selectPage = getPageQuery(collection.table);
  const values = { scopeId, knownRevision: getKnownRevision(collection, cursor), lastRevision };
  const records = await selectPage(tx, values, (row) => collection.toRecord(castRow(row), viewer));
  return [collection.name, records.filter((record) => record !== null)];
}

/** Returns the next page of the records in `scopeId` that the caller may see, from one snapshot. */
export function pullChanges(
  { db, userId }: UserContext,
  contents: ScopeContents,
  scopeId: string,
  since: string,
): Promise<ChangesPage> {
  return readSnapshot(db, async (tx) => {
    const [access, scopeRows] = await Promise.all([loadAccess(tx, userId), getScopeQuery(tx).execute({ scopeId })]);
    const viewer = findViewer(access, scopeId);
    if (!viewer) {
      throw new NotFoundError('Scope');
    }
    const scope = getFirstRow(scopeRows);
    const clientCursor = parseCursor(since);
    const isCursorValid = clientCursor.accessTag === viewer.accessTag && clientCursor.revision <= scope.revision;
    const cursor = isCursorValid
      ? clientCursor
      : { revision: 0, historyRevision: scope.revision, accessTag: viewer.accessTag };

    const { lastRevision, changedCollections } = await planPage(tx, contents, scope, cursor);
    const range = { scopeId, cursor, lastRevision };
    const changedEntries = await Promise.all(
      changedCollections.map((collection) => selectPageEntry(tx, viewer, collection, range)),
    );
    return {
      cursor: formatCursor({ ...cursor, revision: lastRevision }),
      revision: lastRevision,
      hasMore: lastRevision < scope.revision,
      reset: !isCursorValid && since !== INITIAL_CURSOR,
      ...Object.fromEntries(contents.collections.map(({ name }) => [name, []])),
      ...Object.fromEntries(changedEntries),
    };
  });
}
