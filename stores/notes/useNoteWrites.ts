import type { NoteText } from '@/domain/notes';
import type { Schemas } from '@/services/api/types';
import { discardMutations } from '../discardMutations';
import { useQueuedWrites } from '../queuedWrites';
import { useServices } from '../services';
import { useSession } from '../session';
import { createMutex } from '../sync/concurrency';
import type { Mutation } from '../sync/types';
import { selectNoteDraft, selectNoteMutations, type NoteDraft } from './noteDraft';

interface NoteWrites {
  /** Creates the note or replaces its whole text. */
  saveNote: (draft: NoteDraft) => Promise<void>;
  deleteNote: (version: number) => Promise<void>;
  restoreNote: (version: number) => Promise<void>;
  createCopy: (text: NoteText) => Promise<void>;
  /** Replaces the note's queued mutations with one that applies `draft`. */
  reapplyDraft: (draft: NoteDraft) => Promise<void>;
  discardDraft: () => Promise<void>;
}

// Each write reads the queue to decide what to enqueue, so it must see the previous write stored.
const runExclusively = createMutex();

export function useNoteWrites(noteId: string): NoteWrites {
  const { sync, userId } = useSession();
  const { createId } = useServices();
  const writes = useQueuedWrites<Schemas['NewNote'], Omit<Schemas['NotePatch'], 'version'>>('notes');
  const reference = { id: noteId, scopeId: userId };
  const listMutations = (): Mutation[] => selectNoteMutations(sync.store.getState(), noteId);

  async function saveNote({ title, body, version }: NoteDraft): Promise<void> {
    if (!selectNoteDraft(sync.store.getState(), userId, noteId)) {
      return writes.createRecord(userId, { id: noteId, title, body }, { userId });
    }
    await writes.updateRecord({ ...reference, version }, { title, body });
    // Each save holds the whole text, so a long offline session would fill the storage. The saves between the first,
    // which the server may have received, and this one are superseded.
    const intermediateMutations = listMutations().slice(1, -1);
    if (intermediateMutations.every((mutation) => 'body' in mutation.body && mutation.baseVersion === version)) {
      await discardMutations(sync, intermediateMutations);
    }
  }

  async function reapplyDraft({ title, body, version, deleted }: NoteDraft): Promise<void> {
    const replacedMutations = listMutations();
    const base = { ...reference, version };
    await (deleted ? writes.deleteRecord(base) : writes.updateRecord(base, { title, body, deleted }));
    await discardMutations(sync, replacedMutations);
  }

  return {
    saveNote: (draft) => runExclusively(() => saveNote(draft)),
    deleteNote: (version) => runExclusively(() => writes.deleteRecord({ ...reference, version })),
    restoreNote: (version) => runExclusively(() => writes.restoreRecord({ ...reference, version })),
    createCopy: (text) => writes.createRecord(userId, { ...text, id: createId() }, { userId }),
    reapplyDraft: (draft) => runExclusively(() => reapplyDraft(draft)),
    discardDraft: () => runExclusively(() => discardMutations(sync, listMutations())),
  };
}
