import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';
import { defineKeyedIndexes, defineSyncedIndexes, keyedColumns, syncedColumns } from '../sync/columns.ts';
import { FEDERAL_STATES } from './federalStates.ts';

export const schools = pgTable(
  'schools',
  {
    ...syncedColumns,
    name: text().notNull(),
    federalState: text({ enum: FEDERAL_STATES }).notNull(),
    town: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    schoolCode: text().notNull().unique(),
  },
  defineSyncedIndexes,
);

/** The names of a school's classes, which is all that linked classes learn of each other. Keyed by class id. */
export const linkedClasses = pgTable('linked_classes', { ...keyedColumns, name: text().notNull() }, defineKeyedIndexes);

export type SchoolRow = typeof schools.$inferSelect;
