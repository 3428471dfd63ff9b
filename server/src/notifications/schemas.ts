import { z } from 'zod';
import { syncedRecordSchema } from '../sync/collection.ts';
import { NOTIFICATION_KINDS, PUSH_PLATFORMS, TARGET_TYPES } from './tables.ts';

export const notificationSchema = syncedRecordSchema
  .extend({
    deduplicationKey: z.string().describe('A device shows each key once, whichever way it arrives'),
    kind: z.enum(NOTIFICATION_KINDS),
    text: z.string(),
    classId: z.uuid().nullable(),
    targetType: z.enum(TARGET_TYPES),
    targetId: z.uuid().nullable(),
    sentAt: z.iso.datetime(),
    expiresAt: z.iso.datetime().describe('A device that receives the notification later does not show it'),
  })
  .meta({ id: 'Notification' });

const settingValuesSchema = z.strictObject({
  reminder: z.boolean(),
  letter: z.boolean(),
  lessonChange: z.boolean(),
  exam: z.boolean(),
  homework: z.boolean(),
  chat: z.boolean(),
  quietHours: z.boolean(),
});

export const settingsSchema = syncedRecordSchema.extend(settingValuesSchema.shape).meta({ id: 'NotificationSettings' });
export const settingsPatchSchema = settingValuesSchema.partial().meta({ id: 'NotificationSettingsPatch' });
export const pushPlatformSchema = z.enum(PUSH_PLATFORMS).meta({ id: 'PushPlatform' });

export type SettingValues = z.infer<typeof settingValuesSchema>;
export type NotificationSettings = z.infer<typeof settingsSchema>;
export type PushPlatform = z.infer<typeof pushPlatformSchema>;
