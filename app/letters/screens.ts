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
  // The letter can belong to any of the user's classes, so the role in the active one does not matter.
  LetterDetail: { screen: LetterDetailScreen, if: useHasActiveClass, linking: 'letters/:letterId' },
};
