import { classCollection } from '../classes/collections.ts';
import { STUDENT_ROLES, type Role } from '../classes/roles.ts';
import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/errors.ts';
import { requireRole, type Access } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import type { Write } from '../sync/write.ts';
import type { EventRow, EventVisibility } from './tables.ts';

/** The roles in the posting class that may create and change an event. */
export const EDITOR_ROLES: Record<EventVisibility, readonly Role[]> = {
  class: STUDENT_ROLES,
  school: ['admin'],
  private: STUDENT_ROLES,
};

export type EventTarget = Pick<EventRow, 'classId' | 'visibility'>;
export type EventPlacement = Pick<EventRow, 'classId' | 'visibility' | 'scopeId'>;

/** Returns the columns that follow from the posting class and the visibility, without an access check. */
export async function loadPlacement(db: Queryable, userId: string, target: EventTarget): Promise<EventPlacement> {
  const { classId, visibility } = target;
  if (visibility !== 'school') {
    return { classId, visibility, scopeId: visibility === 'private' ? userId : classId };
  }
  const { schoolId } = await getRow(db, classCollection, classId);
  return { classId, visibility, scopeId: schoolId };
}

/** Checks the role and returns the placement of new events. `write` must lock the class and the placement's scope. */
export async function requirePlacement(write: Write, access: Access, target: EventTarget): Promise<EventPlacement> {
  requireRole(access, target.classId, EDITOR_ROLES[target.visibility]);
  const placement = await loadPlacement(write.tx, access.userId, target);
  if (!write.isLocked(placement.scopeId)) {
    throw new ApiError(409, 'school_changed', `Class ${target.classId} changed its school during the request`);
  }
  return placement;
}
