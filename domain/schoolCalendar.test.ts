import { buildSchoolCalendar } from '@/test/builders';
import { getNextSchoolDay, getSchoolYear } from './schoolCalendar';

it.each([
  ['2027-01-07', '2027-01-08'],
  ['2027-01-08', '2027-01-11'],
  ['2027-03-19', '2027-04-05'],
  ['2027-04-30', undefined],
])('the next school day after %s is %s', (date, expectedDate) => {
  expect(getNextSchoolDay(buildSchoolCalendar(), date)?.date).toBe(expectedDate);
});

it.each([
  ['2027-07-31', '2026/27'],
  ['2027-08-01', '2027/28'],
])('%s is in the school year %s', (date, expectedSchoolYear) => {
  expect(getSchoolYear(date)).toBe(expectedSchoolYear);
});
