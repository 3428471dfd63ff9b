import { defineCollection } from '../sync/collection.ts';
import { schoolSchema } from './schemas.ts';
import { schools } from './tables.ts';

export const schoolCollection = defineCollection({
  name: 'schools',
  eventType: 'school.changed',
  scopeTypes: ['school'],
  table: schools,
  schema: schoolSchema,
  toRecord: (row, viewer) => ({ ...row, schoolCode: viewer.role === 'admin' ? row.schoolCode : null }),
});
