import { and, eq } from 'drizzle-orm';
import { classCollection } from '../classes/collections.ts';
import type { Job } from '../jobs/job.ts';
import { selectScopeIds } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import { defineTrigger } from '../sync/trigger.ts';
import { selectClassSlots } from '../timetable/slots.ts';
import { subjectSelectionCollection } from './collections.ts';
import { subjectSelections } from './tables.ts';

/** A job, because each selection is in its user's scope, which a write to the class does not lock. */
export const resetSelectionsJob: Job<{ classId: string }> = {
  name: 'reset-subject-selections',
  async run(dependencies, { classId }) {
    const isClassSelection = and(eq(subjectSelections.id, classId), eq(subjectSelections.deleted, false));
    const patch = { hiddenSubjectIds: [], deleted: true };
    for (const userId of await selectScopeIds(dependencies.db, subjectSelections, isClassSelection)) {
      await runWrite(dependencies, [userId], (write) =>
        write.updateWhere(subjectSelectionCollection, userId, isClassSelection, patch),
      );
    }
  },
};

/** An elective that a user hid last year can be compulsory in the new timetable. A kept timetable keeps the selections. */
export const newSchoolYearTrigger = defineTrigger(classCollection, async (write, changes) => {
  for (const { row, previousRow = row } of changes) {
    if (row.schoolYear > previousRow.schoolYear && (await selectClassSlots(write.tx, row.id)).length === 0) {
      await write.enqueueJob(resetSelectionsJob, { classId: row.id });
    }
  }
});
