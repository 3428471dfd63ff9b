import { getPagedDate, listMonthWeeks } from './monthGrid';

it.each([
  ['2027-01-21', '2026-12-28', '2027-01-31', 35],
  ['2027-02-28', '2027-02-01', '2027-02-28', 28],
  ['2027-03-28', '2027-03-01', '2027-04-04', 35],
  ['2027-05-01', '2027-04-26', '2027-06-06', 42],
])('covers the month of %s from %s to %s with %i days', (date, firstDate, lastDate, dayCount) => {
  const dates = listMonthWeeks(date).flat();

  expect([dates[0], dates.at(-1), new Set(dates).size]).toEqual([firstDate, lastDate, dayCount]);
});

it.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-08', -1, '2026-12-01'],
  ['2027-02-01', -1, '2027-01-08'],
])('pages from %s by %i to %s when today is 2027-01-08', (date, monthOffset, expectedDate) => {
  expect(getPagedDate(date, monthOffset, '2027-01-08')).toBe(expectedDate);
});
