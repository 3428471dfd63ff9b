import { defineCollection } from '../sync/collection.ts';
import { linkedClassSchema, schoolSchema } from './schemas.ts';
import { linkedClasses, schools } from './tables.ts';

export const schoolCollection = defineCollection({
  name: 'schools',
  eventType: 'school.changed',
  scopeTypes: ['school'],
  table: schools,
  schema: schoolSchema,
  toRecord: (row, viewer) => ({ ...row, schoolCode: viewer.role === 'admin' ? row.schoolCode : null }),
});

export const linkedClassCollection = defineCollection({
  name: 'linkedClasses',
  eventType: 'linkedClass.changed',
  scopeTypes: ['school'],
  table: linkedClasses,
  schema: linkedClassSchema,
  toRecord: (row) => ({ ...row, linkedAt: row.linkedAt.toISOString() }),
});
