import { defineCollection } from '../sync/collection.ts';
import { notificationSchema, settingsSchema } from './schemas.ts';
import { notifications, notificationSettings } from './tables.ts';

export const notificationCollection = defineCollection({
  name: 'notifications',
  eventType: 'notification.changed',
  scopeTypes: ['user'],
  table: notifications,
  schema: notificationSchema,
  // A newly signed-in device must not show earlier notifications.
  omitsHistory: true,
  toRecord: (row) => ({ ...row, sentAt: row.sentAt.toISOString(), expiresAt: row.expiresAt.toISOString() }),
});

export const settingsCollection = defineCollection({
  name: 'notificationSettings',
  eventType: 'notificationSettings.changed',
  scopeTypes: ['user'],
  table: notificationSettings,
  schema: settingsSchema,
  toRecord: (row) => row,
});
