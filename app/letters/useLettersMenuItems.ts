import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useActiveClass } from '@/stores/classes';
import { useOpenLetterCount, useSentLetters } from '@/stores/letters';
import type { MenuItem } from '../more/menuItem';
import { useProgressLabel } from './useProgressLabel';

export function useLettersMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const { classId, role } = useActiveClass();
  const getProgressLabel = useProgressLabel();
  const openLetterCount = useOpenLetterCount();
  const [latestLetter] = useSentLetters(classId);

  function getSubtitle(): string {
    if (role === 'parent') {
      return t('letters.openCount', { count: openLetterCount });
    }
    return latestLetter ? `${latestLetter.title}: ${getProgressLabel(latestLetter)}` : t('letters.menuHint');
  }

  if (role === 'member') {
    return [];
  }
  const title = t('letters.title');
  return [{ group: 'class', screen: 'Letters', icon: Mail, title, subtitle: getSubtitle(), sidebarLabel: title }];
}
