import { buildInstant } from '@/test/calendarBuilders';
import { moveRange } from './dateRange';
import { changeStartTime, convertToPeriod, convertToPeriodInput, findInvalidEndField } from './eventPeriodInput';

const buildInput = (overrides) => ({
  allDay: false,
  startDate: '2027-01-11',
  startTime: '15:00',
  endDate: '2027-01-11',
  endTime: '16:30',
  ...overrides,
});

it('sends the day after the last day as the end of an all-day event', () => {
  expect(convertToPeriod(buildInput({ allDay: true, endDate: '2027-01-31' })).end).toBe('2027-02-01');
});

it('shows the last day as the end of an all-day event', () => {
  expect(convertToPeriodInput({ allDay: true, start: '2027-01-11', end: '2027-02-01' }).endDate).toBe('2027-01-31');
});

it("shows a timed event in the device's time zone", () => {
  const period = { allDay: false, start: buildInstant('2027-01-11T15:00'), end: buildInstant('2027-01-11T16:30') };

  expect(convertToPeriodInput(period)).toEqual(buildInput());
});

it.each([
  [{ endDate: '2027-01-10' }, 'endDate'],
  [{ endTime: '14:59' }, 'endTime'],
  [{ endTime: '15:00' }, undefined],
  [{ endTime: '14:59', allDay: true }, undefined],
  [{ endTime: '08:00', endDate: '2027-01-12' }, undefined],
])('finds in %j the invalid field %s', (overrides, expectedField) => {
  expect(findInvalidEndField(buildInput(overrides))).toBe(expectedField);
});

describe('changing the start time', () => {
  it('keeps the duration, also across midnight', () => {
    expect(changeStartTime(buildInput(), '23:00')).toMatchObject({ endDate: '2027-01-12', endTime: '00:30' });
  });

  it('keeps the end of a trip of several days', () => {
    expect(changeStartTime(buildInput({ endDate: '2027-01-13' }), '08:00').endTime).toBe('16:30');
  });

  it('keeps an end that was entered before the start', () => {
    expect(changeStartTime(buildInput({ endTime: '10:00' }), '08:00').endTime).toBe('10:00');
  });
});

describe('changing the start date', () => {
  it('keeps the number of days', () => {
    expect(moveRange({ startDate: '2027-01-11', endDate: '2027-01-13' }, '2027-03-27').endDate).toBe('2027-03-29');
  });

  it('keeps an end that was entered before the start', () => {
    expect(moveRange({ startDate: '2027-01-11', endDate: '2027-01-05' }, '2027-01-04').endDate).toBe('2027-01-05');
  });
});
