import { count, sql } from 'drizzle-orm';
import { cacheByArgument } from '../database/cacheByArgument.ts';
import type { Queryable } from '../database/database.ts';
import { definePreparedQuery } from '../database/preparedQuery.ts';
import type { Collection, ScopeType } from './collection.ts';
import type { Cursor } from './cursor.ts';
import type { scopes } from './tables.ts';

const PAGE_ROW_COUNT = 2500;

/** The collections that a scope of `scopeType` can hold. */
export interface ScopeContents {
  scopeType: ScopeType;
  collections: Collection[];
}

interface PagePlan {
  lastRevision: number;
  changedCollections: Collection[];
}

/** The client needs the rows of `collection` with a higher revision than this. */
export function getKnownRevision(collection: Collection, cursor: Cursor): number {
  return collection.omitsHistory ? Math.max(cursor.revision, cursor.historyRevision) : cursor.revision;
}

// Takes `scopeId`, and each collection's known revision under the collection's name.
const definePlanQuery = cacheByArgument(({ scopeType, collections }: ScopeContents) => {
  const firstRows = sql.raw(`order by revision limit ${PAGE_ROW_COUNT}`);
  const selects = collections.map(
    ({ name, table }) => sql`(select ${name}::text as name, revision from ${table}
      where scope_id = ${sql.placeholder('scopeId')} and revision > ${sql.placeholder(name)} ${firstRows})`,
  );
  return definePreparedQuery((db) =>
    db
      .select({ name: sql<string>`name`, rowCount: count(), lastRevision: sql`max(revision)`.mapWith(Number) })
      .from(sql`(select * from (${sql.join(selects, sql` union all `)}) as changes ${firstRows}) as page`)
      .groupBy(sql`name`)
      .prepare(`plan_${scopeType}_page`),
  );
});

/** Finds where the page ends and which collections it needs, in one query. */
export async function planPage(
  tx: Queryable,
  contents: ScopeContents,
  scope: typeof scopes.$inferSelect,
  cursor: Cursor,
): Promise<PagePlan> {
  if (cursor.revision === scope.revision) {
    return { lastRevision: scope.revision, changedCollections: [] };
  }
  const { collections } = contents;
  const knownRevisions = Object.fromEntries(
    collections.map((collection) => [collection.name, getKnownRevision(collection, cursor)]),
  );
  const getPlanQuery = definePlanQuery(contents);
  const rows = await getPlanQuery(tx).execute({ ...knownRevisions, scopeId: scope.id });

  const rowCount = rows.reduce((sum, row) => sum + row.rowCount, 0);
  if (rowCount === PAGE_ROW_COUNT) {
    // A page never splits a revision, and any collection can have further rows in the last one.
    return { lastRevision: Math.max(...rows.map((row) => row.lastRevision)), changedCollections: collections };
  }
  const changedNames = rows.map((row) => row.name);
  return {
    lastRevision: scope.revision,
    changedCollections: collections.filter(({ name }) => changedNames.includes(name)),
  };
}
