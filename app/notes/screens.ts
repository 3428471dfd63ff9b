import { useIsSignedIn } from '../navigation/conditions';
import { NoteScreen } from './NoteScreen';
import { NotesScreen } from './NotesScreen';

export const notesScreens = {
  Notes: { screen: NotesScreen, if: useIsSignedIn, linking: 'notes' },
  Note: { screen: NoteScreen, if: useIsSignedIn, linking: 'notes/:noteId' },
};
