import { defineCollection } from '../sync/collection.ts';
import { formatTimestamps } from '../sync/editable.ts';
import { gradeSchema, gradeSettingsSchema } from './schemas.ts';
import { grades, gradeSettings } from './tables.ts';

export const gradeCollection = defineCollection({
  name: 'grades',
  eventType: 'grade.changed',
  scopeTypes: ['user'],
  table: grades,
  schema: gradeSchema,
  toRecord: (row) => ({ ...row, ...formatTimestamps(row), userId: row.scopeId }),
});

export const gradeSettingsCollection = defineCollection({
  name: 'gradeSettings',
  eventType: 'gradeSettings.changed',
  scopeTypes: ['user'],
  table: gradeSettings,
  schema: gradeSettingsSchema,
  toRecord: (row) => row,
});
