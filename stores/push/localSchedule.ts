import { compareFireTimes } from '@/domain/reminderTimes';
import type { Schemas } from '@/services/api/types';
import type { Clock } from '@/services/clock';
import type { NotificationScheduler, ScheduledNotification } from '@/services/push/types';
import type { DeliveryLog } from './deliveryLog';

// iOS keeps at most 64 pending notifications, and not necessarily the soonest.
const MAX_SCHEDULED_COUNT = 64;
// iOS rounds the time down to seconds and rejects one that has passed. The server's notification covers the gap.
const MIN_LEAD_TIME_MS = 2000;

function listOccurrences(reminder: Schemas['Reminder']): ScheduledNotification[] {
  const { id, classId, targetType, targetId, laterOccurrences } = reminder;
  return [reminder, ...laterOccurrences].map(({ fireAt, notificationText }) => ({
    // The server sends the same occurrence under the same key.
    deduplicationKey: `${id}@${fireAt}`,
    kind: 'reminder',
    text: notificationText,
    fireAt,
    classId,
    targetType: targetType === 'free' ? 'reminders' : targetType,
    targetId,
  }));
}

/**
 * Makes the phone's schedule hold the soonest occurrences of `reminders`, and records them in `log`.
 * A cancelled one leaves the log, so the server's notification shows instead if it fired first.
 */
export async function updateLocalSchedule(
  scheduler: NotificationScheduler,
  clock: Clock,
  log: DeliveryLog,
  reminders: Schemas['Reminder'][],
): Promise<void> {
  const pendingNotifications = await scheduler.listScheduled();
  const pendingTexts = new Map(pendingNotifications.map(({ deduplicationKey, text }) => [deduplicationKey, text]));
  const isSchedulable = ({ fireAt }: ScheduledNotification): boolean =>
    Date.parse(fireAt) - clock.now().getTime() >= MIN_LEAD_TIME_MS;

  // An overdue occurrence that is still pending stays: Android can deliver an alarm late.
  const occurrences = reminders
    .flatMap(listOccurrences)
    .filter((occurrence) => isSchedulable(occurrence) || pendingTexts.has(occurrence.deduplicationKey))
    .sort(compareFireTimes)
    .slice(0, MAX_SCHEDULED_COUNT);
  const expectedKeys = new Set(occurrences.map(({ deduplicationKey }) => deduplicationKey));

  for (const key of pendingTexts.keys()) {
    if (!expectedKeys.has(key)) {
      await scheduler.cancel(key);
      log.delete(key);
    }
  }
  for (const occurrence of occurrences) {
    const { deduplicationKey, text, fireAt } = occurrence;
    if (pendingTexts.get(deduplicationKey) !== text && isSchedulable(occurrence)) {
      await scheduler.schedule(occurrence);
    }
    log.set(deduplicationKey, fireAt);
  }
}
