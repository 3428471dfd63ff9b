import { fillPlaceholders, getTableColumns, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { cacheByArgument } from './cacheByArgument.ts';
import { queryBuilder, type Queryable } from './database.ts';
import type { PlaceholderValues } from './preparedQuery.ts';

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
    const row = { ...nullRow };
    let cellStart = 0;
    for (const { name, decodeValue } of fields) {
      const cellEnd = text.indexOf('\t', cellStart);
      if (cellEnd > cellStart) {
        row[name] = decodeValue(text.slice(cellStart, cellEnd));
      }
      cellStart = cellEnd + 1;
    }
    return row;
  }

  // The empty last argument ends every cell with a tab.
  return { encodedRow: sql`concat_ws(chr(9), ${sql.join(encodedValues, sql`, `)}, '')`, decodeRow };
});

/** Runs a query, and passes each row through `convertRow` while the next ones arrive. */
type RowsQuery = <Result>(
  db: Queryable,
  values: PlaceholderValues,
  convertRow: (row: object) => Result,
) => Promise<Result[]>;

/**
 * Declares the equivalent of `db.select().from(table).where(condition)`, as a prepared statement if it has a `name`.
 * A row travels as one tab-separated value, because the driver's and Drizzle's cost per cell dominates a large read.
 */
export function defineRowsQuery(table: PgTable, condition?: SQL, name?: string): RowsQuery {
  const { encodedRow, decodeRow } = getRowCodec(table);
  const query = queryBuilder.select({ encodedRow }).from(table).where(condition).toSQL();
  return async (db, values, convertRow) => {
    const { rows } = await db.$client.query<[ReturnType<typeof convertRow>]>({
      name,
      text: query.sql,
      values: fillPlaceholders(query.params, values),
      rowMode: 'array',
      types: { getTypeParser: () => (text: string) => convertRow(decodeRow(text)) },
    });
    return rows.map(([result]) => result);
  };
}
