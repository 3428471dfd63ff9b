import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { classes } from '../classes/tables.ts';

/** A user's secret calendar token for one class. It is looked up by hash, and kept encrypted to show it again. */
export const calendarSubscriptions = pgTable(
  'calendar_subscriptions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    classId: uuid()
      .notNull()
      .references(() => classes.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    encryptedToken: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.classId] }), index().on(table.classId)],
);
