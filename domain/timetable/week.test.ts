import { buildSchoolCalendar } from '@/test/builders';
import { clusterLessons, getDefaultWeekStart, listWeekColumns } from './week';

const calendar = buildSchoolCalendar();

it.each([
  ['2027-01-08', '2027-01-04'],
  ['2027-01-09', '2027-01-11'],
  ['2027-01-10', '2027-01-11'],
])('on %s opens the week of %s', (today, expectedWeekStart) => {
  expect(getDefaultWeekStart(today)).toBe(expectedWeekStart);
});

it('joins the days of a holiday into one named column', () => {
  expect(listWeekColumns('2027-03-22', calendar, [], 'de')).toMatchObject([{ name: 'Osterferien', dayCount: 5 }]);
});

it("names a class's own school-free day", () => {
  const freeDay = { name: 'Studientag', startDate: '2027-01-13', endDate: '2027-01-13' };
  const schoolDays = calendar.schoolDays.filter(({ date }) => date !== '2027-01-13');

  const columns = listWeekColumns('2027-01-11', { ...calendar, schoolDays }, [freeDay], 'de');

  expect(columns[2]).toMatchObject({ name: 'Studientag', dayCount: 1 });
});

it('has no name for days past the end of the calendar', () => {
  expect(listWeekColumns('2027-05-03', calendar, [], 'de')).toMatchObject([{ name: undefined, dayCount: 5 }]);
});

it('puts two single lessons into one lane beside a double lesson', () => {
  const [double, first, second, later] = [
    { firstPeriod: 1, lastPeriod: 2 },
    { firstPeriod: 1, lastPeriod: 1 },
    { firstPeriod: 2, lastPeriod: 2 },
    { firstPeriod: 3, lastPeriod: 3 },
  ];

  const clusters = clusterLessons([double, first, second, later]);

  expect(clusters.map(({ lanes }) => lanes)).toEqual([[[double], [first, second]], [[later]]]);
});
