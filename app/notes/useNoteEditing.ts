import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_BODY_LENGTH, MAX_NOTE_TITLE_LENGTH } from '@/constants/limits';
import type { NoteText } from '@/domain/notes';
import { EMPTY_DRAFT, type NoteDraft } from '@/stores/notes/noteDraft';
import { useNoteDraft } from '@/stores/notes/useNoteDraft';
import { useNoteWrites } from '@/stores/notes/useNoteWrites';
import { getErrorMessage, showErrorToast } from '../shell/errorMessages';
import { useDiscardGuard } from '../shell/useDiscardGuard';
import { useAutosave } from './useAutosave';

const MAX_LENGTHS = { title: MAX_NOTE_TITLE_LENGTH, body: MAX_NOTE_BODY_LENGTH };

interface NoteEditing {
  /** Undefined for an unknown note, and for a new one until the user types. */
  draft: NoteDraft | undefined;
  hasUnsavedText: boolean;
  errorMessage: string | undefined;
  changeText: (field: keyof NoteText, text: string) => void;
  flushSave: () => void;
}

/** Holds what the user typed until it is stored. In between, the editor follows changes from other devices. */
export function useNoteEditing(noteId: string): NoteEditing {
  const { t } = useTranslation();
  const { saveNote } = useNoteWrites(noteId);
  const storedDraft = useNoteDraft(noteId);
  const [unsavedDraft, setUnsavedDraft] = useState<NoteDraft>();
  const [limitMessage, setLimitMessage] = useState<string>();
  const [failureMessage, setFailureMessage] = useState<string>();
  const draft = unsavedDraft ?? storedDraft;
  useDiscardGuard(failureMessage !== undefined);

  async function saveDraft(savedDraft: NoteDraft): Promise<void> {
    try {
      await saveNote(savedDraft);
      setUnsavedDraft((currentDraft) => (currentDraft === savedDraft ? undefined : currentDraft));
      setFailureMessage(undefined);
    } catch (error) {
      setFailureMessage(getErrorMessage(error));
      // The editor may have closed by now.
      showErrorToast(error);
    }
  }

  const { scheduleSave, flushSave } = useAutosave((pendingDraft: NoteDraft) => void saveDraft(pendingDraft));

  function changeText(field: keyof NoteText, text: string): void {
    const maxLength = MAX_LENGTHS[field];
    if (text.length > maxLength) {
      setLimitMessage(t('notes.tooLong', { maxLength, length: text.length }));
      return;
    }
    const changedDraft = { ...(draft ?? EMPTY_DRAFT), [field]: text };
    setLimitMessage(undefined);
    setUnsavedDraft(changedDraft);
    scheduleSave(changedDraft);
  }

  return {
    draft,
    hasUnsavedText: unsavedDraft !== undefined,
    errorMessage: limitMessage ?? failureMessage,
    changeText,
    flushSave,
  };
}
