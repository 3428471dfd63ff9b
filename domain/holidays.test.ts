import { buildSchoolCalendar } from '@/test/builders';
import { buildSchoolFreeDay } from '@/test/calendarBuilders';
import { findHolidayCountdown, findSchoolFreeRangeError, listHolidayEntries } from './holidays';

// The Easter holidays last from Monday, 2027-03-22, to Saturday, 2027-04-03.
const calendar = buildSchoolCalendar();

it.each([
  ['2027-01-08', { hasBegun: false, dayCount: 73, schoolDayCount: 50 }],
  ['2027-03-21', { hasBegun: false, dayCount: 1, schoolDayCount: 0 }],
  ['2027-03-22', { hasBegun: true, dayCount: 13 }],
  ['2027-04-03', { hasBegun: true, dayCount: 1 }],
])('counts on %s: %j', (today, expectedCountdown) => {
  expect(findHolidayCountdown(calendar, today)).toMatchObject(expectedCountdown);
});

it('has no countdown after the last known holidays', () => {
  expect(findHolidayCountdown(calendar, '2027-04-04')).toBeUndefined();
});

it('sorts school-free days in among the holidays', () => {
  const entries = listHolidayEntries(calendar.holidays, [buildSchoolFreeDay()], 'de');

  expect(entries.map(({ name }) => name)).toEqual(['Carnival', 'Osterferien']);
});

it.each([
  ['2027-02-08', '2027-02-08', undefined],
  ['2027-02-08', '2027-02-07', 'reversed'],
  ['2026-07-31', '2026-08-01', 'outsideSchoolYears'],
  ['2027-02-08', '2028-08-01', 'outsideSchoolYears'],
])('judges the school-free range %s to %s: %s', (startDate, endDate, expectedError) => {
  expect(findSchoolFreeRangeError({ startDate, endDate }, '2027-01-08')).toBe(expectedError);
});
