import { sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../database/database.ts';
import { definePreparedQuery, SINGLE_ROW, type PlaceholderValues } from '../database/preparedQuery.ts';
import type { UserContext } from '../dependencies.ts';
import { userAccessSql, type ClassAccess } from './access.ts';
import { isReplaySql } from './idempotency.ts';

/** What a user's write has to know before it changes anything. */
interface WriteChecks {
  classes: ClassAccess[];
  isReplay: boolean;
  isConditionMet: boolean;
}

export type WriteCheckReader = (tx: Queryable, context: UserContext) => Promise<WriteChecks>;

/**
 * Declares the one query that a user's write sends behind its locks. It also evaluates `condition`, whose placeholders
 * the returned function binds.
 */
export function defineWriteChecks<Values extends PlaceholderValues>(
  name: string,
  condition: SQL,
): (values: Values) => WriteCheckReader {
  const columns = { classes: userAccessSql, isReplay: isReplaySql, isConditionMet: condition.mapWith(Boolean) };
  const getQuery = definePreparedQuery((db) => db.select(columns).from(SINGLE_ROW).prepare(`check_${name}`));
  return (values) =>
    async (tx, { userId, idempotencyKey = null }) =>
      getFirstRow(await getQuery(tx).execute({ userId, idempotencyKey, ...values }));
}

export const readDefaultChecks = defineWriteChecks('write', sql`true`)({});
