import { boolean, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.ts';
import { defineKeyedIndexes, INSTANT, keyedColumns } from '../sync/columns.ts';

/** In the user's scope, under the user's id. */
export const nextcloudLinks = pgTable(
  'nextcloud_links',
  {
    ...keyedColumns,
    serverUrl: text().notNull(),
    username: text().notNull(),
    /** Names the WebDAV root, and can differ from `username`. */
    davUserId: text().notNull(),
    /** Null once Nextcloud has rejected the password, so that it cannot be sent again. */
    encryptedAppPassword: text(),
    storesUploads: boolean().notNull().default(false),
  },
  defineKeyedIndexes,
);

export const nextcloudLoginFlows = pgTable('nextcloud_login_flows', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  pollUrl: text().notNull(),
  encryptedPollToken: text().notNull(),
  expiresAt: timestamp(INSTANT).notNull(),
});

/** Hosts that answered 429. Nextcloud throttles by IP address, which all our users share. */
export const nextcloudSuspensions = pgTable('nextcloud_suspensions', {
  host: text().primaryKey(),
  expiresAt: timestamp(INSTANT).notNull(),
});

export type NextcloudLinkRow = typeof nextcloudLinks.$inferSelect;
