import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { sessions, users } from '../auth/tables.ts';
import { defineKeyedIndexes, INSTANT, keyedColumns } from '../sync/columns.ts';

/** The kinds that someone else's change in a class causes. Quiet hours delay them. */
export const CLASS_NOTIFICATION_KINDS = ['letter', 'lessonChange', 'exam', 'homework', 'chat'] as const;
export const NOTIFICATION_KINDS = [...CLASS_NOTIFICATION_KINDS, 'reminder', 'test'] as const;
export const TARGET_TYPES = ['task', 'event', 'letter', 'chat', 'timetable', 'reminders', 'settings'] as const;
export const PUSH_PLATFORMS = ['ios', 'android'] as const;

/**
 * In the recipient's scope, keyed by topic: a chat or a repeating reminder overwrites its earlier notification,
 * so a device that was offline shows only the latest.
 */
export const notifications = pgTable(
  'notifications',
  {
    ...keyedColumns,
    deduplicationKey: text().notNull(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    text: text().notNull(),
    classId: uuid(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid(),
    sentAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [...defineKeyedIndexes(table), index().on(table.targetId)],
);

/** In the user's scope, under the user's id. A user without a row has DEFAULT_SETTINGS. */
export const notificationSettings = pgTable(
  'notification_settings',
  {
    ...keyedColumns,
    reminder: boolean().notNull(),
    letter: boolean().notNull(),
    lessonChange: boolean().notNull(),
    exam: boolean().notNull(),
    homework: boolean().notNull(),
    chat: boolean().notNull(),
    quietHours: boolean().notNull(),
  },
  defineKeyedIndexes,
);

/** The outbox. It holds ids only: text and permissions are decided at delivery, which can be hours later. */
export const pendingNotifications = pgTable(
  'pending_notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    classId: uuid().notNull(),
    kind: text({ enum: CLASS_NOTIFICATION_KINDS }).notNull(),
    itemId: uuid().notNull(),
    /** False when the item existed before: a changed substitution, or a letter that an admin reminds of. */
    isNewItem: boolean().notNull(),
    deliverAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index().on(table.deliverAt), index().on(table.userId)],
);

/** A phone's registration ends with its session. */
export const pushDevices = pgTable(
  'push_devices',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    installationId: uuid().notNull(),
    platform: text({ enum: PUSH_PLATFORMS }).notNull(),
    /** The ids of the user's classes at the latest registration. */
    tags: text().array().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type ClassNotificationKind = (typeof CLASS_NOTIFICATION_KINDS)[number];
export type NotificationRow = typeof notifications.$inferSelect;
export type PendingNotificationRow = typeof pendingNotifications.$inferSelect;
