import type { Schemas } from '@/services/api/types';

/** A slot as the editor holds it. `version` is the one that the edit is based on, and is absent for a new slot. */
export type DraftSlot = Required<Omit<Schemas['SlotEdit'], 'version'>> & Pick<Schemas['SlotEdit'], 'version'>;

/** The slots that the admin has touched, by id. */
export type SlotEdits = Readonly<Record<string, DraftSlot>>;

export type SlotWeekType = DraftSlot['weekType'];
export type GridCell = Pick<DraftSlot, 'weekday' | 'period' | 'weekType'>;

type SavedSlots = Readonly<Record<string, Schemas['TimetableSlot']>>;

export const SLOT_WEEK_TYPES: SlotWeekType[] = ['all', 'A', 'B'];

export function buildDraftSlot(id: string, subjectId: string, cell: GridCell): DraftSlot {
  return { ...cell, id, subjectId, room: '', teacher: '', startTime: null, endTime: null, deleted: false };
}

/** The saved slots with `edits` on top, so that another admin's changes to other slots stay visible. */
export function listDraftSlots(savedSlots: SavedSlots, edits: SlotEdits): DraftSlot[] {
  const untouchedSlots = Object.values(savedSlots)
    .filter(({ id }) => !edits[id])
    .map(({ scopeId, classId, revision, ...slot }) => slot);
  return [...untouchedSlots, ...Object.values(edits)].filter(({ deleted }) => !deleted);
}

/** Deleting a slot that was never saved leaves no edit. */
export function mergeEdits(edits: SlotEdits, changedSlots: DraftSlot[]): SlotEdits {
  const mergedEdits = { ...edits, ...Object.fromEntries(changedSlots.map((slot) => [slot.id, slot])) };
  return Object.fromEntries(
    Object.entries(mergedEdits).filter(([, { deleted, version }]) => !deleted || version !== undefined),
  );
}

export function listCellSlots(slots: DraftSlot[], { weekday, period, weekType }: GridCell): DraftSlot[] {
  return slots
    .filter((slot) => slot.weekday === weekday && slot.period === period)
    .filter((slot) => weekType === 'all' || slot.weekType === 'all' || slot.weekType === weekType);
}

/** A weekly slot that is removed from one week type stays in the other. */
export function removeFromWeek(slot: DraftSlot, weekType: SlotWeekType): DraftSlot {
  if (slot.weekType === 'all' && weekType !== 'all') {
    return { ...slot, weekType: weekType === 'A' ? 'B' : 'A' };
  }
  return { ...slot, deleted: true };
}

/** Adds the subject to the cell, beside any other subject, or removes it. Returns the slots that change. */
export function toggleSubject(slots: DraftSlot[], cell: GridCell, subjectId: string, newId: string): DraftSlot[] {
  const subjectSlots = listCellSlots(slots, { ...cell, weekType: 'all' }).filter(
    (slot) => slot.subjectId === subjectId,
  );
  const activeSlots = subjectSlots.filter(({ weekType }) => weekType === 'all' || weekType === cell.weekType);
  if (activeSlots.length > 0) {
    return activeSlots.map((slot) => removeFromWeek(slot, cell.weekType));
  }
  const [fortnightlySlot, ...redundantSlots] = subjectSlots;
  if (fortnightlySlot) {
    return [{ ...fortnightlySlot, weekType: 'all' }, ...redundantSlots.map((slot) => removeFromWeek(slot, 'all'))];
  }
  return [buildDraftSlot(newId, subjectId, cell)];
}

function isStale(edit: DraftSlot, savedSlots: SavedSlots): boolean {
  const savedSlot = savedSlots[edit.id];
  return savedSlot !== undefined && (savedSlot.deleted || savedSlot.version !== edit.version);
}

/** Resolves a version conflict in favor of the other admin. */
export function dropStaleEdits(edits: SlotEdits, savedSlots: SavedSlots): SlotEdits {
  const currentEdits = Object.values(edits).filter((edit) => !isStale(edit, savedSlots));
  return mergeEdits({}, currentEdits);
}

/** Resolves a version conflict in favor of `edits`. A slot that was deleted meanwhile is created again. */
export function rebaseEdits(edits: SlotEdits, savedSlots: SavedSlots, createId: () => string): SlotEdits {
  const rebasedSlots = Object.values(edits).map((edit) => {
    const savedSlot = savedSlots[edit.id];
    return savedSlot?.deleted
      ? { ...edit, id: createId(), version: undefined }
      : { ...edit, version: savedSlot?.version };
  });
  return mergeEdits({}, rebasedSlots);
}
