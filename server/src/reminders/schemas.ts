import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../http/schemas.ts';
import { editableRecordSchema, editShape } from '../sync/editable.ts';
import { CANCEL_REASONS, REMINDER_REPEATS, REMINDER_STATES, REMINDER_TARGET_TYPES } from './tables.ts';

const targetTypeSchema = z.enum(REMINDER_TARGET_TYPES);

const reminderContentSchema = z.strictObject({
  text: textSchema.trim().max(200).describe('The free text, or the title to show once the target is unavailable'),
  fireAt: instantSchema,
  repeat: z.enum(REMINDER_REPEATS),
});

const occurrenceSchema = z.object({ fireAt: z.iso.datetime(), notificationText: z.string() });

export const reminderSchema = editableRecordSchema
  .extend({
    ...reminderContentSchema.shape,
    userId: z.uuid(),
    classId: z.uuid().nullable(),
    targetType: targetTypeSchema,
    targetId: z.uuid().nullable(),
    state: z.enum(REMINDER_STATES),
    cancelReason: z.enum(CANCEL_REASONS).nullable(),
    lastSentAt: z.iso.datetime().nullable(),
    notificationText: z.string().describe('What shows at fireAt, under the deduplicationKey {id}@{fireAt}'),
    laterOccurrences: z.array(occurrenceSchema).describe('The next repeats after fireAt, for scheduling on a phone'),
  })
  .meta({ id: 'Reminder' });

export const newReminderSchema = reminderContentSchema
  .extend({ id: idSchema, targetType: targetTypeSchema, targetId: idSchema.nullish(), classId: idSchema.nullish() })
  .refine(({ targetType, targetId }) => (targetType === 'free') === !targetId, {
    path: ['targetId'],
    error: 'is required for targetType task and event, and not allowed for free',
  })
  .meta({ id: 'NewReminder' });

export const reminderPatchSchema = reminderContentSchema.partial().extend(editShape).meta({ id: 'ReminderPatch' });

export type Reminder = z.infer<typeof reminderSchema>;
export type NewReminder = z.infer<typeof newReminderSchema>;
export type ReminderPatch = z.infer<typeof reminderPatchSchema>;
