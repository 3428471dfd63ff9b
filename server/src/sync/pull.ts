import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../database/database.ts';
import { readSnapshot } from '../database/transaction.ts';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError } from '../http/errors.ts';
import { findViewer, loadAccess } from './access.ts';
import { selectRows, type Collection, type SyncedFields } from './collection.ts';
import { formatCursor, INITIAL_CURSOR, parseCursor, type Cursor } from './cursor.ts';
import { scopes } from './tables.ts';

const PAGE_ROW_COUNT = 2500;

export interface ChangesPage {
  cursor: string;
  revision: number;
  hasMore: boolean;
  reset: boolean;
}

interface PagePlan {
  lastRevision: number;
  changedCollections: Collection[];
}

function matchRowsAfter(collection: Collection, scopeId: string, cursor: Cursor): SQL | undefined {
  const revision = collection.omitsHistory ? Math.max(cursor.revision, cursor.historyRevision) : cursor.revision;
  return and(eq(collection.table.scopeId, scopeId), gt(collection.table.revision, revision));
}

/** Finds where the page ends and which collections it needs, in one query. */
async function planPage(
  tx: Queryable,
  collections: Collection[],
  scope: typeof scopes.$inferSelect,
  cursor: Cursor,
): Promise<PagePlan> {
  if (cursor.revision === scope.revision) {
    return { lastRevision: scope.revision, changedCollections: [] };
  }
  const selects = collections.map(
    (collection) => sql`(select ${collection.name}::text as name, revision from ${collection.table}
      where ${matchRowsAfter(collection, scope.id, cursor)} order by revision limit ${PAGE_ROW_COUNT})`,
  );
  const { rows } = await tx.execute<{ name: string; rowCount: number; lastRevision: string }>(sql`
    select name, count(*)::int as "rowCount", max(revision) as "lastRevision"
    from (select * from (${sql.join(selects, sql` union all `)}) as changes order by revision limit ${PAGE_ROW_COUNT}) as page
    group by name`);

  const rowCount = rows.reduce((sum, row) => sum + row.rowCount, 0);
  if (rowCount === PAGE_ROW_COUNT) {
    // A page never splits a revision, and any collection can have further rows in the last one.
    return { lastRevision: Math.max(...rows.map((row) => Number(row.lastRevision))), changedCollections: collections };
  }
  const changedNames = rows.map((row) => row.name);
  return {
    lastRevision: scope.revision,
    changedCollections: collections.filter(({ name }) => changedNames.includes(name)),
  };
}

/** Returns the next page of the records in `scopeId` that the caller may see, from one snapshot. */
export function pullChanges(
  { db, userId }: UserContext,
  collections: Collection[],
  scopeId: string,
  since: string,
): Promise<ChangesPage> {
  return readSnapshot(db, async (tx) => {
    const viewer = findViewer(await loadAccess(tx, userId), scopeId);
    if (!viewer) {
      throw new NotFoundError('Scope');
    }
    const scope = getFirstRow(await tx.select().from(scopes).where(eq(scopes.id, scopeId)));
    const clientCursor = parseCursor(since);
    const isCursorValid = clientCursor.accessTag === viewer.accessTag && clientCursor.revision <= scope.revision;
    const cursor = isCursorValid
      ? clientCursor
      : { revision: 0, historyRevision: scope.revision, accessTag: viewer.accessTag };

    const { lastRevision, changedCollections } = await planPage(tx, collections, scope, cursor);
    const recordsByCollection = new Map<string, SyncedFields[]>(collections.map(({ name }) => [name, []]));
    for (const collection of changedCollections) {
      const isOnPage = and(matchRowsAfter(collection, scopeId, cursor), lte(collection.table.revision, lastRevision));
      const rows = await selectRows(tx, collection, isOnPage);
      recordsByCollection.set(
        collection.name,
        rows.flatMap((row) => collection.toRecord(row, viewer) ?? []),
      );
    }
    return {
      cursor: formatCursor({ ...cursor, revision: lastRevision }),
      revision: lastRevision,
      hasMore: lastRevision < scope.revision,
      reset: !isCursorValid && since !== INITIAL_CURSOR,
      ...Object.fromEntries(recordsByCollection),
    };
  });
}
