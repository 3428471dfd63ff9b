import { useHasActiveClass, useIsAdmin, useIsStudent } from '../navigation/conditions';
import { NewLetterScreen } from './composer/NewLetterScreen';
import { InviteParentsScreen } from './InviteParentsScreen';
import { LetterDetailScreen } from './LetterDetailScreen';
import { LettersScreen } from './LettersScreen';

function useIsAdminOrParent(): boolean {
  const hasActiveClass = useHasActiveClass();
  const isStudent = useIsStudent();
  return useIsAdmin() || (hasActiveClass && !isStudent);
}

export const lettersScreens = {
  Letters: { screen: LettersScreen, if: useIsAdminOrParent, linking: 'letters' },
  NewLetter: { screen: NewLetterScreen, if: useIsAdmin, linking: 'letters/new' },
  InviteParents: { screen: InviteParentsScreen, if: useIsAdmin, linking: 'letters/invite' },
  // Always exists: a link in a mail opens it while signed out, and for a letter of any of the user's classes.
  LetterDetail: { screen: LetterDetailScreen, linking: 'letters/:letterId' },
};
