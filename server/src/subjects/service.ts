import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { STUDENT_ROLES } from '../classes/roles.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError, VersionConflictError } from '../http/errors.ts';
import { requireRole } from '../sync/access.ts';
import { getRow, selectRowsById } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { deriveAppearance } from './appearance.ts';
import { subjectCollection } from './collections.ts';
import {
  MAX_SUBJECTS_PER_CLASS,
  type NewSubject,
  type Subject,
  type SubjectFields,
  type SubjectPatch,
} from './schemas.ts';
import { subjects, type SubjectRow } from './tables.ts';

const nameCollator = new Intl.Collator('de', { sensitivity: 'accent' });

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

function findSubjectByName(classSubjects: SubjectRow[], name: string): SubjectRow | undefined {
  return classSubjects.find((subject) => nameCollator.compare(subject.name, name) === 0);
}

/**
 * Returns the class's subject with `fields.name`, ignoring case, and unarchives it. The other fields apply only
 * to a subject that has to be created. The caller checks the role.
 */
export async function findOrCreateSubject(
  write: Write,
  classId: string,
  fields: SubjectFields & { id?: string },
): Promise<SubjectRow> {
  const classSubjects = await selectClassSubjects(write.tx, classId);
  const existingSubject = findSubjectByName(classSubjects, fields.name);
  if (existingSubject?.archived) {
    return write.update(subjectCollection, existingSubject, { archived: false, version: existingSubject.version + 1 });
  }
  if (existingSubject) {
    return existingSubject;
  }
  const subjectCount = classSubjects.length;
  if (subjectCount >= MAX_SUBJECTS_PER_CLASS) {
    const message = `subjectCount ${subjectCount} has reached MAX_SUBJECTS_PER_CLASS ${MAX_SUBJECTS_PER_CLASS}`;
    throw new ApiError(409, 'subject_limit_reached', message);
  }
  return write.insert(subjectCollection, {
    id: randomUUID(),
    ...deriveAppearance(fields.name, subjectCount),
    ...fields,
    scopeId: classId,
    classId,
    sortIndex: subjectCount,
  });
}

/** A member may add a missing subject by name. Only an admin sets its other fields. */
export function createSubject(context: UserContext, { id, classId, name, ...details }: NewSubject): Promise<Subject> {
  const hasDetails = Object.keys(details).length > 0;
  return writeRecord(context, subjectCollection, [classId], (write, access) => {
    requireRole(access, classId, hasDetails ? ['admin'] : STUDENT_ROLES);
    return findOrCreateSubject(write, classId, { id, name, ...details });
  });
}

export async function updateSubject(context: UserContext, id: string, patch: SubjectPatch): Promise<Subject> {
  const { classId } = await getRow(context.db, subjectCollection, id);
  return writeRecord(context, subjectCollection, [classId], async (write, access) => {
    requireRole(access, classId, ['admin']);
    const subject = await getRow(write.tx, subjectCollection, id);
    if (patch.version !== subject.version) {
      throw new VersionConflictError(subject);
    }
    const otherSubjects = (await selectClassSubjects(write.tx, classId)).filter((other) => other.id !== id);
    const duplicateSubject = findSubjectByName(otherSubjects, patch.name ?? subject.name);
    if (duplicateSubject) {
      throw new ApiError(409, 'subject_name_taken', `subjectId ${duplicateSubject.id} already has this name`);
    }
    return write.update(subjectCollection, subject, { ...patch, version: subject.version + 1 });
  });
}
