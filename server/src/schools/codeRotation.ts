import { classCollection, memberCollection } from '../classes/collections.ts';
import type { MemberRow } from '../classes/tables.ts';
import { generateCode } from '../crypto/codes.ts';
import type { Job } from '../jobs/job.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import { defineTrigger } from '../sync/trigger.ts';
import { schoolCollection } from './collections.ts';

function isActiveAdmin(member: MemberRow | undefined): boolean {
  return member?.role === 'admin' && member.status === 'active';
}

export const rotateSchoolCodeJob: Job<{ schoolId: string }> = {
  name: 'rotate-school-code',
  run: (dependencies, { schoolId }) =>
    runWrite(dependencies, [schoolId], async (write) => {
      // The school may have been deleted since the job was enqueued.
      if (write.isLocked(schoolId)) {
        await write.updateWhere(schoolCollection, schoolId, undefined, { schoolCode: generateCode() });
      }
    }),
};

/** A former admin knows the school code, and could link a class of their own to the school with it. */
export const formerAdminTrigger = defineTrigger(memberCollection, async (write, changes) => {
  for (const { row, previousRow } of changes) {
    if (isActiveAdmin(previousRow) && !isActiveAdmin(row)) {
      const { schoolId } = await getRow(write.tx, classCollection, row.scopeId);
      await write.enqueueJob(rotateSchoolCodeJob, { schoolId });
    }
  }
});
