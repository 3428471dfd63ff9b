import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { describe, expect, it } from 'vitest';
import { addPlainDays } from '../../src/time/plainDate.ts';
import { buildDemoCalendar, getSchoolDay } from './demoCalendar.ts';
import { buildEventPeriod, DEMO_EVENTS } from './demoEvents.ts';
import { DEMO_TASKS, getDueDate } from './demoTasks.ts';

it.each([
  ['skips the weekend', '2027-01-08', 1, '2027-01-11'],
  ['counts today as the latest school day', '2027-01-08', 0, '2027-01-08'],
  ['reaches into the next school year', '2027-07-31', 1, '2027-09-01'],
  ['reaches into the previous school year', '2027-09-01', -1, '2027-07-16'],
  ['continues on weekdays past the bundled holidays', '2030-08-09', 1, '2030-08-12'],
])('getSchoolDay %s', (_description, today, offset, expectedDate) => {
  expect(getSchoolDay(buildDemoCalendar(today), offset)).toBe(expectedDate);
});

describe('on every day of a leap year', () => {
  const calendars = Array.from({ length: 366 }, (_, index) => buildDemoCalendar(addPlainDays('2028-01-01', index)));
  const listFailingDates = (predicate) =>
    calendars.filter((calendar) => !predicate(calendar)).map(({ today }) => today);
  const listDueDates = (calendar, tasks) => tasks.map(({ subject, due }) => getDueDate(calendar, subject, due));

  it('open homework is due on the next school day', () => {
    const homework = DEMO_TASKS.filter((task) => !task.type && !task.visibility && !task.isDone && !task.isDeleted);

    const hasHomework = (calendar) => listDueDates(calendar, homework).includes(calendar.upcomingDates[0]);

    expect(listFailingDates(hasHomework)).toEqual([]);
  });

  it('an exam is due within five school days', () => {
    const exams = DEMO_TASKS.filter(({ type }) => type === 'exam');

    const hasExam = (calendar) =>
      listDueDates(calendar, exams).some((date) => calendar.upcomingDates.slice(0, 5).includes(date));

    expect(listFailingDates(hasExam)).toEqual([]);
  });

  it('the class trip ends before the weekend', () => {
    const trip = DEMO_EVENTS.find(({ title }) => title === 'Klassenfahrt');

    const endsOnWeekday = (calendar) => !isWeekend(parseISO(addPlainDays(buildEventPeriod(calendar, trip).end, -1)));

    expect(listFailingDates(endsOnWeekday)).toEqual([]);
  });
});
