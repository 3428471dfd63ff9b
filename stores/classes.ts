import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/services/api/types';
import { usePreferences } from './preferences';
import { useRecords, useRecordsById, useSyncState } from './records';
import { useSession } from './session';
import { selectRecordsById } from './sync/selectors';
import type { ScopesById } from './sync/types';

/** A class of the signed-in user whose first pull has finished. */
export interface UserClass {
  classId: string;
  role: Schemas['Role'];
  membership: Schemas['Membership'];
  schoolClass: Schemas['SchoolClass'];
}

// Hundreds of components select the class on every store change, so they compare one shared object by identity.
const userClassesByMembership = new WeakMap<Schemas['Membership'], UserClass>();

export function selectUserClass(scopes: ScopesById, userId: string, classId: string | null): UserClass | undefined {
  if (classId === null || !scopes[classId]?.isComplete) {
    return undefined;
  }
  const membership = selectRecordsById(scopes, 'memberships', userId)[classId];
  const schoolClass = selectRecordsById(scopes, 'classes', classId)[classId];
  if (!membership || membership.deleted || !schoolClass) {
    return undefined;
  }
  if (userClassesByMembership.get(membership)?.schoolClass !== schoolClass) {
    userClassesByMembership.set(membership, { classId, role: membership.role, membership, schoolClass });
  }
  return userClassesByMembership.get(membership);
}

export function useUserClass(classId: string | null): UserClass | undefined {
  const { userId } = useSession();
  return useSyncState((state) => selectUserClass(state.scopes, userId, classId));
}

/** For screens that exist only while a class is open. */
export function useActiveClass(): UserClass {
  const activeClass = useUserClass(usePreferences((state) => state.activeClassId));
  if (!activeClass) {
    throw new Error('useActiveClass was called without an active class');
  }
  return activeClass;
}

/** Undefined while the school's first pull is running, as after linking the class to another school. */
export function useSchool(schoolId: string): Schemas['School'] | undefined {
  return useRecordsById('schools', schoolId)[schoolId];
}

/** The user's memberships, oldest first. */
export function useMemberships(): Schemas['Membership'][] {
  const memberships = useRecords('memberships', useSession().userId);
  return useMemo(
    () => [...memberships].sort((first, second) => first.joinedAt.localeCompare(second.joinedAt)),
    [memberships],
  );
}

/** Returns a function that names a user of the active class: "you", their name, or undefined if it is hidden or erased. */
export function useMemberName(): (userId: string | null) => string | undefined {
  const { t } = useTranslation();
  const session = useSession();
  const members = useRecordsById('members', useActiveClass().classId);
  return useCallback(
    (userId) => {
      if (userId === session.userId) {
        return t('common.you');
      }
      const member = userId === null ? undefined : members[userId];
      return member && !member.deleted ? member.displayName : undefined;
    },
    [members, session.userId, t],
  );
}
