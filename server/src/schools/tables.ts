import { doublePrecision, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { defineKeyedIndexes, defineSyncedIndexes, INSTANT, keyedColumns, syncedColumns } from '../sync/columns.ts';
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

/** All that the classes of a school learn of each other. Keyed by class id. */
export const linkedClasses = pgTable(
  'linked_classes',
  { ...keyedColumns, name: text().notNull(), linkedAt: timestamp(INSTANT).notNull().defaultNow() },
  defineKeyedIndexes,
);

export type SchoolRow = typeof schools.$inferSelect;
