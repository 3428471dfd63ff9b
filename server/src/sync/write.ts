import { randomUUID } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../database/database.ts';
import { insertRow } from '../database/insertRow.ts';
import type { PlaceholderValues, PreparedQuery } from '../database/preparedQuery.ts';
import type { Transaction } from '../database/transaction.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Job } from '../jobs/job.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';
import { castRows, type Collection, type Row, type SyncedTable } from './collection.ts';
import { scopes } from './tables.ts';
import type { Change } from './trigger.ts';

// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
const INSERT_BATCH_SIZE = 1000;

export type NewRow<Table extends SyncedTable> = Omit<Table['$inferInsert'], 'revision'> & { scopeId: string };
export type RowPatch<Table extends SyncedTable> = Partial<Table['$inferInsert']>;

/** An open transaction that holds scope locks. Its methods stamp rows with their scope's next revision. */
export class Write {
  readonly changes: Change[] = [];
  readonly now: Date;
  readonly tx: Queryable;

  constructor(
    readonly dependencies: Dependencies,
    private readonly transaction: Transaction,
    private readonly lockedRevisions: Map<string, number>,
  ) {
    this.now = dependencies.clock.now();
    this.tx = transaction.tx;
  }

  /** Creates the scope of a new user, class or school and returns its id. */
  async createScope(): Promise<string> {
    const id = randomUUID();
    await this.tx.insert(scopes).values({ id });
    this.lockedRevisions.set(id, 0);
    return id;
  }

  isLocked(scopeId: string): boolean {
    return this.lockedRevisions.has(scopeId);
  }

  getNextRevision(scopeId: string): number {
    const revision = this.lockedRevisions.get(scopeId);
    if (revision === undefined) {
      throw new Error(`scopeId ${scopeId} is not locked by this write`);
    }
    return revision + 1;
  }

  async insert<Table extends SyncedTable>(collection: Collection<Table>, newRow: NewRow<Table>): Promise<Row<Table>> {
    const row = await insertRow(this.tx, collection.table, {
      ...newRow,
      revision: this.getNextRevision(newRow.scopeId),
    });
    return getFirstRow(await this.trackChanges(collection, [row]));
  }

  async insertMany<Table extends SyncedTable>(
    collection: Collection<Table>,
    newRows: NewRow<Table>[],
  ): Promise<Row<Table>[]> {
    const table: SyncedTable = collection.table;
    const stampedRows = newRows.map((newRow) => ({ ...newRow, revision: this.getNextRevision(newRow.scopeId) }));
    const rows: object[] = [];
    for (let offset = 0; offset < stampedRows.length; offset += INSERT_BATCH_SIZE) {
      const batch = stampedRows.slice(offset, offset + INSERT_BATCH_SIZE);
      rows.push(...(await this.tx.insert(table).values(batch).returning()));
    }
    return this.trackChanges(collection, rows);
  }

  /** Inserts or overwrites a row of a table with `keyedColumns`: the last write wins. */
  async upsert<Table extends SyncedTable>(collection: Collection<Table>, newRow: NewRow<Table>): Promise<Row<Table>> {
    const table: SyncedTable = collection.table;
    const stampedRow = { ...newRow, revision: this.getNextRevision(newRow.scopeId) };
    const rows = await this.tx
      .insert(table)
      .values(stampedRow)
      .onConflictDoUpdate({ target: [table.id, table.scopeId], set: stampedRow })
      .returning();
    return getFirstRow(await this.trackChanges(collection, rows));
  }

  async update<Table extends SyncedTable>(
    collection: Collection<Table>,
    row: Row<Table>,
    patch: RowPatch<Table>,
  ): Promise<Row<Table>> {
    const rows = await this.updateRows(collection.table, row.scopeId, eq(collection.table.id, row.id), patch);
    return getFirstRow(await this.trackChanges(collection, rows, row));
  }

  async updateWhere<Table extends SyncedTable>(
    collection: Collection<Table>,
    scopeId: string,
    condition: SQL | undefined,
    patch: RowPatch<Table>,
  ): Promise<Row<Table>[]> {
    return this.trackChanges(collection, await this.updateRows(collection.table, scopeId, condition, patch));
  }

  /** Runs a statement whose effect the write does not read in the round trip of the commit. */
  deferQuery(query: PreparedQuery, values: PlaceholderValues): void {
    this.transaction.deferQuery(query, values);
  }

  enqueueJob<Payload extends object>(job: Job<Payload>, payload: Payload): Promise<void> {
    return enqueueJob(this.dependencies.jobQueue, this.tx, job, payload);
  }

  private updateRows(
    table: SyncedTable,
    scopeId: string,
    condition: SQL | undefined,
    patch: object,
  ): Promise<object[]> {
    const stampedPatch = { ...patch, revision: this.getNextRevision(scopeId) };
    return this.tx
      .update(table)
      .set(stampedPatch)
      .where(and(eq(table.scopeId, scopeId), condition))
      .returning();
  }

  /** Reports rows for the broadcast and the triggers. Call it after a statement of your own on `tx`. */
  async trackChanges<Table extends SyncedTable>(
    collection: Collection<Table>,
    returnedRows: object[],
    previousRow?: Row<Table>,
  ): Promise<Row<Table>[]> {
    const rows = castRows<Table>(returnedRows);
    const changes = rows.map((row) => ({ collection, row, previousRow }));
    this.changes.push(...changes);
    for (const trigger of this.dependencies.registry.triggers) {
      if (trigger.collection === collection && changes.length > 0) {
        await trigger.run(this, changes);
      }
    }
    return rows;
  }
}
