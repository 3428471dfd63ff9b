import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import type { Schemas } from '@/services/api/types';
import { addPlainDays, formatPlainDate, parsePlainDate } from './plainDate';
import { compareFireTimes, type TargetTime } from './reminderTimes';

type Reminder = Schemas['Reminder'];
type Occurrence = Reminder['laterOccurrences'][number];

export const MAX_REMINDER_TEXT_LENGTH = 200;
const RECENTLY_SENT_HOURS = 24;
const PROVISIONAL_OCCURRENCE_COUNT = 13;

/** The task or event that a reminder is about. */
export interface ReminderTarget extends TargetTime {
  id: string;
  kind: Schemas['Task']['type'] | 'event';
  title: string;
  subjectId?: string;
  eventVisibility?: Schemas['Event']['visibility'];
  deleted: boolean;
}

export function buildReminderTarget(item: Schemas['Task'] | Schemas['Event']): ReminderTarget {
  const { id, title, deleted } = item;
  if ('dueDate' in item) {
    return { id, title, deleted, kind: item.type, subjectId: item.subjectId, date: item.dueDate };
  }
  const time = item.allDay
    ? { date: item.start }
    : { date: formatPlainDate(new Date(item.start)), startAt: item.start };
  return { id, title, deleted, kind: 'event', eventVisibility: item.visibility, ...time };
}

/** Scheduled reminders come soonest first, and finished ones latest first. */
export function listRemindersInState(reminders: Reminder[], state: Reminder['state']): Reminder[] {
  const sortedReminders = reminders.filter((reminder) => reminder.state === state).sort(compareFireTimes);
  return state === 'scheduled' ? sortedReminders : sortedReminders.reverse();
}

/** Anticipates the server's firing, so that a reminder also moves on while the device is offline. */
export function advanceReminder(reminder: Reminder, nowInstant: string): Reminder {
  if (reminder.state !== 'scheduled' || reminder.fireAt > nowInstant) {
    return reminder;
  }
  const lastOccurrence = reminder.laterOccurrences.filter(({ fireAt }) => fireAt <= nowInstant).at(-1) ?? reminder;
  const [nextOccurrence, ...laterOccurrences] = reminder.laterOccurrences.filter(({ fireAt }) => fireAt > nowInstant);
  const state = nextOccurrence ? 'scheduled' : 'sent';
  return { ...reminder, ...nextOccurrence, laterOccurrences, state, lastSentAt: lastOccurrence.fireAt };
}

/** When the reminder last came due, if that was within the past day. */
export function findRecentDueTime({ lastSentAt }: Reminder, now: Date): string | undefined {
  return lastSentAt !== null && lastSentAt > subHours(now, RECENTLY_SENT_HOURS).toISOString() ? lastSentAt : undefined;
}

/** True once the day of the target is over, unless the reminder was set for later, as for overdue homework. */
export function isReminderObsolete({ state, fireAt }: Reminder, targetDate: string, today: string): boolean {
  return state === 'sent' && targetDate < today && formatPlainDate(new Date(fireAt)) <= targetDate;
}

/** Those that came due within the past day, then those that fire by the end of `date`. */
export function listOverviewReminders(reminders: Reminder[], now: Date, date: string): Reminder[] {
  const endAt = parsePlainDate(addPlainDays(date, 1)).toISOString();
  const activeReminders = reminders.filter(({ state }) => state !== 'cancelled').sort(compareFireTimes);
  const dueReminders = new Set(activeReminders.filter((reminder) => findRecentDueTime(reminder, now) !== undefined));
  const upcomingReminders = activeReminders.filter(({ state, fireAt }) => state === 'scheduled' && fireAt < endAt);
  return [...new Set([...dueReminders, ...upcomingReminders])];
}

/** Lets an unsent reminder repeat on this phone until the server has supplied its own occurrences. */
export function listProvisionalOccurrences(first: Occurrence, repeat: Reminder['repeat']): Occurrence[] {
  if (repeat === 'none') {
    return [];
  }
  const intervalDays = repeat === 'daily' ? 1 : 7;
  return Array.from({ length: PROVISIONAL_OCCURRENCE_COUNT }, (_, index) => ({
    ...first,
    fireAt: addDays(first.fireAt, (index + 1) * intervalDays).toISOString(),
  }));
}
