import { randomUUID } from 'node:crypto';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { SendOptions } from 'pg-boss';
import { splitIntoBatches } from '../batches/batches.ts';
import { getFirstRow, type Queryable } from '../database/database.ts';
import type { DeferredStatement } from '../database/deferredStatement.ts';
import { getInsertStatements } from '../database/insertStatements.ts';
import type { PlaceholderValues } from '../database/preparedQuery.ts';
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
    private readonly nextRevisions: Map<string, number>,
  ) {
    this.now = dependencies.clock.now();
    this.tx = transaction.tx;
  }

  /** Creates the scope of a new user, class or school and returns its id. */
  async createScope(): Promise<string> {
    const id = randomUUID();
    await this.tx.insert(scopes).values({ id, revision: 1 });
    this.nextRevisions.set(id, 1);
    return id;
  }

  isLocked(scopeId: string): boolean {
    return this.nextRevisions.has(scopeId);
  }

  getNextRevision(scopeId: string): number {
    const revision = this.nextRevisions.get(scopeId);
    if (revision === undefined) {
      throw new Error(`scopeId ${scopeId} is not locked by this write`);
    }
    return revision;
  }

  async insert<Table extends SyncedTable>(collection: Collection<Table>, newRow: NewRow<Table>): Promise<Row<Table>> {
    const stampedRow = this.stampRow(newRow);
    const { getReturningQuery } = getInsertStatements(collection.table, stampedRow);
    const rows = await getReturningQuery(this.tx).execute(stampedRow);
    return getFirstRow(await this.trackChanges(collection, rows));
  }

  /** `insert` as a deferred statement. Nothing is read back, so `row` must have each column as PostgreSQL returns it. */
  async deferInsert<Table extends SyncedTable>(
    collection: Collection<Table>,
    row: Omit<Row<Table>, 'revision'> & { scopeId: string },
  ): Promise<Row<Table>> {
    const stampedRow = this.stampRow(row);
    this.deferStatement(getInsertStatements(collection.table, stampedRow).deferredStatement, stampedRow);
    return getFirstRow(await this.trackChanges(collection, [stampedRow]));
  }

  async insertMany<Table extends SyncedTable>(
    collection: Collection<Table>,
    newRows: NewRow<Table>[],
  ): Promise<Row<Table>[]> {
    const table: SyncedTable = collection.table;
    const stampedRows = newRows.map((newRow) => this.stampRow(newRow));
    const rows: object[] = [];
    for (const batch of splitIntoBatches(stampedRows, INSERT_BATCH_SIZE)) {
      rows.push(...(await this.tx.insert(table).values(batch).returning()));
    }
    return this.trackChanges(collection, rows);
  }

  /** Inserts or overwrites a row of a table with `keyedColumns`: the last write wins. */
  async upsert<Table extends SyncedTable>(collection: Collection<Table>, newRow: NewRow<Table>): Promise<Row<Table>> {
    const table: SyncedTable = collection.table;
    const stampedRow = this.stampRow(newRow);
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

  /** `updateWhere` for many scopes in one statement. */
  async updateInScopes<Table extends SyncedTable>(
    collection: Collection<Table>,
    scopeIds: string[],
    condition: SQL | undefined,
    patch: RowPatch<Table>,
  ): Promise<Row<Table>[]> {
    const table: SyncedTable = collection.table;
    const revisionsByScope = Object.fromEntries(scopeIds.map((scopeId) => [scopeId, this.getNextRevision(scopeId)]));
    const revision = sql`(${JSON.stringify(revisionsByScope)}::jsonb -> ${table.scopeId}::text)::bigint`;
    const rows = await this.tx
      .update(table)
      .set({ ...patch, revision })
      .where(and(inArray(table.scopeId, scopeIds), condition))
      .returning();
    return this.trackChanges(collection, rows);
  }

  /** Runs `statement` in the round trip of the commit, so neither this write nor a trigger can read its effect. */
  deferStatement(statement: DeferredStatement, values: PlaceholderValues): void {
    this.transaction.deferStatement(statement, values);
  }

  enqueueJob<Payload extends object>(job: Job<Payload>, payload: Payload, options?: SendOptions): Promise<void> {
    return enqueueJob(this.dependencies.jobQueue, this.tx, job, payload, options);
  }

  private stampRow<Values extends { scopeId: string }>(row: Values): Values & { revision: number } {
    return { ...row, revision: this.getNextRevision(row.scopeId) };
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
