import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NoSearchResults } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/Section';
import { SectionedList } from '@/components/ui/SectionedList';
import { groupNotesByMonth } from '@/domain/notes';
import { searchItems } from '@/domain/search';
import { useDateFormat } from '@/locales/useDateFormat';
import { useRecords } from '@/stores/records';
import { useSession } from '@/stores/session';
import { NoteRow } from './NoteRow';

interface NoteListProps {
  query: string;
  selectedNoteId: string | undefined;
  onOpen: (noteId: string) => void;
  onAdd: () => void;
}

export const NoteList = memo(function NoteList({ query, selectedNoteId, onOpen, onAdd }: NoteListProps): ReactElement {
  const { t } = useTranslation();
  const { sync, userId } = useSession();
  const formatDate = useDateFormat();
  const notes = useRecords('notes', userId);

  const sections = useMemo(() => {
    const matches = searchItems(notes, query, ({ title, body }) => ({ title, body }));
    return [...groupNotesByMonth(matches)].map(([monthStartMs, items]) => ({
      key: String(monthStartMs),
      header: <SectionHeader title={formatDate(new Date(monthStartMs), 'monthAndYear')} note={String(items.length)} />,
      items,
    }));
  }, [formatDate, notes, query]);

  const emptyState =
    notes.length > 0 ? (
      <NoSearchResults query={query} />
    ) : (
      <EmptyState
        icon={NotebookPen}
        title={t('notes.count', { count: 0 })}
        message={t('notes.emptyMessage')}
        action={{ label: t('notes.addFirst'), onPress: onAdd }}
      />
    );
  return (
    <SectionedList
      sections={sections}
      renderItem={(note) => (
        <NoteRow note={note} isSelected={note.id === selectedNoteId} onPress={() => onOpen(note.id)} />
      )}
      scrollResetKey={query}
      emptyState={emptyState}
      onRefresh={sync.synchronizeScopes}
    />
  );
});
