import { defineCollection } from '../sync/collection.ts';
import { schoolFreeDaySchema, weekRotationSchema } from './schemas.ts';
import { schoolFreeDays, weekRotations } from './tables.ts';

export const schoolFreeDayCollection = defineCollection({
  name: 'schoolFreeDays',
  eventType: 'schoolFreeDay.changed',
  scopeTypes: ['class'],
  table: schoolFreeDays,
  schema: schoolFreeDaySchema,
  toRecord: (row) => row,
});

export const weekRotationCollection = defineCollection({
  name: 'weekRotations',
  eventType: 'weekRotation.changed',
  scopeTypes: ['class'],
  table: weekRotations,
  schema: weekRotationSchema,
  toRecord: (row) => row,
});
