import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { findQuietHoursEnd } from '../notifications/quietHours.ts';
import { getSchoolDate } from '../time/plainDate.ts';
import { addCalendarDays } from '../time/schoolTime.ts';
import type { ReminderContext } from './context.ts';
import type { ReminderRow } from './tables.ts';

const INTERVAL_DAYS = { daily: 1, weekly: 7 };

export type Schedule = Pick<
  ReminderRow,
  'firstFireAt' | 'fireAt' | 'repeat' | 'state' | 'cancelReason' | 'lastSentAt' | 'targetStart'
>;

function isInstant(targetStart: string): boolean {
  return targetStart.includes('T');
}

function getTargetDate(targetStart: string): string {
  return isInstant(targetStart) ? getSchoolDate(new Date(targetStart)) : targetStart;
}

function countDays(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** The index of the latest occurrence up to `instant`. It is negative before `firstFireAt`. */
function getOccurrenceIndex(firstFireAt: Date, intervalDays: number, instant: Date): number {
  const index = Math.floor(countDays(getSchoolDate(firstFireAt), getSchoolDate(instant)) / intervalDays);
  return addCalendarDays(firstFireAt, index * intervalDays) <= instant ? index : index - 1;
}

/** Repeats end with the target's day, unless they were set to start after it, as for overdue homework. */
function isAfterLastDay({ firstFireAt, targetStart }: Schedule, fireAt: Date): boolean {
  if (targetStart === null) {
    return false;
  }
  const targetDate = getTargetDate(targetStart);
  return getSchoolDate(firstFireAt) <= targetDate && getSchoolDate(fireAt) > targetDate;
}

/** Lists up to `maxCount` fire times that are later than `instant`. */
export function listFireTimesAfter(schedule: Schedule, instant: Date, maxCount: number): Date[] {
  const { firstFireAt, repeat } = schedule;
  if (repeat === 'none') {
    return firstFireAt > instant ? [firstFireAt] : [];
  }
  const intervalDays = INTERVAL_DAYS[repeat];
  const startIndex = Math.max(0, getOccurrenceIndex(firstFireAt, intervalDays, instant) + 1);
  return Array.from({ length: maxCount }, (_, offset) =>
    addCalendarDays(firstFireAt, (startIndex + offset) * intervalDays),
  ).filter((fireAt) => !isAfterLastDay(schedule, fireAt));
}

/** After downtime, only the latest of the missed fire times is sent. */
export function getLatestDueFireTime(schedule: Schedule, now: Date): Date {
  const { firstFireAt, fireAt, repeat, targetStart } = schedule;
  if (repeat === 'none') {
    return fireAt;
  }
  const intervalDays = INTERVAL_DAYS[repeat];
  const index =
    targetStart !== null && isAfterLastDay(schedule, now)
      ? Math.floor(countDays(getSchoolDate(firstFireAt), getTargetDate(targetStart)) / intervalDays)
      : getOccurrenceIndex(firstFireAt, intervalDays, now);
  const latestFireAt = addCalendarDays(firstFireAt, index * intervalDays);
  return latestFireAt > fireAt ? latestFireAt : fireAt;
}

/** Returns the schedule after firing at `now`. */
export function advanceSchedule(schedule: Schedule, now: Date): Schedule {
  const [nextFireAt] = listFireTimesAfter(schedule, now, 1);
  return { ...schedule, lastSentAt: now, ...(nextFireAt ? { fireAt: nextFireAt } : { state: 'sent' }) };
}

/** "An hour before" keeps its distance to a timed event; "the evening before" keeps its time of day. */
function shiftFireTime(fireAt: Date, previousStart: string, start: string): Date {
  const previousDate = getTargetDate(previousStart);
  if (isInstant(previousStart) && isInstant(start) && getSchoolDate(fireAt) === previousDate) {
    return new Date(fireAt.getTime() + Date.parse(start) - Date.parse(previousStart));
  }
  return addCalendarDays(fireAt, countDays(previousDate, getTargetDate(start)));
}

/** Schedules the next fire time of a reminder that was moved or is no longer cancelled. */
export function resumeSchedule(schedule: Schedule, now: Date): Schedule {
  const [nextFireAt] = listFireTimesAfter(schedule, now, 1);
  if (nextFireAt) {
    return { ...schedule, fireAt: nextFireAt, state: 'scheduled', cancelReason: null };
  }
  return schedule.state === 'sent' ? schedule : { ...schedule, state: 'cancelled', cancelReason: 'expired' };
}

function moveSchedule(schedule: Schedule, previousStart: string, targetStart: string, now: Date): Schedule {
  // Repeats that have begun keep their rhythm, and only their last day moves.
  const isRepeating = schedule.repeat !== 'none' && schedule.lastSentAt !== null;
  const firstFireAt = isRepeating
    ? schedule.firstFireAt
    : shiftFireTime(schedule.firstFireAt, previousStart, targetStart);
  const movedSchedule = resumeSchedule({ ...schedule, firstFireAt, targetStart }, now);

  // A target that moved so close that the fire time has passed is still announced, though not at night.
  const isOvertaken = schedule.state === 'scheduled' && movedSchedule.state === 'cancelled';
  if (isOvertaken && getTargetDate(targetStart) >= getSchoolDate(now)) {
    return { ...schedule, firstFireAt, targetStart, fireAt: findQuietHoursEnd(now) ?? now };
  }
  return movedSchedule;
}

/** Cancels, moves or resumes `schedule` to match its target. Applying it twice changes nothing further. */
export function followTarget(
  schedule: Schedule,
  { cancelReason, targetStart }: Pick<ReminderContext, 'cancelReason' | 'targetStart'>,
  now: Date,
): Schedule {
  if (cancelReason) {
    return schedule.state === 'sent' ? schedule : { ...schedule, state: 'cancelled', cancelReason };
  }
  if (schedule.targetStart !== null && targetStart !== null && schedule.targetStart !== targetStart) {
    return moveSchedule(schedule, schedule.targetStart, targetStart, now);
  }
  return schedule.state === 'cancelled' ? resumeSchedule(schedule, now) : schedule;
}
