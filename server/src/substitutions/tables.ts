import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineEditableIndexes, editableColumns } from '../sync/editableColumns.ts';

export const SUBSTITUTION_KINDS = ['cancelled', 'room', 'teacher', 'moved'] as const;
export const SUBSTITUTION_SOURCES = ['feed', 'manual'] as const;

/** `createdBy` and `updatedBy` are null on entries that a scheduled fetch wrote. */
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

export type SubstitutionRow = typeof substitutions.$inferSelect;
export type SubstitutionKind = SubstitutionRow['kind'];
