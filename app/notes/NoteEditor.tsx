import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { summarizeNote } from '@/domain/notes';
import { EMPTY_DRAFT } from '@/stores/notes/noteDraft';
import { useNoteWrites } from '@/stores/notes/useNoteWrites';
import { useRecord } from '@/stores/records';
import { useSession } from '@/stores/session';
import { showUndoToast } from '../shell/undoToast';
import { useAsyncAction } from '../shell/useAsyncAction';
import { useTextSharing } from '../shell/useTextSharing';
import { NoteFields } from './NoteFields';
import { NoteStatus } from './NoteStatus';
import { useNoteEditing } from './useNoteEditing';

interface NoteEditorProps {
  noteId: string;
  /** A new note is created under `noteId` when the user first types. */
  isNew: boolean;
  backButton?: ReactNode;
  onDeleted: () => void;
}

export function NoteEditor({ noteId, isNew, backButton, onDeleted }: NoteEditorProps): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useTextSharing();
  const { deleteNote, restoreNote } = useNoteWrites(noteId);
  const { draft, hasUnsavedText, errorMessage, changeText, flushSave } = useNoteEditing(noteId);
  const isRestorable = useRecord('notes', useSession().userId, noteId)?.purged === false;
  const shownDraft = draft ?? EMPTY_DRAFT;
  const { title, body, version } = shownDraft;

  const restoreAction = useAsyncAction(() => restoreNote(version));
  const deleteAction = useAsyncAction(async () => {
    flushSave();
    await deleteNote(version);
    const heading = summarizeNote(shownDraft).heading || t('notes.untitled');
    showUndoToast(t('sync.deleted', { title: heading }), () => restoreNote(version));
    onDeleted();
  });

  const isUnavailable = draft ? draft.deleted : !isNew;
  if (isUnavailable && !deleteAction.isPending) {
    return (
      <>
        <EmptyState
          icon={Trash2}
          showsSubjects={false}
          title={t('notes.deletedTitle')}
          message={t('notes.deletedMessage')}
          action={isRestorable ? { label: t('common.restore'), onPress: restoreAction.run } : undefined}
        />
        {backButton && <ActionBar>{backButton}</ActionBar>}
      </>
    );
  }

  const sharedText = `${title}\n\n${body}`.trim();
  return (
    <>
      <NoteFields text={shownDraft} autoFocus={!draft} onChange={changeText} />
      <ActionBar errorMessage={errorMessage}>
        {backButton}
        <NoteStatus noteId={noteId} draft={draft} hasUnsavedText={hasUnsavedText} />
        <IconButton
          icon={Share2}
          label={t('notes.share')}
          disabled={!sharedText}
          onPress={() => shareText(sharedText)}
        />
        <IconButton icon={Trash2} label={t('common.delete')} disabled={!draft} onPress={deleteAction.run} />
      </ActionBar>
    </>
  );
}
