import { randomUUID } from 'node:crypto';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isWeekend } from 'date-fns/isWeekend';
import { formatPlainDate, parsePlainDate } from '@/domain/plainDate';
import type { Schemas } from '@/services/api/types';

/** A Friday. The next school day is Monday, 2027-01-11. */
export const NOW = '2027-01-08T11:00:00';
export const USER_ID = 'user-lena';
export const CLASSMATE_ID = 'user-jonas';
export const CLASS_ID = 'class-7b';
export const SCHOOL_ID = 'school-1';
export const MATHS_ID = 'subject-maths';
export const GERMAN_ID = 'subject-german';

export const CREATED_AT = '2026-09-01T08:00:00.000Z';

type SyncedFields = Pick<Schemas['Task'], 'id' | 'scopeId' | 'revision' | 'deleted'>;
type EditableFields = SyncedFields &
  Pick<Schemas['Task'], 'version' | 'purged' | 'createdBy' | 'createdAt' | 'updatedBy' | 'updatedAt'>;

export function buildSyncedFields(scopeId: string, id: string = randomUUID()): SyncedFields {
  return { id, scopeId, revision: 1, deleted: false };
}

export function buildEditableFields(scopeId: string): EditableFields {
  const authorship = { createdBy: CLASSMATE_ID, createdAt: CREATED_AT, updatedBy: CLASSMATE_ID, updatedAt: CREATED_AT };
  return { ...buildSyncedFields(scopeId), ...authorship, version: 1, purged: false };
}

export function buildUser(overrides: Partial<Schemas['User']> = {}): Schemas['User'] {
  return {
    ...buildSyncedFields(USER_ID, USER_ID),
    displayName: 'Lena',
    email: 'lena@example.org',
    emailVerified: true,
    authProvider: 'email',
    locale: 'en',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSubject(overrides: Partial<Schemas['Subject']> = {}): Schemas['Subject'] {
  return {
    ...buildSyncedFields(CLASS_ID),
    version: 1,
    classId: CLASS_ID,
    name: 'Maths',
    shortName: 'Ma',
    colorIndex: 0,
    icon: 'radical',
    teacher: '',
    room: '',
    feedNames: [],
    archived: false,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Schemas['Task']> = {}): Schemas['Task'] {
  return {
    ...buildEditableFields(CLASS_ID),
    classId: CLASS_ID,
    visibility: 'class',
    type: 'homework',
    subjectId: MATHS_ID,
    title: 'p. 42',
    details: '',
    dueDate: '2027-01-11',
    ...overrides,
  };
}

/** Every weekday from January to April 2027 is a school day, except in the Easter holidays. */
export function buildSchoolCalendar(overrides: Partial<Schemas['SchoolCalendar']> = {}): Schemas['SchoolCalendar'] {
  const range = { startDate: '2027-01-04', endDate: '2027-04-30' };
  const holiday: Schemas['Holiday'] = {
    id: 'easter',
    federalState: 'DE-NW',
    kind: 'school',
    name: 'Osterferien',
    englishName: 'Easter holidays',
    startDate: '2027-03-22',
    endDate: '2027-04-03',
  };
  const schoolDays = eachDayOfInterval({ start: parsePlainDate(range.startDate), end: parsePlainDate(range.endDate) })
    .filter((day) => !isWeekend(day))
    .map((day) => ({ date: formatPlainDate(day), weekType: null }))
    .filter(({ date }) => date < holiday.startDate || date > holiday.endDate);
  return { ...range, schoolDays, holidays: [holiday], ...overrides };
}
