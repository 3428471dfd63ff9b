import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineKeyedIndexes, defineSyncedIndexes, keyedColumns, syncedColumns } from '../sync/columns.ts';

export const SUBJECT_COLOR_COUNT = 12;

/** Lucide icon names. */
export const SUBJECT_ICONS = [
  'radical',
  'book-open',
  'messages-square',
  'leaf',
  'landmark',
  'atom',
  'palette',
  'earth',
  'volleyball',
  'croissant',
  'music',
  'flask-conical',
  'scale',
  'heart-handshake',
  'cpu',
  'languages',
  'scroll-text',
  'drama',
  'wrench',
  'coins',
  'users',
  'notebook',
] as const;

export const subjects = pgTable(
  'subjects',
  {
    ...syncedColumns,
    version: integer().notNull().default(1),
    classId: uuid().notNull(),
    name: text().notNull(),
    shortName: text().notNull(),
    colorIndex: integer().notNull(),
    icon: text({ enum: SUBJECT_ICONS }).notNull(),
    teacher: text().notNull().default(''),
    room: text().notNull().default(''),
    feedNames: text().array().notNull().default([]),
    archived: boolean().notNull().default(false),
    sortIndex: integer().notNull(),
  },
  defineSyncedIndexes,
);

/** The subjects that a user does not take. In the user's scope, keyed by class id. */
export const subjectSelections = pgTable(
  'subject_selections',
  { ...keyedColumns, hiddenSubjectIds: uuid().array().notNull() },
  defineKeyedIndexes,
);

export type SubjectRow = typeof subjects.$inferSelect;
