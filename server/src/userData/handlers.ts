import { eq, or } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { createOwnerViewer, findVisibleRecord, loadAccess } from '../sync/access.ts';
import { selectRows, selectScopeIds, type Collection, type Row } from '../sync/collection.ts';
import type { EditableTable } from '../sync/editable.ts';
import type { Write } from '../sync/write.ts';

/** States how the data export and the account deletion treat one table that refers to a user. */
export interface UserDataHandler {
  table: PgTable;
  /** Returns sections of the export file by name. Absent when the table holds only secrets or bookkeeping. */
  exportRecords?(db: Queryable, userId: string): Promise<Record<string, unknown[]>>;
  /** Runs before the deletion's transaction, which must not wait for another server. */
  revokeExternalAccess?(dependencies: Dependencies, userId: string): Promise<void>;
  /** The class and school scopes that `erase` writes to. */
  selectSharedScopeIds?(db: Queryable, userId: string): Promise<string[]>;
  /** Does what the cascade from the user's scope does not: anonymizes shared rows, enqueues file removal. */
  erase?(write: Write, userId: string): Promise<void>;
}

function buildExportSection(collection: Collection, rows: Row[], userId: string): Record<string, unknown[]> {
  return { [collection.name]: rows.flatMap((row) => collection.toRecord(row, createOwnerViewer(userId)) ?? []) };
}

/** For secrets and bookkeeping: never exported, deleted by cascade. */
export function defineInternalData(table: PgTable): UserDataHandler {
  return { table };
}

/** For a collection in the user's scope: exported whole, deleted by cascade. */
export function definePersonalData(collection: Collection): UserDataHandler {
  const { table } = collection;
  return {
    table,
    exportRecords: async (db, userId) =>
      buildExportSection(collection, await selectRows(db, collection, eq(table.scopeId, userId)), userId),
  };
}

/** For shared editable records: those the user created are exported, and deletion clears their authorship. */
export function defineAuthoredData(collection: Collection<EditableTable>): UserDataHandler {
  const { table } = collection;

  function selectSharedScopeIds(db: Queryable, userId: string): Promise<string[]> {
    return selectScopeIds(db, table, or(eq(table.createdBy, userId), eq(table.updatedBy, userId)));
  }

  return {
    table,
    selectSharedScopeIds,
    async exportRecords(db, userId) {
      const access = await loadAccess(db, userId);
      const createdRows = await selectRows(db, collection, eq(table.createdBy, userId));
      // After leaving a class, the user must not receive what others have since written into their records.
      const rows = createdRows.filter((row) => row.updatedBy === userId || findVisibleRecord(access, collection, row));
      return buildExportSection(collection, rows, userId);
    },
    async erase(write, userId) {
      for (const scopeId of await selectSharedScopeIds(write.tx, userId)) {
        await write.updateWhere(collection, scopeId, eq(table.createdBy, userId), { createdBy: null });
        await write.updateWhere(collection, scopeId, eq(table.updatedBy, userId), { updatedBy: null });
      }
    },
  };
}
