import { z } from 'zod';
import { syncedRecordSchema } from '../sync/collection.ts';
import { SUBSTITUTION_KINDS, SUBSTITUTION_SOURCES } from './tables.ts';

export const substitutionSchema = syncedRecordSchema
  .extend({
    classId: z.uuid(),
    date: z.iso.date(),
    period: z.int(),
    kind: z.enum(SUBSTITUTION_KINDS).describe('A move is `cancelled` where it starts and `moved` where it takes place'),
    subjectId: z.uuid().nullable().describe('The subject of the affected lesson; null if no subject matches'),
    replacementSubjectId: z.uuid().nullable().describe('The subject taught instead, if it differs and is known'),
    subject: z.string().describe("The plan's name of the subject taught, or of the cancelled one"),
    originalSubject: z.string().describe("The plan's name of the replaced subject; empty if it does not change"),
    originalTeacher: z.string(),
    course: z.string().describe('The course that the plan names beside the class, such as ma2'),
    room: z.string().describe('Empty if the plan names none'),
    teacher: z.string().describe('Empty if the plan names none'),
    note: z.string(),
    linkedDate: z.iso.date().nullable().describe('The other end of a manual move'),
    linkedPeriod: z.int().nullable(),
    source: z.enum(SUBSTITUTION_SOURCES).describe('`feed` includes uploaded plan files'),
    fetchedAt: z.iso.datetime().describe('When the entry last changed'),
  })
  .meta({ id: 'Substitution' });

export type Substitution = z.infer<typeof substitutionSchema>;
