import { buildTask, CLASS_ID } from '@/test/builders';
import { buildEvent, buildInstant } from '@/test/calendarBuilders';
import { canEditEvent, getEventDates, listEventsBeforeDate, listEventsOnDate, pickEventChanges } from './events';
import { listUpcomingEntries } from './upcomingEntries';

const buildTimedEvent = (start, end, overrides) =>
  buildEvent({ start: buildInstant(start), end: buildInstant(end), ...overrides });
const buildAllDayEvent = (start, end, overrides) => buildEvent({ allDay: true, start, end, ...overrides });

describe.each([
  ['an all-day event', buildAllDayEvent('2027-01-11', '2027-01-12'), ['2027-01-11']],
  ['a two-day event', buildAllDayEvent('2027-01-11', '2027-01-13'), ['2027-01-11', '2027-01-12']],
  ['an event that ends at midnight', buildTimedEvent('2027-01-11T20:00', '2027-01-12T00:00'), ['2027-01-11']],
  ['an overnight event', buildTimedEvent('2027-01-11T20:00', '2027-01-12T00:01'), ['2027-01-11', '2027-01-12']],
  ['a deadline at midnight', buildTimedEvent('2027-01-12T00:00', '2027-01-12T00:00'), ['2027-01-12']],
])('%s', (_description, event, expectedDates) => {
  it(`is listed on ${expectedDates.join(', ')}`, () => {
    const dates = ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-13'];

    expect(dates.filter((date) => listEventsOnDate([event], date).length > 0)).toEqual(expectedDates);
  });

  it(`ends on ${expectedDates.at(-1)}`, () => {
    expect(getEventDates(event).endDate).toBe(expectedDates.at(-1));
  });
});

it('lists all-day events before timed events in time order', () => {
  const events = [
    buildTimedEvent('2027-01-11T19:00', '2027-01-11T20:00', { title: 'Evening' }),
    buildTimedEvent('2027-01-11T00:00', '2027-01-11T01:00', { title: 'Night' }),
    buildAllDayEvent('2027-01-11', '2027-01-12', { title: 'Trip' }),
  ];

  expect(listEventsOnDate(events, '2027-01-11').map(({ title }) => title)).toEqual(['Trip', 'Night', 'Evening']);
});

it.each([
  ['member', 'class', CLASS_ID, true],
  ['parent', 'class', CLASS_ID, false],
  ['member', 'school', CLASS_ID, false],
  ['admin', 'school', CLASS_ID, true],
  ['admin', 'school', 'other-class', false],
])('lets a %s edit a %s event of %s: %s', (role, visibility, classId, isEditable) => {
  expect(canEditEvent(buildEvent({ visibility, classId }), { classId: CLASS_ID, role })).toBe(isEditable);
});

describe('pickEventChanges', () => {
  const event = buildAllDayEvent('2027-01-11', '2027-01-12');

  it('leaves out an unchanged period', () => {
    expect(pickEventChanges(event, { ...event, location: 'Hall' })).toEqual({ location: 'Hall' });
  });

  it('includes the whole period when only its end has changed', () => {
    expect(pickEventChanges(event, { ...event, end: '2027-01-13' })).toEqual({
      allDay: true,
      start: '2027-01-11',
      end: '2027-01-13',
    });
  });
});

it.each([
  ["tonight's event", buildTimedEvent('2027-01-08T19:00', '2027-01-08T20:00'), 1],
  ['an event that is over', buildTimedEvent('2027-01-08T15:00', '2027-01-08T16:00'), 0],
  ["today's all-day event", buildAllDayEvent('2027-01-08', '2027-01-09'), 1],
  ['an event on the weekend', buildAllDayEvent('2027-01-10', '2027-01-11'), 1],
  ['an event that lasts into Monday', buildAllDayEvent('2027-01-10', '2027-01-12'), 0],
])('decides on Friday at 18:00 whether %s comes before Monday', (_description, event, expectedCount) => {
  expect(listEventsBeforeDate([event], new Date('2027-01-08T18:00'), '2027-01-11')).toHaveLength(expectedCount);
});

describe('listUpcomingEntries', () => {
  it('looks beyond the summer holidays', () => {
    expect(listUpcomingEntries([], [buildAllDayEvent('2027-09-01', '2027-09-02')], '2027-07-16')).toHaveLength(1);
  });

  it('merges exams into the events by date', () => {
    const tasks = [buildTask({ type: 'exam', title: 'Second', dueDate: '2027-01-12' })];
    const events = [buildAllDayEvent('2027-01-13', '2027-01-14', { title: 'Third' }), buildEvent({ title: 'First' })];

    const titles = listUpcomingEntries(tasks, events, '2027-01-08').map(({ title }) => title);

    expect(titles).toEqual(['First', 'Second', 'Third']);
  });

  it('leaves out an event that has already begun', () => {
    expect(listUpcomingEntries([], [buildAllDayEvent('2027-01-08', '2027-01-14')], '2027-01-08')).toEqual([]);
  });
});
