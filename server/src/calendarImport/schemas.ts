import { z } from 'zod';
import { eventVisibilitySchema } from '../events/schemas.ts';
import { textSchema } from '../http/schemas.ts';

export const importQuerySchema = z.strictObject({
  visibility: eventVisibilitySchema.default('class'),
  dryRun: z.enum(['true', 'false']).default('false').describe('With true, nothing is stored'),
});

export const importUrlSchema = z.strictObject({ url: textSchema.trim().min(1).max(2000) });

const previewEventSchema = z
  .object({
    id: z.uuid(),
    change: z.enum(['created', 'updated', 'removed']),
    title: z.string(),
    location: z.string(),
    allDay: z.boolean(),
    start: z.string(),
    end: z.string(),
  })
  .meta({ id: 'CalendarImportPreviewEvent' });

export const importResultSchema = z
  .object({
    importId: z.uuid().nullable().describe('Null after a dry run, and when nothing changed'),
    calendarName: z.string(),
    createdCount: z.int(),
    updatedCount: z.int(),
    removedCount: z.int().describe('Earlier imported occurrences that the file cancels or drops from their series'),
    unchangedCount: z.int(),
    invalidEventCount: z.int().describe('Events that were left out for an invalid start or rule'),
    outOfRangeSeriesCount: z.int().describe("Series without an occurrence in the class's school year"),
    preview: z.array(previewEventSchema).describe('The changes by date, at most 100 of each kind'),
  })
  .meta({ id: 'CalendarImportResult' });

export const calendarImportSchema = z
  .object({
    id: z.uuid(),
    visibility: eventVisibilitySchema,
    calendarName: z.string(),
    eventCount: z.int(),
    createdBy: z.uuid().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'CalendarImport' });

export const undoResultSchema = z.object({
  revertedCount: z.int(),
  keptCount: z.int().describe('Events that were changed after the import, and stay as they are'),
});

export type ImportQuery = z.infer<typeof importQuerySchema>;
export type PreviewEvent = z.infer<typeof previewEventSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
export type CalendarImport = z.infer<typeof calendarImportSchema>;
export type UndoResult = z.infer<typeof undoResultSchema>;
