import { and, eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../database/database.ts';
import { createOwnerViewer } from '../sync/access.ts';
import { selectRows, selectScopeIds, type Collection, type SyncedTable } from '../sync/collection.ts';
import type { RowPatch } from '../sync/write.ts';
import type { UserDataHandler } from './handlers.ts';

/** For shared rows that name one user in `userColumn`: exported to that user, and overwritten with `erasedFields`. */
export function defineAttributedData<Table extends SyncedTable>(
  collection: Collection<Table>,
  userColumn: PgColumn,
  erasedFields: RowPatch<Table>,
): UserDataHandler {
  const { table } = collection;

  function selectSharedScopeIds(db: Queryable, userId: string): Promise<string[]> {
    return selectScopeIds(db, table, eq(userColumn, userId));
  }

  return {
    table,
    selectSharedScopeIds,
    async exportRecords(db, userId) {
      const rows = await selectRows(db, collection, and(eq(userColumn, userId), eq(table.deleted, false)));
      return { [collection.name]: rows.map((row) => collection.toRecord(row, createOwnerViewer(userId))) };
    },
    async erase(write, userId) {
      for (const scopeId of await selectSharedScopeIds(write.tx, userId)) {
        await write.updateWhere(collection, scopeId, eq(userColumn, userId), erasedFields);
      }
    },
  };
}
