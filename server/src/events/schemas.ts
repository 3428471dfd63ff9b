import { z } from 'zod';
import { idSchema, instantSchema, plainDateSchema, textSchema } from '../http/schemas.ts';
import { editableRecordSchema, editShape } from '../sync/editable.ts';
import { EVENT_VISIBILITIES } from './tables.ts';

export const MAX_EVENT_TITLE_LENGTH = 200;
export const MAX_EVENT_LOCATION_LENGTH = 200;
export const MAX_EVENT_DESCRIPTION_LENGTH = 10_000;

export const eventVisibilitySchema = z.enum(EVENT_VISIBILITIES);

const locationSchema = textSchema.trim().max(MAX_EVENT_LOCATION_LENGTH);
const descriptionSchema = textSchema.max(MAX_EVENT_DESCRIPTION_LENGTH);
export const dateOrInstantSchema = z.union([plainDateSchema, instantSchema]);

const eventContentSchema = z.strictObject({
  title: textSchema.trim().min(1).max(MAX_EVENT_TITLE_LENGTH),
  description: descriptionSchema,
  location: locationSchema,
  allDay: z.boolean(),
  start: dateOrInstantSchema.describe('A plain date if allDay, otherwise an instant'),
  end: dateOrInstantSchema.describe('Exclusive: an all-day event on 2027-01-14 ends on 2027-01-15'),
});

export const eventSchema = editableRecordSchema
  .extend({
    ...eventContentSchema.shape,
    classId: z.uuid().describe('The posting class'),
    schoolId: z.uuid().nullable().describe('Null unless visibility is school'),
    visibility: eventVisibilitySchema,
    icsUid: z.string().nullable(),
    icsRecurrenceId: z.string().nullable(),
    importId: z.uuid().nullable(),
  })
  .meta({ id: 'Event' });

export const newEventSchema = eventContentSchema
  .extend({
    id: idSchema,
    classId: idSchema,
    allDay: z.boolean().default(false),
    description: descriptionSchema.default(''),
    location: locationSchema.default(''),
    visibility: eventVisibilitySchema.default('class'),
  })
  .meta({ id: 'NewEvent' });

export const eventPatchSchema = eventContentSchema.partial().extend(editShape).meta({ id: 'EventPatch' });

export type CalendarEvent = z.infer<typeof eventSchema>;
export type NewEvent = z.infer<typeof newEventSchema>;
export type EventPatch = z.infer<typeof eventPatchSchema>;
