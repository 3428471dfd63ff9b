import { integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineKeyedIndexes, defineSyncedIndexes, keyedColumns, syncedColumns } from '../sync/columns.ts';

export const SLOT_WEEK_TYPES = ['all', 'A', 'B'] as const;

/** Wall-clock times at the school, as `HH:mm`. */
export interface PeriodTime {
  startTime: string;
  endTime: string;
}

/** One period of one subject. An empty room or teacher comes from the subject, and a null time from the period. */
export const timetableSlots = pgTable(
  'timetable_slots',
  {
    ...syncedColumns,
    version: integer().notNull().default(1),
    classId: uuid().notNull(),
    weekday: integer().notNull(),
    period: integer().notNull(),
    weekType: text({ enum: SLOT_WEEK_TYPES }).notNull().default('all'),
    subjectId: uuid().notNull(),
    room: text().notNull().default(''),
    teacher: text().notNull().default(''),
    startTime: text(),
    endTime: text(),
  },
  defineSyncedIndexes,
);

/** Keyed by class id. `periods[0]` is period 1. */
export const periodSchedules = pgTable(
  'period_schedules',
  { ...keyedColumns, periods: jsonb().$type<PeriodTime[]>().notNull() },
  defineKeyedIndexes,
);

export type TimetableSlotRow = typeof timetableSlots.$inferSelect;
export type PeriodScheduleRow = typeof periodSchedules.$inferSelect;
