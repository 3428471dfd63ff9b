import { ValidationError } from '../http/errors.ts';
import { plainDateSchema } from '../http/schemas.ts';
import { addPlainDays } from '../time/plainDate.ts';
import { dateOrInstantSchema } from './schemas.ts';
import type { EventRow } from './tables.ts';

export type EventPeriod = Pick<EventRow, 'allDay' | 'start' | 'end'>;

function isPlainDate(value: string): boolean {
  return plainDateSchema.safeParse(value).success;
}

function convertToStoredForm({ allDay, start, end }: EventPeriod): EventPeriod {
  if (allDay) {
    // As in ICS files, an all-day event that ends on its start date lasts one day.
    return { allDay, start, end: end === start ? addPlainDays(start, 1) : end };
  }
  return { allDay, start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

/** Checks that `start` and `end` match `allDay` and are in order, and converts instants to their stored UTC form. */
export function normalizePeriod({ allDay, start, end }: EventPeriod): EventPeriod {
  if (isPlainDate(start) !== allDay || isPlainDate(end) !== allDay) {
    const expectedFormat = allDay ? 'plain dates' : 'instants';
    throw new ValidationError(`start ${start} and end ${end} must be ${expectedFormat} when allDay is ${allDay}`);
  }
  if (Date.parse(end) < Date.parse(start)) {
    throw new ValidationError(`end ${end} must not precede start ${start}`);
  }
  const period = convertToStoredForm({ allDay, start, end });
  if (![period.start, period.end].every((value) => dateOrInstantSchema.safeParse(value).success)) {
    throw new ValidationError(`start ${period.start} or end ${period.end} is outside the supported years`);
  }
  return period;
}
