import type { Schemas } from '@/services/api/types';
import { buildSyncedFields, CLASS_ID, CLASSMATE_ID, CREATED_AT, SCHOOL_ID, USER_ID } from './builders';

export function buildSchool(overrides: Partial<Schemas['School']> = {}): Schemas['School'] {
  return {
    ...buildSyncedFields(SCHOOL_ID, SCHOOL_ID),
    name: 'Test school',
    federalState: 'DE-NW',
    town: 'Köln',
    lat: 50.93,
    lon: 6.95,
    schoolCode: 'SCHL2345',
    ...overrides,
  };
}

export function buildClass(overrides: Partial<Schemas['SchoolClass']> = {}): Schemas['SchoolClass'] {
  const { id = CLASS_ID } = overrides;
  return {
    ...buildSyncedFields(id, id),
    version: 1,
    schoolId: SCHOOL_ID,
    name: '7b',
    schoolYear: '2026/27',
    inviteCode: 'K7MP4XRD',
    parentInviteCode: 'PRNT2345',
    joiningClosed: false,
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildLinkedClass(overrides: Partial<Schemas['LinkedClass']> = {}): Schemas['LinkedClass'] {
  return { ...buildSyncedFields(SCHOOL_ID, CLASS_ID), name: '7b', linkedAt: CREATED_AT, ...overrides };
}

export function buildMembership(overrides: Partial<Schemas['Membership']> = {}): Schemas['Membership'] {
  const { classId = CLASS_ID } = overrides;
  return {
    ...buildSyncedFields(USER_ID, classId),
    userId: USER_ID,
    classId,
    role: 'admin',
    joinedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Schemas['Member']> = {}): Schemas['Member'] {
  return {
    ...buildSyncedFields(CLASS_ID, CLASSMATE_ID),
    displayName: 'Jonas',
    role: 'member',
    status: 'active',
    responsibilities: [],
    joinedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTown(overrides: Partial<Schemas['Town']> = {}): Schemas['Town'] {
  return { name: 'Mainz', federalState: 'DE-RP', lat: 49.98, lon: 8.28, nearestCity: null, ...overrides };
}
