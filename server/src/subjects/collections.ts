import { defineCollection } from '../sync/collection.ts';
import { subjectSchema, subjectSelectionSchema } from './schemas.ts';
import { subjects, subjectSelections } from './tables.ts';

export const subjectCollection = defineCollection({
  name: 'subjects',
  eventType: 'subject.changed',
  scopeTypes: ['class'],
  table: subjects,
  schema: subjectSchema,
  toRecord: (row) => row,
});

export const subjectSelectionCollection = defineCollection({
  name: 'subjectSelections',
  eventType: 'subjectSelection.changed',
  scopeTypes: ['user'],
  table: subjectSelections,
  schema: subjectSelectionSchema,
  toRecord: (row) => row,
});
