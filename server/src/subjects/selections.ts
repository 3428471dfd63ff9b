import { ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { requireRole } from '../sync/access.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { subjectSelectionCollection } from './collections.ts';
import type { SubjectSelection } from './schemas.ts';
import { requireSubjectsInClass } from './service.ts';

export function setHiddenSubjects(
  context: UserContext,
  classId: string,
  hiddenSubjectIds: string[],
): Promise<SubjectSelection> {
  return writeRecord(context, subjectSelectionCollection, [classId, context.userId], async (write, access) => {
    requireRole(access, classId, ROLES);
    await requireSubjectsInClass(write.tx, classId, hiddenSubjectIds);
    return write.upsert(subjectSelectionCollection, {
      id: classId,
      scopeId: context.userId,
      hiddenSubjectIds,
      deleted: false,
    });
  });
}
