import { describe, expect, it } from 'vitest';
import { FEDERAL_STATES } from '../schools/federalStates.ts';
import { listHolidays } from './holidays.ts';
import { buildSchoolCalendar } from './schoolDays.ts';

const buildSettings = (overrides) => ({ federalState: 'DE-NW', schoolFreeDays: [], ...overrides });
const findNextSchoolDay = (settings, today) =>
  buildSchoolCalendar(settings, today).schoolDays.find(({ date }) => date > today);

it.each([
  ['DE-HE', '2027-05-14', '2027-05-18'],
  ['DE-BE', '2027-03-05', '2027-03-09'],
  ['DE-NW', '2027-05-14', '2027-05-19'],
  ['DE-BW', '2027-03-24', '2027-04-05'],
  ['DE-BY', '2027-11-16', '2027-11-18'],
  ['DE-MV', '2027-11-24', '2027-11-25'],
])('in %s the next school day after %s is %s', (federalState, today, expectedDate) => {
  expect(findNextSchoolDay(buildSettings({ federalState }), today).date).toBe(expectedDate);
});

it("skips the class's school-free days", () => {
  const settings = buildSettings({ schoolFreeDays: [{ startDate: '2027-02-08', endDate: '2027-02-09' }] });

  expect(findNextSchoolDay(settings, '2027-02-05').date).toBe('2027-02-10');
});

it('has no school day past the end of the bundled holidays', () => {
  expect(findNextSchoolDay(buildSettings(), '2030-07-15')).toBeUndefined();
});

it('reaches through the next school year', () => {
  expect(buildSchoolCalendar(buildSettings(), '2027-01-08').endDate).toBe('2028-07-31');
});

it.each(FEDERAL_STATES)('has six summer holidays for %s', (federalState) => {
  expect(listHolidays(federalState).filter(({ englishName }) => englishName === 'Summer holidays')).toHaveLength(6);
});

describe('A/B weeks across 2026-W53, with the week of 2026-12-14 as A', () => {
  it.each([
    ['everyWeek', ['B', 'B', 'A']],
    ['skipHolidayWeeks', ['B', 'A', 'B']],
    ['calendarWeekParity', ['B', 'A', 'B']],
  ])('%s gives 2026-W52, 2027-W01 and 2027-W02 the letters %j', (mode, expectedWeekTypes) => {
    const settings = buildSettings({ rotation: { mode, anchorDate: '2026-12-14', anchorWeekType: 'A' } });

    const weekTypes = ['2026-12-20', '2027-01-04', '2027-01-10'].map(
      (date) => findNextSchoolDay(settings, date).weekType,
    );

    expect(weekTypes).toEqual(expectedWeekTypes);
  });
});
