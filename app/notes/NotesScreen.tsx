import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWideLayout } from '@/components/common/useLayout';
import { ListDetailLayout } from '@/components/ui/Columns';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchActionBar } from '@/components/ui/SearchActionBar';
import { useRecords } from '@/stores/records';
import { useServices } from '@/stores/services';
import { useSession } from '@/stores/session';
import { NoteEditor } from './NoteEditor';
import { NoteList } from './NoteList';
import type { NoteParams } from './NoteScreen';

/** The parameters name the note beside the list in the wide layout. */
export function NotesScreen({ route }: StaticScreenProps<Partial<NoteParams> | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const isWide = useIsWideLayout();
  const hasNotes = useRecords('notes', useSession().userId).length > 0;
  const [query, setQuery] = useState('');
  const listQuery = useDeferredValue(query.trim());
  const selectedNoteId = isWide ? route.params?.noteId : undefined;

  const openNote = useCallback(
    (noteId: string, mode?: NoteParams['mode']) => {
      if (isWide) {
        navigation.dispatch(CommonActions.setParams({ noteId, mode }));
      } else {
        navigation.navigate('Note', mode ? { noteId, mode } : { noteId });
      }
    },
    [isWide, navigation],
  );

  const handleAdd = useCallback(() => {
    setQuery('');
    openNote(createId(), 'new');
  }, [createId, openNote]);

  const detail = selectedNoteId ? (
    <NoteEditor
      key={selectedNoteId}
      noteId={selectedNoteId}
      isNew={route.params?.mode === 'new'}
      onDeleted={() => navigation.dispatch(CommonActions.setParams({ noteId: undefined, mode: undefined }))}
    />
  ) : (
    hasNotes && (
      <EmptyState
        icon={NotebookText}
        showsSubjects={false}
        title={t('notes.noSelectionTitle')}
        message={t('notes.noSelectionMessage')}
      />
    )
  );
  return (
    <Screen title={t('notes.title')} caption={t('notes.privacy')}>
      <ListDetailLayout detail={detail}>
        <NoteList query={listQuery} selectedNoteId={selectedNoteId} onOpen={openNote} onAdd={handleAdd} />
        <SearchActionBar
          query={query}
          onQueryChange={setQuery}
          addAction={{ label: t('notes.add'), onPress: handleAdd }}
        />
      </ListDetailLayout>
    </Screen>
  );
}
