import type { Schemas } from '@/services/api/types';
import { buildEditableFields, CLASS_ID, USER_ID } from './builders';

const OWNERSHIP = { userId: USER_ID, createdBy: USER_ID, updatedBy: USER_ID };

export function buildGrade(overrides: Partial<Schemas['Grade']> = {}): Schemas['Grade'] {
  return {
    ...buildEditableFields(USER_ID),
    ...OWNERSHIP,
    classId: CLASS_ID,
    subject: 'Maths',
    scale: '1-6',
    value: 2,
    weight: 1,
    date: '2027-01-07',
    label: '',
    ...overrides,
  };
}

export function buildNote(overrides: Partial<Schemas['Note']> = {}): Schemas['Note'] {
  return { ...buildEditableFields(USER_ID), ...OWNERSHIP, title: 'Locker', body: 'Number 12', ...overrides };
}
