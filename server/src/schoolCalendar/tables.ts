import { date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineKeyedIndexes, defineSyncedIndexes, keyedColumns, syncedColumns } from '../sync/columns.ts';

export const WEEK_TYPES = ['A', 'B'] as const;
export const ROTATION_MODES = ['everyWeek', 'skipHolidayWeeks', 'calendarWeekParity'] as const;

export const schoolFreeDays = pgTable(
  'school_free_days',
  {
    ...syncedColumns,
    classId: uuid().notNull(),
    name: text().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  defineSyncedIndexes,
);

/** Keyed by class id: the week of `anchorDate` is `anchorWeekType`. A class without a live row has no A/B weeks. */
export const weekRotations = pgTable(
  'week_rotations',
  {
    ...keyedColumns,
    mode: text({ enum: ROTATION_MODES }).notNull(),
    anchorDate: date().notNull(),
    anchorWeekType: text({ enum: WEEK_TYPES }).notNull(),
  },
  defineKeyedIndexes,
);
