import { classCollection } from '../classes/collections.ts';
import type { ClassRow } from '../classes/tables.ts';
import { defineTrigger } from '../sync/trigger.ts';
import type { Write } from '../sync/write.ts';
import { linkedClassCollection } from './collections.ts';

/** An existing row keeps its `linkedAt` unless one is given. */
async function saveLinkedClass(
  write: Write,
  { id, schoolId, name, deleted }: ClassRow,
  linkedAt?: Date,
): Promise<void> {
  await write.upsert(linkedClassCollection, { id, scopeId: schoolId, name: deleted ? '' : name, deleted, linkedAt });
}

/** Synchronizes each school's list of classes with the classes. */
export const linkedClassTrigger = defineTrigger(classCollection, async (write, changes) => {
  for (const { row, previousRow } of changes) {
    if (row.schoolId !== previousRow?.schoolId) {
      if (previousRow) {
        await saveLinkedClass(write, { ...previousRow, deleted: true });
      }
      await saveLinkedClass(write, row, write.now);
    } else if (row.deleted || row.name !== previousRow.name) {
      await saveLinkedClass(write, row);
    }
  }
});
