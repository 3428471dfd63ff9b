import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';
import type { WeekRotationInput, WeekType } from './schemas.ts';

/** For each school date, the number of letter changes between the anchor week and its week. */
function countAlternations(schoolDates: Date[], { mode, anchorDate }: WeekRotationInput): number[] {
  const anchor = parseISO(anchorDate);
  if (mode === 'calendarWeekParity') {
    return schoolDates.map((date) => getISOWeek(date) - getISOWeek(anchor));
  }
  const weekOffsets = schoolDates.map((date) => differenceInCalendarISOWeeks(date, anchor));
  if (mode === 'everyWeek') {
    return weekOffsets;
  }
  // An anchor inside a holiday week gives its letter to the first school week after it.
  const schoolWeekOffsets = [...new Set(weekOffsets)];
  const anchorIndex = schoolWeekOffsets.filter((weekOffset) => weekOffset < 0).length;
  return weekOffsets.map((weekOffset) => schoolWeekOffsets.indexOf(weekOffset) - anchorIndex);
}

/** Returns the A/B letter of each of `schoolDates`, which must be sorted and reach back to the anchor week. */
export function listWeekTypes(schoolDates: Date[], rotation: WeekRotationInput): WeekType[] {
  const oppositeWeekType = rotation.anchorWeekType === 'A' ? 'B' : 'A';
  return countAlternations(schoolDates, rotation).map((count) =>
    count % 2 === 0 ? rotation.anchorWeekType : oppositeWeekType,
  );
}
