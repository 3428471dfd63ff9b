import { formatNotificationText } from '../notifications/pushGateway.ts';
import type { ReminderContext } from './context.ts';
import { listFireTimesAfter, type Schedule } from './schedule.ts';
import type { ReminderRow } from './tables.ts';

// With `fireAt`, this lets a daily reminder fire for two weeks on a phone that stays offline.
const LATER_OCCURRENCE_COUNT = 13;

type DerivedFields = Schedule & Pick<ReminderRow, 'notificationText' | 'laterOccurrences' | 'claimedUntil'>;

/** The columns that the server computes. Writing them leaves `version` alone, so they never conflict with an edit. */
export function buildDerivedFields(schedule: Schedule, context: ReminderContext): DerivedFields {
  const { firstFireAt, fireAt, repeat, state, cancelReason, lastSentAt, targetStart } = schedule;
  const formatText = (shownAt: Date): string =>
    formatNotificationText(context.classLabel, context.describeItem(shownAt));
  const laterFireTimes = state === 'scheduled' ? listFireTimesAfter(schedule, fireAt, LATER_OCCURRENCE_COUNT) : [];
  return {
    firstFireAt,
    fireAt,
    repeat,
    state,
    cancelReason,
    lastSentAt,
    targetStart,
    notificationText: formatText(fireAt),
    laterOccurrences: laterFireTimes.map((time) => ({
      fireAt: time.toISOString(),
      notificationText: formatText(time),
    })),
    claimedUntil: null,
  };
}
