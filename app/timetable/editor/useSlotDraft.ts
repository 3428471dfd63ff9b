import { useMemo, useState } from 'react';
import {
  dropStaleEdits,
  listDraftSlots,
  mergeEdits,
  rebaseEdits,
  type DraftSlot,
  type SlotEdits,
} from '@/domain/timetable/slotDraft';
import { unwrapData } from '@/services/api/apiClient';
import { useActiveClass } from '@/stores/classes';
import { useRecordsById } from '@/stores/records';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';

const NO_EDITS: SlotEdits = {};

export type ConflictResolution = 'mine' | 'theirs';

export interface SlotDraft {
  slots: DraftSlot[];
  hasEdits: boolean;
  canUndo: boolean;
  /** Records one step that `undoStep` can revert. */
  changeSlots: (changedSlots: DraftSlot[]) => void;
  undoStep: () => void;
  discardEdits: () => void;
  saveEdits: (resolution?: ConflictResolution) => Promise<void>;
}

/** Holds the editor's changes on the device until they are saved together. */
export function useSlotDraft(): SlotDraft {
  const { api, sync } = useSession();
  const { createId } = useServices();
  const { classId } = useActiveClass();
  const savedSlots = useRecordsById('timetableSlots', classId);
  const [history, setHistory] = useState<SlotEdits[]>([]);
  const edits = history.at(-1) ?? NO_EDITS;
  const slots = useMemo(() => listDraftSlots(savedSlots, edits), [edits, savedSlots]);

  function resolveConflict(resolution: ConflictResolution): SlotEdits {
    const resolvedEdits =
      resolution === 'mine' ? rebaseEdits(edits, savedSlots, createId) : dropStaleEdits(edits, savedSlots);
    setHistory((steps) => [...steps, resolvedEdits]);
    return resolvedEdits;
  }

  async function saveEdits(resolution?: ConflictResolution): Promise<void> {
    const body = { edits: Object.values(resolution ? resolveConflict(resolution) : edits) };
    if (body.edits.length === 0) {
      return;
    }
    const request = api.PATCH('/classes/{classId}/timetable-slots', { params: { path: { classId } }, body });
    await sync.cacheRecords(
      'timetableSlots',
      unwrapData(request).then(({ timetableSlots }) => timetableSlots),
    );
  }

  return {
    slots,
    hasEdits: Object.keys(edits).length > 0,
    canUndo: history.length > 0,
    changeSlots: (changedSlots) =>
      setHistory((steps) => [...steps, mergeEdits(steps.at(-1) ?? NO_EDITS, changedSlots)]),
    undoStep: () => setHistory((steps) => steps.slice(0, -1)),
    discardEdits: () => setHistory([]),
    saveEdits,
  };
}
