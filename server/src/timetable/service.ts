import type { UserContext } from '../dependencies.ts';
import { ApiError, VersionConflictError } from '../http/errors.ts';
import { requireSubjectsInClass } from '../subjects/service.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import type { Deletion } from '../sync/editable.ts';
import { runWrite, writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { timetableSlotCollection } from './collections.ts';
import type { NewSlot, SlotPatch, TimetableSlot } from './schemas.ts';
import { replaceClassSlots, requireSlotCountWithinLimit, requireValidSlotTimes, selectClassSlots } from './slots.ts';
import type { TimetableSlotRow } from './tables.ts';

const IDENTIFYING_FIELDS = ['weekday', 'period', 'subjectId', 'room', 'teacher'] as const;

function isDuplicate(slot: TimetableSlotRow, otherSlot: TimetableSlotRow): boolean {
  const sharesWeeks = slot.weekType === otherSlot.weekType || slot.weekType === 'all' || otherSlot.weekType === 'all';
  return (
    slot.id !== otherSlot.id && sharesWeeks && IDENTIFYING_FIELDS.every((field) => slot[field] === otherSlot[field])
  );
}

/** Checks a slot after it was written, when defaults and the patch are applied. A failure rolls the write back. */
async function validateWrittenSlot(write: Write, slot: TimetableSlotRow): Promise<void> {
  requireValidSlotTimes(slot);
  await requireSubjectsInClass(write.tx, slot.classId, [slot.subjectId]);
  const classSlots = await selectClassSlots(write.tx, slot.classId);
  requireSlotCountWithinLimit(classSlots.length);
  if (classSlots.some((otherSlot) => isDuplicate(slot, otherSlot))) {
    const message = `subjectId ${slot.subjectId} already has a slot on weekday ${slot.weekday}, period ${slot.period}`;
    throw new ApiError(409, 'duplicate_slot', message);
  }
}

export function createSlot(context: UserContext, input: NewSlot): Promise<TimetableSlot> {
  return writeRecord(context, timetableSlotCollection, [input.classId], async (write, access) => {
    requireRole(access, input.classId, ['admin']);
    const slot = await write.insert(timetableSlotCollection, { ...input, scopeId: input.classId });
    await validateWrittenSlot(write, slot);
    return slot;
  });
}

export async function editSlot(context: UserContext, id: string, edit: SlotPatch | Deletion): Promise<TimetableSlot> {
  const { classId } = await getRow(context.db, timetableSlotCollection, id);
  return writeRecord(context, timetableSlotCollection, [classId], async (write, access) => {
    requireRole(access, classId, ['admin']);
    const slot = await getRow(write.tx, timetableSlotCollection, id);
    const isRestore = edit.deleted === false;
    if (edit.version !== slot.version || (slot.deleted && !isRestore)) {
      throw new VersionConflictError(slot);
    }
    const editedSlot = await write.update(timetableSlotCollection, slot, { ...edit, version: slot.version + 1 });
    if (!editedSlot.deleted) {
      await validateWrittenSlot(write, editedSlot);
    }
    return editedSlot;
  });
}

export function clearTimetable(context: UserContext, classId: string): Promise<void> {
  return runWrite(context, [classId], async (write) => {
    requireRole(await loadAccess(write.tx, context.userId), classId, ['admin']);
    await replaceClassSlots(write, classId, []);
  });
}
