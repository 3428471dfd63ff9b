import type { Timetable } from '@/domain/timetable/lesson';
import type { Schemas } from '@/services/api/types';
import { buildSubject, buildSyncedFields, CLASS_ID, CREATED_AT, GERMAN_ID, MATHS_ID } from './builders';

/** The next school day after `NOW`. */
export const MONDAY = '2027-01-11';

export const PERIOD_TIMES: Schemas['PeriodTime'][] = [
  { startTime: '08:00', endTime: '08:45' },
  { startTime: '08:50', endTime: '09:35' },
  { startTime: '09:50', endTime: '10:35' },
  { startTime: '10:40', endTime: '11:25' },
  { startTime: '11:45', endTime: '12:30' },
  { startTime: '12:35', endTime: '13:20' },
];

/** Maths in period 1 of every Monday. */
export function buildSlot(overrides: Partial<Schemas['TimetableSlot']> = {}): Schemas['TimetableSlot'] {
  return {
    ...buildSyncedFields(CLASS_ID),
    version: 1,
    classId: CLASS_ID,
    weekday: 1,
    period: 1,
    weekType: 'all',
    subjectId: MATHS_ID,
    room: '',
    teacher: '',
    startTime: null,
    endTime: null,
    ...overrides,
  };
}

/** Cancels the default slot on `MONDAY`. */
export function buildSubstitution(overrides: Partial<Schemas['Substitution']> = {}): Schemas['Substitution'] {
  return {
    ...buildSyncedFields(CLASS_ID),
    classId: CLASS_ID,
    date: MONDAY,
    period: 1,
    kind: 'cancelled',
    subjectId: MATHS_ID,
    replacementSubjectId: null,
    subject: '',
    originalSubject: '',
    originalTeacher: '',
    course: '',
    room: '',
    teacher: '',
    note: '',
    linkedDate: null,
    linkedPeriod: null,
    source: 'feed',
    fetchedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTimetable(
  slotOverrides: Partial<Schemas['TimetableSlot']>[],
  substitutionOverrides: Partial<Schemas['Substitution']>[] = [],
  overrides: Partial<Timetable> = {},
): Timetable {
  return {
    slots: slotOverrides.map((slot) => buildSlot(slot)),
    substitutions: substitutionOverrides.map((substitution) => buildSubstitution(substitution)),
    periodTimes: PERIOD_TIMES,
    subjectsById: {
      [MATHS_ID]: buildSubject({ id: MATHS_ID, room: 'A 104', teacher: 'Falk' }),
      [GERMAN_ID]: buildSubject({ id: GERMAN_ID, name: 'German', room: 'A 105', teacher: 'Lindner', sortIndex: 1 }),
    },
    hiddenSubjectIds: new Set(),
    ...overrides,
  };
}
