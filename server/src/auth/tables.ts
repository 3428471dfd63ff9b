import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { defineSyncedIndexes, INSTANT, syncedColumns } from '../sync/columns.ts';

export const LOCALES = ['de', 'en'] as const;
export const AUTH_PROVIDERS = ['email', 'facebook'] as const;

export type Locale = (typeof LOCALES)[number];

export const users = pgTable(
  'users',
  {
    ...syncedColumns,
    displayName: text().notNull(),
    /** Stored in lower case. Null for a Facebook account without one. */
    email: text().unique(),
    emailVerifiedAt: timestamp(INSTANT),
    authProvider: text({ enum: AUTH_PROVIDERS }).notNull(),
    passwordHash: text(),
    facebookId: text().unique(),
    locale: text({ enum: LOCALES }).notNull(),
    /** When the user accepted the terms and declared that they are 16 or have a guardian's consent. */
    termsAcceptedAt: timestamp(INSTANT).notNull(),
    createdAt: timestamp(INSTANT).notNull(),
  },
  defineSyncedIndexes,
);

export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    deviceName: text(),
    createdAt: timestamp(INSTANT).notNull(),
    lastUsedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Single-use secrets sent by mail. Each is valid only while the account still has `email`. */
export const mailTokens = pgTable(
  'mail_tokens',
  {
    tokenHash: text().primaryKey(),
    purpose: text({ enum: ['verifyEmail', 'resetPassword'] }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.userId)],
);
