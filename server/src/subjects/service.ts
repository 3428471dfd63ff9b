import { eq } from 'drizzle-orm';
import { STUDENT_ROLES } from '../classes/roles.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { requireRole } from '../sync/access.ts';
import { selectRowsById } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { subjectCollection } from './collections.ts';
import { MAX_SUBJECTS_PER_CLASS, type NewSubject, type Subject } from './schemas.ts';
import { SUBJECT_COLOR_COUNT, subjects, type SubjectRow } from './tables.ts';

const DERIVED_SHORT_NAME_LENGTH = 3;

export function selectClassSubjects(db: Queryable, classId: string): Promise<SubjectRow[]> {
  return db.select().from(subjects).where(eq(subjects.scopeId, classId)).orderBy(subjects.sortIndex);
}

export async function requireSubjectsInClass(db: Queryable, classId: string, subjectIds: string[]): Promise<void> {
  const rows = await selectRowsById(db, subjectCollection, classId, subjectIds);
  const unknownId = subjectIds.find((subjectId) => !rows.some(({ id }) => id === subjectId));
  if (unknownId !== undefined) {
    throw new ApiError(400, 'unknown_subject', `subjectId ${unknownId} does not belong to classId ${classId}`);
  }
}

/** Returns the class's existing subject, unarchived, when one has the same name ignoring case. */
export function createSubject(context: UserContext, { id, classId, name }: NewSubject): Promise<Subject> {
  return writeRecord(context, subjectCollection, [classId], async (write, access) => {
    requireRole(access, classId, STUDENT_ROLES);
    const classSubjects = await selectClassSubjects(write.tx, classId);
    const existingSubject = classSubjects.find(
      (subject) => subject.name.localeCompare(name, 'de', { sensitivity: 'accent' }) === 0,
    );
    if (existingSubject?.archived) {
      return write.update(subjectCollection, existingSubject, {
        archived: false,
        version: existingSubject.version + 1,
      });
    }
    if (existingSubject) {
      return existingSubject;
    }
    const subjectCount = classSubjects.length;
    if (subjectCount >= MAX_SUBJECTS_PER_CLASS) {
      throw new ApiError(
        409,
        'subject_limit_reached',
        `subjectCount ${subjectCount} has reached MAX_SUBJECTS_PER_CLASS ${MAX_SUBJECTS_PER_CLASS}`,
      );
    }
    return write.insert(subjectCollection, {
      id,
      scopeId: classId,
      classId,
      name,
      shortName: Array.from(name).slice(0, DERIVED_SHORT_NAME_LENGTH).join(''),
      colorIndex: subjectCount % SUBJECT_COLOR_COUNT,
      icon: 'notebook',
      sortIndex: subjectCount,
    });
  });
}
