import { generateCode } from '../crypto/codes.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { schoolCollection } from '../schools/collections.ts';
import type { RowPatch, Write } from '../sync/write.ts';
import { replaceClassSlots } from '../timetable/slots.ts';
import { classCollection } from './collections.ts';
import type { ClassPatch, InviteRole, NewSchoolYear, SchoolClass } from './schemas.ts';
import type { classes, ClassRow } from './tables.ts';
import { writeAsAdmin } from './writeAsAdmin.ts';

export function saveClassVersion(
  write: Write,
  schoolClass: ClassRow,
  patch: RowPatch<typeof classes>,
): Promise<ClassRow> {
  return write.update(classCollection, schoolClass, { ...patch, version: schoolClass.version + 1 });
}

/** The school's fields change for every class that is linked to it. */
export function updateClass(context: UserContext, classId: string, patch: ClassPatch): Promise<SchoolClass> {
  const { version, name, schoolYear, joiningClosed, ...schoolPatch } = patch;
  return writeAsAdmin(context, classCollection, { classId, version }, async (write, schoolClass) => {
    if (Object.keys(schoolPatch).length > 0) {
      const { schoolName, ...location } = schoolPatch;
      await write.updateWhere(schoolCollection, schoolClass.schoolId, undefined, { name: schoolName, ...location });
    }
    return saveClassVersion(write, schoolClass, { name, schoolYear, joiningClosed });
  });
}

export function regenerateInviteCode(context: UserContext, classId: string, role: InviteRole): Promise<SchoolClass> {
  const patch = role === 'member' ? { inviteCode: generateCode() } : { parentInviteCode: generateCode() };
  return writeAsAdmin(context, classCollection, { classId }, (write, schoolClass) =>
    write.update(classCollection, schoolClass, patch),
  );
}

/** Members, subjects and past records stay. */
export function startSchoolYear(context: UserContext, classId: string, input: NewSchoolYear): Promise<SchoolClass> {
  const { version, name, schoolYear, clearsTimetable } = input;
  return writeAsAdmin(context, classCollection, { classId, version }, async (write, schoolClass) => {
    if (schoolYear <= schoolClass.schoolYear) {
      throw new ApiError(
        409,
        'school_year_not_later',
        `schoolYear ${schoolYear} is not after ${schoolClass.schoolYear}`,
      );
    }
    if (clearsTimetable) {
      await replaceClassSlots(write, classId, []);
    }
    return saveClassVersion(write, schoolClass, { name, schoolYear });
  });
}
