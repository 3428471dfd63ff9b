import { eq } from 'drizzle-orm';
import { classCollection } from '../classes/collections.ts';
import type { SchoolClass } from '../classes/schemas.ts';
import { saveClassVersion } from '../classes/settings.ts';
import { classes } from '../classes/tables.ts';
import { writeAsAdmin } from '../classes/writeAsAdmin.ts';
import { generateCode, normalizeCode } from '../crypto/codes.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { limitFailures } from '../rateLimits/rateLimits.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { schoolCollection } from './collections.ts';
import { createSchool } from './createSchool.ts';
import { deleteSchoolIfEmpty } from './deleteSchoolIfEmpty.ts';
import type { School } from './schemas.ts';
import { schools } from './tables.ts';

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

/** Gives the class its own copy of the school, with a new code. A school's only class is left as it is. */
export function unlinkSchool(context: UserContext, classId: string): Promise<SchoolClass> {
  return writeAsAdmin(context, classCollection, { classId }, async (write, schoolClass) => {
    if ((await write.tx.$count(classes, eq(classes.schoolId, schoolClass.schoolId))) === 1) {
      return schoolClass;
    }
    const { name, federalState, town, lat, lon } = await getRow(write.tx, schoolCollection, schoolClass.schoolId);
    const school = await createSchool(write, { name, federalState, town, lat, lon });
    return saveClassVersion(write, schoolClass, { schoolId: school.id });
  });
}

export function regenerateSchoolCode(context: UserContext, classId: string): Promise<School> {
  return writeAsAdmin(context, schoolCollection, { classId }, async (write, { schoolId }) =>
    write.update(schoolCollection, await getRow(write.tx, schoolCollection, schoolId), { schoolCode: generateCode() }),
  );
}
