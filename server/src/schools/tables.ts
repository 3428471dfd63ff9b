import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';
import { defineSyncedIndexes, syncedColumns } from '../sync/columns.ts';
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

export type SchoolRow = typeof schools.$inferSelect;
