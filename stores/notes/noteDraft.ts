import type { NoteText } from '@/domain/notes';
import { selectRecordsById } from '../sync/selectors';
import type { Mutation, SyncState } from '../sync/types';

/** A note as this device last left it. */
export interface NoteDraft extends NoteText {
  /** The version that the text is based on, which a newer cached record does not change. */
  version: number;
  deleted: boolean;
}

export const EMPTY_DRAFT: NoteDraft = { title: '', body: '', version: 1, deleted: false };

/** Oldest first. */
export function selectNoteMutations({ mutations }: SyncState, noteId: string): Mutation[] {
  return mutations.filter(({ collection, recordId }) => collection === 'notes' && recordId === noteId);
}

function applyMutation(draft: NoteDraft, { kind, body, baseVersion }: Mutation): NoteDraft {
  return {
    title: typeof body.title === 'string' ? body.title : draft.title,
    body: typeof body.body === 'string' ? body.body : draft.body,
    version: baseVersion ?? EMPTY_DRAFT.version,
    deleted: kind === 'delete',
  };
}

/** Unlike `scopes`, this also applies rejected mutations, so that a conflict leaves the editor's text in place. */
export function selectNoteDraft(state: SyncState, userId: string, noteId: string): NoteDraft | undefined {
  const note = selectRecordsById(state.confirmedScopes, 'notes', userId)[noteId];
  let draft = note && { title: note.title, body: note.body, version: note.version, deleted: note.deleted };
  for (const mutation of selectNoteMutations(state, noteId)) {
    draft = applyMutation(draft ?? EMPTY_DRAFT, mutation);
  }
  return draft;
}
