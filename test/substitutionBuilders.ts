import type { Schemas } from '@/services/api/types';
import { buildSyncedFields, MATHS_ID, SCHOOL_ID } from './builders';

export function buildPlanEntry(overrides: Partial<Schemas['PlanPreviewEntry']> = {}): Schemas['PlanPreviewEntry'] {
  return {
    date: '2027-01-11',
    period: 1,
    kind: 'cancelled',
    subjectId: MATHS_ID,
    replacementSubjectId: null,
    subject: 'M',
    originalSubject: '',
    originalTeacher: '',
    course: '',
    room: '',
    teacher: '',
    note: '',
    ...overrides,
  };
}

export function buildPlanPreview(overrides: Partial<Schemas['PlanPreview']> = {}): Schemas['PlanPreview'] {
  return {
    format: 'untis-monitor',
    className: '7b',
    classNames: ['07A', '07B1'],
    dates: ['2027-01-11'],
    substitutions: [buildPlanEntry()],
    skippedValues: [],
    ...overrides,
  };
}

/** Fetched at 7:45 local time on the day of NOW. */
export function buildFeed(overrides: Partial<Schemas['SubstitutionFeed']> = {}): Schemas['SubstitutionFeed'] {
  return {
    ...buildSyncedFields(SCHOOL_ID, SCHOOL_ID),
    url: 'https://school.example/subst_001.htm',
    username: null,
    format: 'untis-monitor',
    fetchedAt: new Date('2027-01-08T07:45:00').toISOString(),
    failure: null,
    ...overrides,
  };
}
