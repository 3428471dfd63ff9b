import LibraryBig from 'lucide-react-native/icons/library-big';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useClassSubjects, useOwnSubjects } from '@/stores/subjects';
import type { MenuItem } from '../more/menuItem';
import { useChoiceAudience } from './useChoiceAudience';

export function useSubjectsMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const audience = useChoiceAudience();
  const counts = { chosenCount: useOwnSubjects().length, totalCount: useClassSubjects().length };
  return [
    {
      group: 'class',
      screen: 'MySubjects',
      icon: ListChecks,
      title: t(`subjects.choice.${audience}.title`),
      subtitle: t('subjects.choice.chosenCount', counts),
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
