import { randomUUID } from 'node:crypto';
import type { Schemas } from '@/services/api/types';
import { buildEditableFields, buildSyncedFields, CLASS_ID, NOW, USER_ID } from './builders';

/** Converts a time in the device's zone to the API's form. */
export function buildInstant(localTime: string): string {
  return new Date(localTime).toISOString();
}

export function buildReminder(overrides: Partial<Schemas['Reminder']> = {}): Schemas['Reminder'] {
  return {
    ...buildEditableFields(USER_ID),
    userId: USER_ID,
    classId: CLASS_ID,
    targetType: 'free',
    targetId: null,
    text: 'Gym bag',
    fireAt: buildInstant('2027-01-08T18:00'),
    repeat: 'none',
    state: 'scheduled',
    cancelReason: null,
    lastSentAt: null,
    notificationText: '7b · Reminder: Gym bag',
    laterOccurrences: [],
    ...overrides,
  };
}

export function buildNotification(overrides: Partial<Schemas['Notification']> = {}): Schemas['Notification'] {
  return {
    ...buildSyncedFields(USER_ID),
    deduplicationKey: randomUUID(),
    kind: 'letter',
    text: '7b · Parent letter: Museum trip',
    classId: CLASS_ID,
    targetType: 'letter',
    targetId: randomUUID(),
    sentAt: buildInstant(NOW),
    expiresAt: buildInstant('2027-01-15T11:00'),
    ...overrides,
  };
}
