import { bigint, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

/** One row per user, class and school, under the same id. Deleting it deletes every row of the scope. */
export const scopes = pgTable('scopes', {
  id: uuid().primaryKey(),
  revision: bigint({ mode: 'number' }).notNull().default(0),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => scopes.id, { onDelete: 'cascade' }),
    key: uuid().notNull(),
    collection: text().notNull(),
    recordScopeId: uuid().notNull(),
    recordId: uuid().notNull(),
    revision: bigint({ mode: 'number' }).notNull(),
    version: integer(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);
