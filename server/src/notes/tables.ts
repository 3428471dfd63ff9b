import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineEditableIndexes, editableColumns } from '../sync/editableColumns.ts';

/** In the user's scope. */
export const notes = pgTable(
  'notes',
  { ...editableColumns, title: text().notNull(), body: text().notNull() },
  defineEditableIndexes,
);
