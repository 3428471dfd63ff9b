import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { useOverallAverage } from '@/stores/grades';
import type { MenuItem } from '../more/menuItem';
import { useIsStudent } from '../navigation/conditions';
import { useCanViewGrades } from './useCanViewGrades';
import { useGradeFormat } from './useGradeFormat';

export function useGradesMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const { formatAverage } = useGradeFormat();
  const overallAverage = useOverallAverage();
  const hasVisibleGrades = useCanViewGrades() && overallAverage !== undefined;
  const item: MenuItem = {
    group: 'mine',
    screen: 'Grades',
    icon: GraduationCap,
    title: t('grades.title'),
    subtitle:
      overallAverage === undefined
        ? t('grades.emptyTitle')
        : t('grades.menuAverage', { average: formatAverage(overallAverage) }),
    sidebarLabel: t('grades.title'),
  };
  return useIsStudent() || hasVisibleGrades ? [item] : [];
}
