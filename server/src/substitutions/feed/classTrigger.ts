import { classCollection } from '../../classes/collections.ts';
import type { ClassRow } from '../../classes/tables.ts';
import { defineTrigger } from '../../sync/trigger.ts';
import type { Write } from '../../sync/write.ts';
import { feedCollection } from '../collections.ts';
import { updatePlanSettings } from '../planSettings.ts';
import { deleteUpcomingFeedEntries, findFeed, selectFeedClasses } from './feedRows.ts';
import { refreshFeedJob } from './refreshFeed.ts';

/** The feed moves with the last class of its school, unless the new school has one. */
async function detachFromPreviousFeed(
  write: Write,
  { id, schoolId }: ClassRow,
  previousSchoolId: string,
): Promise<void> {
  const previousFeed = await findFeed(write.tx, previousSchoolId);
  if (!previousFeed || (await findFeed(write.tx, schoolId))) {
    return;
  }
  if ((await selectFeedClasses(write.tx, previousSchoolId)).length === 0) {
    await write.upsert(feedCollection, { ...previousFeed, id: schoolId, scopeId: schoolId });
  } else {
    await deleteUpcomingFeedEntries(write, id);
  }
}

/** Follows a class to another school, and to its new name: last year's name in the feed is now another class's. */
export const classFeedTrigger = defineTrigger(classCollection, async (write, changes) => {
  for (const { row, previousRow = row } of changes) {
    const isRenamed = row.name !== previousRow.name;
    const hasChangedSchool = row.schoolId !== previousRow.schoolId;
    if (isRenamed) {
      await updatePlanSettings(write, row.id, { className: row.name });
    }
    if (hasChangedSchool) {
      await detachFromPreviousFeed(write, row, previousRow.schoolId);
    }
    if (isRenamed || hasChangedSchool) {
      await write.enqueueJob(refreshFeedJob, { schoolId: row.schoolId, isScheduled: false });
    }
  }
});
