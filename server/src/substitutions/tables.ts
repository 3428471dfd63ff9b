import { date, index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { defineKeyedIndexes, INSTANT, keyedColumns } from '../sync/columns.ts';
import { defineEditableIndexes, editableColumns } from '../sync/editableColumns.ts';
import { scopes } from '../sync/tables.ts';
import type { FetchedPage } from './feed/fetchPage.ts';
import { PLAN_FORMATS } from './parsers/types.ts';
import { PLAN_FAILURES } from './planError.ts';

export const SUBSTITUTION_KINDS = ['cancelled', 'room', 'teacher', 'moved'] as const;
export const SUBSTITUTION_SOURCES = ['feed', 'manual'] as const;

/** `createdBy` and `updatedBy` are set on manual entries only. */
export const substitutions = pgTable(
  'substitutions',
  {
    ...editableColumns,
    classId: uuid().notNull(),
    date: date().notNull(),
    period: integer().notNull(),
    kind: text({ enum: SUBSTITUTION_KINDS }).notNull(),
    subjectId: uuid(),
    replacementSubjectId: uuid(),
    subject: text().notNull().default(''),
    originalSubject: text().notNull().default(''),
    originalTeacher: text().notNull().default(''),
    course: text().notNull().default(''),
    room: text().notNull().default(''),
    teacher: text().notNull().default(''),
    note: text().notNull().default(''),
    linkedDate: date(),
    linkedPeriod: integer(),
    source: text({ enum: SUBSTITUTION_SOURCES }).notNull(),
  },
  (table) => [...defineEditableIndexes(table), index().on(table.scopeId, table.date)],
);

/** In the school's scope, keyed by school id. `fetchedAt` is the last success; `failure` is set if a later fetch failed. */
export const substitutionFeeds = pgTable(
  'substitution_feeds',
  {
    ...keyedColumns,
    url: text().notNull(),
    username: text(),
    encryptedPassword: text(),
    format: text({ enum: PLAN_FORMATS }).notNull(),
    fetchedAt: timestamp(INSTANT).notNull(),
    failure: text({ enum: PLAN_FAILURES }),
    retryAt: timestamp(INSTANT),
  },
  defineKeyedIndexes,
);

/** The parsed pages of a feed's last success, which stand in for those that answer 304. */
export const substitutionFeedCaches = pgTable('substitution_feed_caches', {
  schoolId: uuid()
    .primaryKey()
    .references(() => scopes.id, { onDelete: 'cascade' }),
  pages: jsonb().$type<FetchedPage[]>().notNull(),
});

/** In the class's scope, keyed by class id. Without a row, plans are read under the class's own name. */
export const planSettings = pgTable(
  'plan_settings',
  {
    ...keyedColumns,
    className: text().notNull(),
    uploadedAt: timestamp(INSTANT),
    skippedValues: text().array().notNull().default([]),
  },
  defineKeyedIndexes,
);

export type FeedRow = typeof substitutionFeeds.$inferSelect;
export type PlanSettingsRow = typeof planSettings.$inferSelect;
export type SubstitutionRow = typeof substitutions.$inferSelect;
export type SubstitutionKind = SubstitutionRow['kind'];
