import LibraryBig from 'lucide-react-native/icons/library-big';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useSubjectSelection } from '@/stores/subjects';
import { useNeedsSubjectChoice } from '@/stores/timetable';
import type { MenuItem } from '../more/menuItem';
import { useChoiceAudience } from './useChoiceAudience';
import { useSubjectChoice } from './useSubjectChoice';

export function useSubjectsMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const audience = useChoiceAudience();
  const { formatChosenCount } = useSubjectChoice();
  const hiddenSubjectIds = useSubjectSelection()?.hiddenSubjectIds ?? [];
  const choiceSummary = useNeedsSubjectChoice() ? t('subjects.choice.pending') : formatChosenCount(hiddenSubjectIds);
  return [
    {
      group: 'class',
      screen: 'MySubjects',
      icon: ListChecks,
      title: t(`subjects.choice.${audience}.title`),
      subtitle: choiceSummary,
    },
    {
      group: 'class',
      screen: 'Subjects',
      icon: LibraryBig,
      title: t('subjects.title'),
      subtitle: t('subjects.menuSubtitle'),
    },
  ];
}
