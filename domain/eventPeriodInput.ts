import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange } from './dateRange';
import { getEventDates, type EventPeriod } from './events';
import { addPlainDays, formatPlainDate } from './plainDate';

const DEFAULT_TIMES = { startTime: '15:00', endTime: '16:00' };

/** An event's period as the editor shows it: dates and HH:mm times in the device's time zone. */
export interface PeriodInput extends DateRange {
  allDay: boolean;
  startTime: string;
  endTime: string;
}

function formatTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

function parseLocalTime(date: string, time: string): Date {
  return parseISO(`${date}T${time}`);
}

export function buildDefaultPeriodInput(date: string): PeriodInput {
  return { allDay: false, startDate: date, endDate: date, ...DEFAULT_TIMES };
}

export function convertToPeriodInput(period: EventPeriod): PeriodInput {
  if (period.allDay) {
    return { allDay: true, ...getEventDates(period), ...DEFAULT_TIMES };
  }
  const start = parseISO(period.start);
  const end = parseISO(period.end);
  return {
    allDay: false,
    startDate: formatPlainDate(start),
    startTime: formatTime(start),
    endDate: formatPlainDate(end),
    endTime: formatTime(end),
  };
}

export function convertToPeriod({ allDay, startDate, startTime, endDate, endTime }: PeriodInput): EventPeriod {
  if (allDay) {
    return { allDay, start: startDate, end: addPlainDays(endDate, 1) };
  }
  return {
    allDay,
    start: parseLocalTime(startDate, startTime).toISOString(),
    end: parseLocalTime(endDate, endTime).toISOString(),
  };
}

/** Names the field that puts the end before the start, if there is one. */
export function findInvalidEndField(input: PeriodInput): 'endDate' | 'endTime' | undefined {
  if (input.endDate < input.startDate) {
    return 'endDate';
  }
  const { start, end } = convertToPeriod(input);
  return end < start ? 'endTime' : undefined;
}

/** Moves the end of an event shorter than a day along. A trip of several days keeps its time of return. */
export function changeStartTime(input: PeriodInput, startTime: string): PeriodInput {
  const end = parseLocalTime(input.endDate, input.endTime);
  if (end >= parseLocalTime(addPlainDays(input.startDate, 1), input.startTime)) {
    return { ...input, startTime };
  }
  const durationMs = differenceInMilliseconds(end, parseLocalTime(input.startDate, input.startTime));
  const movedEnd = addMilliseconds(parseLocalTime(input.startDate, startTime), durationMs);
  // A negative duration means that the user has already entered the end they want.
  return durationMs < 0
    ? { ...input, startTime }
    : { ...input, startTime, endDate: formatPlainDate(movedEnd), endTime: formatTime(movedEnd) };
}
