import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { ApiError, ValidationError } from '../http/errors.ts';
import { requireSubjectsInClass } from '../subjects/service.ts';
import type { Write } from '../sync/write.ts';
import { timetableSlotCollection } from './collections.ts';
import { MAX_SLOTS_PER_CLASS, type SlotFields } from './schemas.ts';
import { timetableSlots, type TimetableSlotRow } from './tables.ts';

/** A deleted slot cannot be restored, so its tombstone keeps no names. */
export const DELETED_SLOT_FIELDS = { deleted: true, room: '', teacher: '' };

export function selectClassSlots(db: Queryable, classId: string): Promise<TimetableSlotRow[]> {
  return db
    .select()
    .from(timetableSlots)
    .where(and(eq(timetableSlots.scopeId, classId), eq(timetableSlots.deleted, false)))
    .orderBy(timetableSlots.weekday, timetableSlots.period);
}

export function requireSlotCountWithinLimit(slotCount: number): void {
  if (slotCount > MAX_SLOTS_PER_CLASS) {
    const message = `slotCount ${slotCount} exceeds MAX_SLOTS_PER_CLASS ${MAX_SLOTS_PER_CLASS}`;
    throw new ApiError(409, 'slot_limit_reached', message);
  }
}

export function requireValidSlotTimes({ startTime, endTime }: SlotFields): void {
  const isValid = startTime && endTime ? startTime < endTime : !startTime && !endTime;
  if (!isValid) {
    throw new ValidationError(`startTime ${startTime} must precede endTime ${endTime}, or both must be null`);
  }
}

/** Deletes all of the class's slots, inserts `slots` and returns the new rows. The caller checks the role. */
export async function replaceClassSlots(
  write: Write,
  classId: string,
  slots: SlotFields[],
): Promise<TimetableSlotRow[]> {
  requireSlotCountWithinLimit(slots.length);
  slots.forEach(requireValidSlotTimes);
  await requireSubjectsInClass(write.tx, classId, [...new Set(slots.map(({ subjectId }) => subjectId))]);
  await write.updateWhere(timetableSlotCollection, classId, eq(timetableSlots.deleted, false), DELETED_SLOT_FIELDS);
  return write.insertMany(
    timetableSlotCollection,
    slots.map((slot) => ({ ...slot, id: randomUUID(), scopeId: classId, classId })),
  );
}
