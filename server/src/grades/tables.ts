import { date, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineKeyedIndexes, keyedColumns } from '../sync/columns.ts';
import { defineEditableIndexes, editableColumns } from '../sync/editableColumns.ts';

export const GRADE_SCALES = ['1-6', '0-15'] as const;

export type GradeScale = (typeof GRADE_SCALES)[number];

/** In the user's scope. A grade outlives its class and subject, so it has no foreign key to either. */
export const grades = pgTable(
  'grades',
  {
    ...editableColumns,
    classId: uuid().notNull(),
    subject: text().notNull(),
    scale: text({ enum: GRADE_SCALES }).notNull(),
    value: doublePrecision().notNull(),
    weight: doublePrecision().notNull(),
    date: date().notNull(),
    label: text().notNull(),
  },
  defineEditableIndexes,
);

/** The scale of new grades. In the user's scope, keyed by user id. */
export const gradeSettings = pgTable(
  'grade_settings',
  { ...keyedColumns, scale: text({ enum: GRADE_SCALES }).notNull() },
  defineKeyedIndexes,
);
