import type { UserContext } from '../dependencies.ts';
import { NotFoundError, VersionConflictError } from '../http/errors.ts';
import { requireSubjectsInClass } from '../subjects/service.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { selectRowsById } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { timetableSlotCollection } from './collections.ts';
import { slotFieldsSchema, type SlotEdit, type TimetableSlot } from './schemas.ts';
import { DELETED_SLOT_FIELDS, requireSlotCountWithinLimit, requireValidSlotTimes, selectClassSlots } from './slots.ts';
import type { TimetableSlotRow } from './tables.ts';

const CONTENT_FIELDS = slotFieldsSchema.keyof().options;

function isAlreadyApplied(slot: TimetableSlotRow, edit: SlotEdit): boolean {
  if (slot.deleted || edit.deleted) {
    return slot.deleted === edit.deleted;
  }
  return CONTENT_FIELDS.every((field) => edit[field] === undefined || edit[field] === slot[field]);
}

async function updateSlot(write: Write, slot: TimetableSlotRow, edit: SlotEdit): Promise<TimetableSlotRow> {
  // Makes the request safe to repeat after a lost response.
  if (isAlreadyApplied(slot, edit)) {
    return slot;
  }
  if (slot.deleted || edit.version !== slot.version) {
    throw new VersionConflictError(slot);
  }
  const fields = edit.deleted ? DELETED_SLOT_FIELDS : edit;
  return write.update(timetableSlotCollection, slot, { ...fields, version: slot.version + 1 });
}

/** Creates, changes and deletes slots in one transaction, so that the class never sees half an edit. */
export function editSlots(context: UserContext, classId: string, edits: SlotEdit[]): Promise<TimetableSlot[]> {
  return runWrite(context, [classId], async (write) => {
    requireRole(await loadAccess(write.tx, context.userId), classId, ['admin']);
    await requireSubjectsInClass(write.tx, classId, [...new Set(edits.map(({ subjectId }) => subjectId))]);
    const editedIds = edits.map(({ id }) => id);
    const storedSlots = await selectRowsById(write.tx, timetableSlotCollection, classId, editedIds);
    const storedSlotsById = new Map(storedSlots.map((slot) => [slot.id, slot]));

    const slots: TimetableSlotRow[] = [];
    const creations: SlotEdit[] = [];
    for (const edit of edits) {
      const storedSlot = storedSlotsById.get(edit.id);
      if (storedSlot) {
        slots.push(await updateSlot(write, storedSlot, edit));
      } else if (edit.version === undefined) {
        creations.push(edit);
      } else {
        throw new NotFoundError('Timetable slot');
      }
    }
    const newRows = creations.filter(({ deleted }) => !deleted).map((edit) => ({ ...edit, scopeId: classId, classId }));
    slots.push(...(await write.insertMany(timetableSlotCollection, newRows)));

    // Checked on the written rows, where omitted fields have their stored values. A failure rolls the write back.
    slots.forEach(requireValidSlotTimes);
    requireSlotCountWithinLimit((await selectClassSlots(write.tx, classId)).length);
    return slots;
  });
}
