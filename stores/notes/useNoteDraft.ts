import { useShallow } from 'zustand/react/shallow';
import { useSyncState } from '../records';
import { useSession } from '../session';
import { selectNoteDraft, type NoteDraft } from './noteDraft';

/** Undefined for a note that was never saved. */
export function useNoteDraft(noteId: string): NoteDraft | undefined {
  const { userId } = useSession();
  return useSyncState(useShallow((state) => selectNoteDraft(state, userId, noteId)));
}
