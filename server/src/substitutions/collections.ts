import { defineCollection } from '../sync/collection.ts';
import { substitutionSchema } from './schemas.ts';
import { substitutions } from './tables.ts';

export const substitutionCollection = defineCollection({
  name: 'substitutions',
  eventType: 'substitution.updated',
  scopeTypes: ['class'],
  table: substitutions,
  schema: substitutionSchema,
  toRecord: (row) => substitutionSchema.parse({ ...row, fetchedAt: row.updatedAt.toISOString() }),
});
