import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { classCollection } from '../classes/collections.ts';
import { selectRows } from '../sync/collection.ts';
import { PURGED_FIELDS } from '../sync/purge.ts';
import { defineTrigger } from '../sync/trigger.ts';
import type { Write } from '../sync/write.ts';
import { ERASED_EVENT_FIELDS, eventCollection } from './collections.ts';
import { events, type EventRow } from './tables.ts';

/** Purges the school-wide events that `classId` has posted in `schoolId`, and returns them as they were. */
async function withdrawSchoolEvents(write: Write, classId: string, schoolId: string): Promise<EventRow[]> {
  const isPostedByClass = and(eq(events.scopeId, schoolId), eq(events.classId, classId), eq(events.purged, false));
  const postedEvents = await selectRows(write.tx, eventCollection, isPostedByClass);
  await write.updateWhere(eventCollection, schoolId, isPostedByClass, { ...ERASED_EVENT_FIELDS, ...PURGED_FIELDS });
  return postedEvents;
}

/**
 * Only the posting class can change a school-wide event, so its events follow it to another school and end with it.
 * A row stays in one scope for life, so the moved events get new ids.
 */
export const schoolEventsTrigger = defineTrigger(classCollection, async (write, changes) => {
  for (const { row, previousRow } of changes) {
    if (row.deleted) {
      await withdrawSchoolEvents(write, row.id, row.schoolId);
    } else if (previousRow && previousRow.schoolId !== row.schoolId) {
      const postedEvents = await withdrawSchoolEvents(write, row.id, previousRow.schoolId);
      const movedEvents = postedEvents.map((event) => ({ ...event, id: randomUUID(), scopeId: row.schoolId }));
      await write.insertMany(eventCollection, movedEvents);
    }
  }
});
