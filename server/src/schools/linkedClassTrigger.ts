import { classCollection } from '../classes/collections.ts';
import type { ClassRow } from '../classes/tables.ts';
import { defineTrigger } from '../sync/trigger.ts';
import type { Write } from '../sync/write.ts';
import { linkedClassCollection } from './collections.ts';

async function saveLinkedClass(write: Write, { id, schoolId, name, deleted }: ClassRow): Promise<void> {
  await write.upsert(linkedClassCollection, { id, scopeId: schoolId, name: deleted ? '' : name, deleted });
}

/** Keeps each school's list of classes in step with the classes. */
export const linkedClassTrigger = defineTrigger(classCollection, async (write, changes) => {
  for (const { row, previousRow } of changes) {
    const hasChangedSchool = previousRow !== undefined && previousRow.schoolId !== row.schoolId;
    if (hasChangedSchool) {
      await saveLinkedClass(write, { ...previousRow, deleted: true });
    }
    if (hasChangedSchool || row.deleted || row.name !== previousRow?.name) {
      await saveLinkedClass(write, row);
    }
  }
});
