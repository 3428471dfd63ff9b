import { boolean, date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineKeyedIndexes, keyedColumns } from '../sync/columns.ts';
import { defineEditableIndexes, editableColumns } from '../sync/editableColumns.ts';

export const TASK_TYPES = ['homework', 'exam'] as const;
export const TASK_VISIBILITIES = ['class', 'private'] as const;

/** A private task is in its author's scope and outlives the class, so `classId` and `subjectId` have no foreign key. */
export const tasks = pgTable(
  'tasks',
  {
    ...editableColumns,
    classId: uuid().notNull(),
    visibility: text({ enum: TASK_VISIBILITIES }).notNull(),
    type: text({ enum: TASK_TYPES }).notNull(),
    subjectId: uuid().notNull(),
    title: text().notNull(),
    details: text().notNull(),
    dueDate: date().notNull(),
  },
  defineEditableIndexes,
);

/** In the user's scope, keyed by task id. */
export const taskStatuses = pgTable(
  'task_statuses',
  { ...keyedColumns, done: boolean().notNull() },
  defineKeyedIndexes,
);
