import { z } from 'zod';
import { idSchema, plainDateSchema, textSchema } from '../http/schemas.ts';
import { roomSchema, teacherSchema } from '../subjects/schemas.ts';
import { syncedRecordSchema } from '../sync/collection.ts';
import { MAX_PERIOD } from '../time/periods.ts';
import { MAX_NOTE_LENGTH } from './limits.ts';
import { PLAN_FORMATS } from './parsers/types.ts';
import { PLAN_FAILURES } from './planError.ts';
import { SUBSTITUTION_KINDS, SUBSTITUTION_SOURCES } from './tables.ts';

const periodSchema = z.int().min(1).max(MAX_PERIOD);
const planFormatSchema = z.enum(PLAN_FORMATS).meta({ id: 'PlanFormat' });
const skippedValuesSchema = z.array(z.string()).describe("Unreadable dates and periods of the class's rows");

export const planClassNameSchema = textSchema.trim().min(1).max(40).describe("The class's name in the school's plan");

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

export const substitutionListSchema = z.object({ substitutions: z.array(substitutionSchema) });

export const lessonChangeSchema = z
  .strictObject({
    date: plainDateSchema,
    periods: z.array(periodSchema).min(1).max(MAX_PERIOD),
    subjectId: idSchema,
    kind: z.enum(SUBSTITUTION_KINDS),
    room: roomSchema.default(''),
    teacher: teacherSchema.default(''),
    note: textSchema.trim().max(MAX_NOTE_LENGTH).default(''),
    target: z
      .strictObject({ date: plainDateSchema, period: periodSchema })
      .optional()
      .describe('Where the first of the periods moves to'),
  })
  .refine(({ kind, target }) => (kind === 'moved') === (target !== undefined), 'target is required for kind moved only')
  .refine(({ kind, room }) => kind !== 'room' || room !== '', 'room is required for kind room')
  .meta({ id: 'LessonChange' });

const previewEntrySchema = substitutionSchema
  .pick({
    date: true,
    period: true,
    kind: true,
    subjectId: true,
    replacementSubjectId: true,
    subject: true,
    originalSubject: true,
    originalTeacher: true,
    course: true,
    room: true,
    teacher: true,
    note: true,
  })
  .meta({ id: 'PlanPreviewEntry' });

export const planPreviewSchema = z
  .object({
    format: planFormatSchema,
    className: z.string(),
    classNames: z.array(z.string()).describe('The classes that the plan names'),
    dates: z.array(z.iso.date()).describe('The days that the plan covers'),
    substitutions: z.array(previewEntrySchema),
    skippedValues: skippedValuesSchema,
  })
  .meta({ id: 'PlanPreview' });

export const planImportQuerySchema = z.strictObject({
  dryRun: z.stringbool().default(false),
  className: planClassNameSchema.optional(),
});

export const planSettingsSchema = syncedRecordSchema
  .extend({ className: z.string(), uploadedAt: z.iso.datetime().nullable(), skippedValues: skippedValuesSchema })
  .meta({ id: 'PlanSettings' });

export const feedSchema = syncedRecordSchema
  .extend({
    url: z.string().nullable().describe('Null unless the viewer is an admin'),
    username: z.string().nullable().describe('Null unless the viewer is an admin'),
    format: planFormatSchema,
    fetchedAt: z.iso.datetime().describe('The last successful fetch'),
    failure: z.enum(PLAN_FAILURES).nullable().describe('Why the latest fetch failed'),
  })
  .meta({ id: 'SubstitutionFeed' });

export const feedInputSchema = z
  .strictObject({
    url: textSchema.trim().max(2000),
    className: planClassNameSchema,
    login: z
      .strictObject({ username: textSchema.trim().min(1).max(200), password: textSchema.max(200) })
      .nullable()
      .optional()
      .describe('HTTP Basic credentials. If omitted, the stored login is kept unless the origin of url changes'),
  })
  .meta({ id: 'SubstitutionFeedInput' });

export type LessonChange = z.infer<typeof lessonChangeSchema>;
export type PreviewEntry = z.infer<typeof previewEntrySchema>;
export type PlanPreview = z.infer<typeof planPreviewSchema>;
export type PlanImportQuery = z.infer<typeof planImportQuerySchema>;
export type Feed = z.infer<typeof feedSchema>;
export type FeedInput = z.infer<typeof feedInputSchema>;
export type Substitution = z.infer<typeof substitutionSchema>;
