import { eq } from 'drizzle-orm';
import { classCollection } from '../classes/collections.ts';
import type { SchoolClass } from '../classes/schemas.ts';
import { saveClassVersion } from '../classes/settings.ts';
import { classes, type ClassRow } from '../classes/tables.ts';
import { writeAsAdmin } from '../classes/writeAsAdmin.ts';
import { generateCode, normalizeCode } from '../crypto/codes.ts';
import { getFirstRow, type Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError, ForbiddenError, NotFoundError } from '../http/errors.ts';
import { limitFailures } from '../rateLimits/rateLimits.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow, selectRowsById } from '../sync/collection.ts';
import type { Write } from '../sync/write.ts';
import { linkedClassCollection, schoolCollection } from './collections.ts';
import { createSchool } from './createSchool.ts';
import { deleteSchoolIfEmpty } from './deleteSchoolIfEmpty.ts';
import type { LinkedClass, School } from './schemas.ts';
import { schools, type SchoolRow } from './tables.ts';

async function getSchoolIdByCode(db: Queryable, typedCode: string): Promise<string> {
  const [school] = await db
    .select()
    .from(schools)
    .where(eq(schools.schoolCode, normalizeCode(typedCode)));
  if (!school) {
    throw new ApiError(404, 'code_not_found', 'Code not found');
  }
  return school.id;
}

/** Moves the class to the school that `code` stands for. Its previous school is deleted if no class is left there. */
export async function linkSchool(
  context: UserContext,
  classId: string,
  code: string,
  ipAddress: string,
): Promise<SchoolClass> {
  const { db, userId } = context;
  // Checked before the lookup, so that only admins learn whether a code exists.
  requireRole(await loadAccess(db, userId), classId, ['admin']);
  const attempt = { action: 'school-code', account: userId, ipAddress };
  const additionalScopeIds = [await limitFailures(db, attempt, () => getSchoolIdByCode(db, code))];

  return writeAsAdmin(context, classCollection, { classId, additionalScopeIds }, async (write, schoolClass) => {
    // Read again under the lock: the code may have been regenerated, or the school deleted.
    const schoolId = await getSchoolIdByCode(write.tx, code);
    if (schoolId === schoolClass.schoolId) {
      throw new ApiError(409, 'already_linked', `classId ${classId} already belongs to schoolId ${schoolId}`);
    }
    const linkedClass = await saveClassVersion(write, schoolClass, { schoolId });
    await deleteSchoolIfEmpty(write, schoolClass.schoolId);
    return linkedClass;
  });
}

/** Gives the class its own copy of the school, with a new code. */
async function moveToOwnSchool(write: Write, schoolClass: ClassRow): Promise<ClassRow> {
  const { name, federalState, town, lat, lon } = await getRow(write.tx, schoolCollection, schoolClass.schoolId);
  const school = await createSchool(write, { name, federalState, town, lat, lon });
  return saveClassVersion(write, schoolClass, { schoolId: school.id });
}

async function replaceSchoolCode(write: Write, schoolId: string): Promise<SchoolRow> {
  const school = await getRow(write.tx, schoolCollection, schoolId);
  return write.update(schoolCollection, school, { schoolCode: generateCode() });
}

/** A school's only class is left as it is. */
export function unlinkSchool(context: UserContext, classId: string): Promise<SchoolClass> {
  return writeAsAdmin(context, classCollection, { classId }, async (write, schoolClass) => {
    const classCount = await write.tx.$count(classes, eq(classes.schoolId, schoolClass.schoolId));
    return classCount === 1 ? schoolClass : moveToOwnSchool(write, schoolClass);
  });
}

/**
 * Unlinks another class and replaces the school code that it knows. Only a class that was linked earlier may do this,
 * so a class that used a leaked code cannot remove those that were there before it.
 */
export function removeLinkedClass(context: UserContext, classId: string, linkedClassId: string): Promise<LinkedClass> {
  const target = { classId, additionalScopeIds: [linkedClassId] };
  return writeAsAdmin(context, linkedClassCollection, target, async (write, { schoolId }) => {
    const links = await selectRowsById(write.tx, linkedClassCollection, schoolId, [classId, linkedClassId]);
    const ownLink = links.find(({ id }) => id === classId);
    const otherLink = links.find(({ id, deleted }) => id === linkedClassId && !deleted);
    if (!ownLink || !otherLink) {
      throw new NotFoundError('Linked class');
    }
    if (otherLink.linkedAt <= ownLink.linkedAt) {
      throw new ForbiddenError(`linkedClassId ${linkedClassId} was not linked after classId ${classId}`);
    }
    await moveToOwnSchool(write, await getRow(write.tx, classCollection, linkedClassId));
    await replaceSchoolCode(write, schoolId);
    return getFirstRow(await selectRowsById(write.tx, linkedClassCollection, schoolId, [linkedClassId]));
  });
}

export function regenerateSchoolCode(context: UserContext, classId: string): Promise<School> {
  return writeAsAdmin(context, schoolCollection, { classId }, (write, { schoolId }) =>
    replaceSchoolCode(write, schoolId),
  );
}
