import { userCollection } from '../auth/collections.ts';
import { generateCode } from '../crypto/codes.ts';
import type { UserContext } from '../dependencies.ts';
import { createSchool } from '../schools/createSchool.ts';
import { createDefaultSubjects } from '../subjects/defaultSubjects.ts';
import { getRow } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { classCollection } from './collections.ts';
import { addMember } from './members.ts';
import type { NewClass, SchoolClass } from './schemas.ts';

/** Creates a class with its own school and the common subjects. The caller becomes its admin. */
export function createClass(context: UserContext, input: NewClass): Promise<SchoolClass> {
  const { name, schoolYear, schoolName, ...schoolLocation } = input;
  return writeRecord(context, classCollection, [context.userId], async (write) => {
    const user = await getRow(write.tx, userCollection, context.userId);
    const school = await createSchool(write, { name: schoolName, ...schoolLocation });
    const classId = await write.createScope();
    const schoolClass = await write.insert(classCollection, {
      id: classId,
      scopeId: classId,
      schoolId: school.id,
      name,
      schoolYear,
      inviteCode: generateCode(),
      parentInviteCode: generateCode(),
      createdBy: user.id,
      createdAt: write.now,
    });
    await addMember(write, classId, user, 'admin');
    await createDefaultSubjects(write, classId, user.locale);
    return schoolClass;
  });
}
