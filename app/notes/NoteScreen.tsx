import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackButton, useGoBack } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { NoteEditor } from './NoteEditor';

/** A new note has its id in the URL from the start, so that a reload finds what was typed. */
export type NoteParams = { noteId: string; mode?: 'new' };

export function NoteScreen({ route: { params } }: StaticScreenProps<NoteParams>): ReactElement {
  const goBack = useGoBack();
  const { noteId, mode } = params;
  return (
    <Screen>
      <NoteEditor key={noteId} noteId={noteId} isNew={mode === 'new'} backButton={<BackButton />} onDeleted={goBack} />
    </Screen>
  );
}
