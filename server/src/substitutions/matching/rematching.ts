import { and, eq, gte } from 'drizzle-orm';
import type { Job } from '../../jobs/job.ts';
import { weekRotationCollection } from '../../schoolCalendar/collections.ts';
import { subjectCollection } from '../../subjects/collections.ts';
import type { Collection } from '../../sync/collection.ts';
import { runWrite } from '../../sync/runWrite.ts';
import { defineTrigger, type Change } from '../../sync/trigger.ts';
import type { Write } from '../../sync/write.ts';
import { addPlainDays, getSchoolDate } from '../../time/plainDate.ts';
import { timetableSlotCollection } from '../../timetable/collections.ts';
import { hasSameContent, selectSubstitutions, updateSubstitution } from '../substitutionRows.ts';
import { substitutions, type SubstitutionRow } from '../tables.ts';
import { loadClassTimetable } from './classTimetable.ts';
import { createLessonMatcher } from './lessonMatcher.ts';

const REMATCHED_PAST_DAYS = 7;

function selectRecentFeedRows(write: Write, classId: string): Promise<SubstitutionRow[]> {
  const startDate = addPlainDays(getSchoolDate(write.now), -REMATCHED_PAST_DAYS);
  return selectSubstitutions(
    write.tx,
    classId,
    and(eq(substitutions.source, 'feed'), gte(substitutions.date, startDate)),
  );
}

/** A job, because a timetable is replaced in several statements and only the final state may change entries. */
export const rematchJob: Job<{ classId: string }> = {
  name: 'rematch-substitutions',
  run: (dependencies, { classId }) =>
    runWrite(dependencies, [classId], async (write) => {
      const rows = await selectRecentFeedRows(write, classId);
      if (rows.length === 0) {
        return;
      }
      const timetable = await loadClassTimetable(write.tx, classId, write.now);
      const matchEntry = createLessonMatcher(timetable.subjects, timetable);
      for (const row of rows) {
        const entry = matchEntry(row);
        if (!hasSameContent(row, entry)) {
          await updateSubstitution(write, row, entry, null);
        }
      }
    }),
};

async function enqueueRematch(write: Write, changes: Change[]): Promise<void> {
  for (const classId of new Set(changes.map(({ row }) => row.scopeId))) {
    if ((await selectRecentFeedRows(write, classId)).length > 0) {
      await write.enqueueJob(rematchJob, { classId });
    }
  }
}

const MATCHING_INPUTS: Collection[] = [subjectCollection, timetableSlotCollection, weekRotationCollection];

export const rematchTriggers = MATCHING_INPUTS.map((collection) => defineTrigger(collection, enqueueRematch));
