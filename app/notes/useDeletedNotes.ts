import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { summarizeNote } from '@/domain/notes';
import { listRecentlyDeleted } from '@/domain/recentlyDeleted';
import { useQueuedWrites } from '@/stores/queuedWrites';
import { useRecordsById } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useNow } from '@/stores/time';
import type { DeletedItem } from '../trash/deletedItem';

export function useDeletedNotes(): DeletedItem[] {
  const { t } = useTranslation();
  const { restoreRecord } = useQueuedWrites('notes');
  const notes = Object.values(useRecordsById('notes', useSession().userId));
  return listRecentlyDeleted(notes, useNow()).map((note) => ({
    id: note.id,
    title: summarizeNote(note).heading || t('notes.untitled'),
    description: t('notes.deletedDescription'),
    icon: NotebookPen,
    deletedBy: note.updatedBy,
    deletedAt: note.updatedAt,
    restore: () => restoreRecord(note),
  }));
}
