import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from './database.ts';
import { memoize } from './preparedQuery.ts';

const describeTable = memoize((table: PgTable) => {
  const columns = Object.entries(getTableColumns(table)).map(([name, column]) => ({ name, column }));
  const aliasedColumns = columns.map(({ name, column }) => sql`${column} as ${sql.identifier(name)}`);
  return {
    selectList: sql.join(aliasedColumns, sql`, `),
    encodedColumns: columns.filter(({ column }) => column.dataType !== 'string' && column.dataType !== 'boolean'),
  };
});

/**
 * Returns the same rows as `db.select().from(table).where(condition)`. Drizzle's own mapping inspects every cell,
 * which dominates a large read; this decodes only the columns that the driver does not return ready to use.
 */
export async function selectTableRows(db: Queryable, table: PgTable, condition: SQL = sql`true`): Promise<object[]> {
  const { selectList, encodedColumns } = describeTable(table);
  const { rows } = await db.execute(sql`select ${selectList} from ${table} where ${condition}`);
  for (const { name, column } of encodedColumns) {
    for (const row of rows) {
      row[name] = row[name] === null ? null : column.mapFromDriverValue(row[name]);
    }
  }
  return rows;
}
