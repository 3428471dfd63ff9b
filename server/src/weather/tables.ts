import { date, doublePrecision, jsonb, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core';
import { defineKeyedIndexes, INSTANT, keyedColumns } from '../sync/columns.ts';
import type { WeatherHour } from './schemas.ts';

/** In the user's scope, keyed by user id. A tombstone has no values; `town` is null for a device position. */
export const homeLocations = pgTable(
  'home_locations',
  { ...keyedColumns, lat: doublePrecision(), lon: doublePrecision(), town: text() },
  defineKeyedIndexes,
);

/** The provider's last answer for one grid point and day, shared by all users and server processes. */
export const cachedForecasts = pgTable(
  'cached_forecasts',
  {
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    date: date().notNull(),
    hours: jsonb().$type<WeatherHour[]>().notNull(),
    fetchedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.lat, table.lon] })],
);

export type CachedForecastRow = typeof cachedForecasts.$inferSelect;
