import { buildInstant, buildReminder } from '@/test/reminderBuilders';
import { advanceReminder, isReminderObsolete, listOverviewReminders, listProvisionalOccurrences } from './reminders';
import { suggestFireTimes } from './reminderTimes';

describe('suggestFireTimes', () => {
  it.each([
    ['free text', undefined, '11:00', ['thisEvening', 'inOneHour', 'tomorrowMorning', 'tomorrowEvening']],
    ['free text at night', undefined, '20:00', ['tomorrowMorning', 'inOneHour', 'tomorrowEvening', 'inOneWeek']],
    [
      'a distant task',
      { date: '2027-01-21' },
      '11:00',
      ['eveningBefore', 'morningOf', 'threeDaysBefore', 'weekBefore'],
    ],
    [
      'a timed event',
      { date: '2027-01-21', startAt: buildInstant('2027-01-21T19:00') },
      '11:00',
      ['eveningBefore', 'hourBefore', 'morningOf', 'threeDaysBefore'],
    ],
  ])('offers four distinct future times for %s', (_, target, time, expectedNames) => {
    const suggestions = suggestFireTimes(target, new Date(`2027-01-08T${time}`));

    expect(suggestions.map(({ name }) => name)).toEqual(expectedNames);
  });

  it.each([
    ['only earlier times for a task that is due tomorrow', '2027-01-09', ['eveningBefore', 'morningOf', 'inOneHour']],
    [
      'general times for overdue homework',
      '2027-01-07',
      ['thisEvening', 'inOneHour', 'tomorrowMorning', 'tomorrowEvening'],
    ],
  ])('offers %s', (_, date, expectedNames) => {
    const suggestions = suggestFireTimes({ date }, new Date('2027-01-08T16:00'));

    expect(suggestions.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('isReminderObsolete', () => {
  it.each([
    ['2027-01-08', false],
    ['2027-01-07', true],
    ['2027-01-06', false],
  ])("returns for last evening's reminder of a target on %s %s", (targetDate, isExpectedObsolete) => {
    const reminder = buildReminder({ state: 'sent', fireAt: buildInstant('2027-01-07T18:00') });

    expect(isReminderObsolete(reminder, targetDate, '2027-01-08')).toBe(isExpectedObsolete);
  });
});

describe('advanceReminder', () => {
  const NOW = buildInstant('2027-01-10T11:00');
  const buildOccurrence = (localTime) => ({ fireAt: buildInstant(localTime), notificationText: '' });

  it('marks a single reminder whose time has passed as sent', () => {
    const reminder = buildReminder({ fireAt: buildInstant('2027-01-08T18:00') });

    expect(advanceReminder(reminder, NOW)).toMatchObject({
      state: 'sent',
      lastSentAt: buildInstant('2027-01-08T18:00'),
    });
  });

  it('moves a repeating reminder to its first future occurrence', () => {
    const laterOccurrences = ['2027-01-09T18:00', '2027-01-10T18:00', '2027-01-11T18:00'].map(buildOccurrence);
    const reminder = buildReminder({ fireAt: buildInstant('2027-01-08T18:00'), repeat: 'daily', laterOccurrences });

    expect(advanceReminder(reminder, NOW)).toMatchObject({
      state: 'scheduled',
      lastSentAt: buildInstant('2027-01-09T18:00'),
      fireAt: buildInstant('2027-01-10T18:00'),
    });
  });

  it('leaves a cancelled reminder cancelled', () => {
    expect(advanceReminder(buildReminder({ state: 'cancelled' }), NOW).state).toBe('cancelled');
  });
});

describe('listOverviewReminders', () => {
  it.each([
    ['fires on the shown day', { fireAt: buildInstant('2027-01-11T23:59') }, 1],
    ['fires after the shown day', { fireAt: buildInstant('2027-01-12T00:00') }, 0],
    ['was sent last evening', { state: 'sent', lastSentAt: buildInstant('2027-01-07T18:00') }, 1],
    ['was sent more than a day ago', { state: 'sent', lastSentAt: buildInstant('2027-01-07T10:00') }, 0],
    [
      'has just moved on by a week',
      { fireAt: buildInstant('2027-01-15T07:00'), lastSentAt: buildInstant('2027-01-08T07:00') },
      1,
    ],
    ['is cancelled', { state: 'cancelled' }, 0],
  ])('decides on a reminder that %s', (_, overrides, expectedCount) => {
    const reminders = listOverviewReminders([buildReminder(overrides)], new Date('2027-01-08T11:00'), '2027-01-11');

    expect(reminders).toHaveLength(expectedCount);
  });
});

it('keeps the time of an unsent daily reminder across the change to summer time', () => {
  const [nextOccurrence] = listProvisionalOccurrences(
    { fireAt: buildInstant('2027-03-27T18:00'), notificationText: '' },
    'daily',
  );

  expect(nextOccurrence.fireAt).toBe(buildInstant('2027-03-28T18:00'));
});
