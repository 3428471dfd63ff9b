import { getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { cacheByArgument } from './cacheByArgument.ts';
import type { Queryable } from './database.ts';

/** Converts a column's value to text that is not empty and holds no tab, and back. */
interface ColumnCodec {
  encodedValue: SQL;
  decodeValue: (text: string) => unknown;
}

function buildColumnCodec(column: Column): ColumnCodec {
  const isEnum = column.dataType === 'string' && column.enumValues !== undefined;
  if (column.columnType === 'PgUUID' || column.columnType === 'PgDateString' || isEnum) {
    return { encodedValue: sql`${column}`, decodeValue: (text) => text };
  }
  switch (column.dataType) {
    case 'number':
      return { encodedValue: sql`${column}`, decodeValue: Number };
    case 'boolean':
      return { encodedValue: sql`${column}::int`, decodeValue: (text) => text === '1' };
    case 'date':
      return {
        encodedValue: sql`(date_part('epoch', ${column}) * 1000)::bigint`,
        decodeValue: (text) => new Date(Number(text)),
      };
    default:
      // JSON escapes the tabs of users' text.
      return { encodedValue: sql`to_json(${column})`, decodeValue: (text): unknown => JSON.parse(text) };
  }
}

const getRowCodec = cacheByArgument((table: PgTable) => {
  const fields = Object.entries(getTableColumns(table)).map(([name, column]) => ({
    name,
    column,
    ...buildColumnCodec(column),
  }));
  // An empty cell stands for null.
  const encodedValues = fields.map(({ column, encodedValue }) =>
    column.notNull ? encodedValue : sql`coalesce((${encodedValue})::text, '')`,
  );
  const nullRow: Record<string, unknown> = Object.fromEntries(fields.map(({ name }) => [name, null]));

  function decodeRow(text: string): object {
    const cells = text.split('\t');
    const row = { ...nullRow };
    fields.forEach(({ name, decodeValue }, index) => {
      const cell = cells[index];
      if (cell) {
        row[name] = decodeValue(cell);
      }
    });
    return row;
  }

  return { encodedRow: sql`concat_ws(chr(9), ${sql.join(encodedValues, sql`, `)})`, decodeRow };
});

/**
 * Passes the rows of `db.select().from(table).where(condition)` through `convertRow`, each while the next ones arrive.
 * A row travels as one tab-separated value, because the driver's and Drizzle's cost per cell dominates a large read.
 */
export async function selectTableRows<Result>(
  db: Queryable,
  table: PgTable,
  condition: SQL | undefined,
  convertRow: (row: object) => Result,
): Promise<Result[]> {
  const { encodedRow, decodeRow } = getRowCodec(table);
  const query = db.select({ encodedRow }).from(table).where(condition).toSQL();
  const { rows } = await db.$client.query<[Result]>({
    text: query.sql,
    values: query.params,
    rowMode: 'array',
    types: { getTypeParser: () => (text: string) => convertRow(decodeRow(text)) },
  });
  return rows.map(([result]) => result);
}
