import { z } from 'zod';
import { instantSchema, textSchema } from '../http/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { federalStateSchema } from './federalStates.ts';

export const schoolNameSchema = textSchema.trim().min(1).max(100);
export const townNameSchema = textSchema.trim().min(1).max(100);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const schoolSchema = syncedRecordSchema
  .extend({
    name: z.string(),
    federalState: federalStateSchema,
    town: z.string().nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    schoolCode: z.string().nullable().describe('Null unless the caller is an admin of a linked class'),
  })
  .meta({ id: 'School' });

export const linkedClassSchema = syncedRecordSchema
  .extend({
    name: z.string(),
    linkedAt: instantSchema.describe('A class can remove the classes that were linked after it'),
  })
  .meta({ id: 'LinkedClass' });

export type LinkedClass = z.infer<typeof linkedClassSchema>;
export type School = z.infer<typeof schoolSchema>;
