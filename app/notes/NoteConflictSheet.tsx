import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_TITLE_LENGTH } from '@/constants/limits';
import { pickChangedFields } from '@/domain/changedFields';
import { excerptDifference, hasSameText, summarizeNote, type NoteText } from '@/domain/notes';
import { useNoteDraft } from '@/stores/notes/useNoteDraft';
import { useNoteWrites } from '@/stores/notes/useNoteWrites';
import { useSyncState } from '@/stores/records';
import { useSession } from '@/stores/session';
import { selectRecordsById } from '@/stores/sync/selectors';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../shell/useAsyncAction';
import { ConflictSheet } from '../sync/ConflictSheet';
import type { CustomConflictSheetProps } from '../sync/recordDescriber';

/** Settles every queued change of a note with one choice. The text that the user does not choose becomes a copy. */
export function NoteConflictSheet({
  recordId: noteId,
  describer,
  onClose,
}: CustomConflictSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { createCopy, reapplyDraft, discardDraft } = useNoteWrites(noteId);
  const draft = useNoteDraft(noteId);
  const currentNote = useSyncState((state) => selectRecordsById(state.confirmedScopes, 'notes', userId)[noteId]);
  const resolveAction = useAsyncAction((resolveConflict: () => Promise<void>) => resolveConflict());
  if (!draft || !currentNote) {
    return null;
  }
  const hasTwoTexts = !hasSameText(draft, currentNote);

  const keepCopy = async ({ title, body }: NoteText): Promise<void> => {
    const markedTitle = t('notes.copyTitle', { title: summarizeNote({ title, body }).heading }).trim();
    const copyTitle = markedTitle.length <= MAX_NOTE_TITLE_LENGTH ? markedTitle : title;
    await createCopy({ title: copyTitle, body });
    showToast({ message: t('notes.copyCreated', { title: copyTitle }) });
  };

  const applyOwnChange = async (): Promise<void> => {
    // A deletion leaves the other device's text in Recently deleted.
    if (hasTwoTexts && !draft.deleted) {
      await keepCopy(currentNote);
    }
    await reapplyDraft({ ...draft, version: currentNote.version });
  };

  const keepCurrentVersion = async (): Promise<void> => {
    if (hasTwoTexts) {
      await keepCopy(draft);
    }
    await discardDraft();
  };

  const currentExcerpt = { ...currentNote, body: excerptDifference(currentNote.body, draft.body) };
  const ownExcerpt = { title: draft.title, body: excerptDifference(draft.body, currentNote.body) };
  return (
    <ConflictSheet
      describer={{ ...describer, titleField: 'heading' }}
      currentRecord={{ ...currentExcerpt, heading: summarizeNote(currentNote).heading || t('notes.untitled') }}
      changes={pickChangedFields(currentExcerpt, ownExcerpt)}
      hint={hasTwoTexts && !draft.deleted ? t('notes.conflictHint') : undefined}
      isDeletion={draft.deleted}
      isApplying={resolveAction.isPending}
      onApply={() => resolveAction.run(applyOwnChange)}
      onDiscard={() => resolveAction.run(keepCurrentVersion)}
      onClose={onClose}
    />
  );
}
