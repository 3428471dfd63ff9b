import { PERIOD_TIMES } from '@/test/timetableBuilders';
import {
  buildPresetIntervals,
  DEFAULT_PERIOD_PRESET,
  findIntervalError,
  formatPeriodTime,
  parsePeriodTime,
  shiftPeriodsFrom,
} from './periodTimes';

it('builds the times of a preset from its breaks', () => {
  const times = buildPresetIntervals(DEFAULT_PERIOD_PRESET).map(formatPeriodTime);

  expect(times[5]).toEqual({ startTime: '12:35', endTime: '13:20' });
});

it('moves the later periods with a changed start', () => {
  const intervals = shiftPeriodsFrom(PERIOD_TIMES.slice(0, 3).map(parsePeriodTime), 1, 10);

  expect(intervals.map(formatPeriodTime)).toEqual([
    { startTime: '08:00', endTime: '08:45' },
    { startTime: '09:00', endTime: '09:45' },
    { startTime: '10:00', endTime: '10:45' },
  ]);
});

it.each([
  [525, 570, undefined],
  [530, 530, 'endsBeforeStart'],
  [524, 570, 'overlapsPrevious'],
  [1400, 1440, 'passesMidnight'],
])(
  'finds for minutes %i to %i after a period that ends at 525 the intervalError %s',
  (startMinutes, endMinutes, expected) => {
    expect(findIntervalError({ startMinutes, endMinutes }, { startMinutes: 480, endMinutes: 525 })).toBe(expected);
  },
);
