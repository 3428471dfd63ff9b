import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { includesDate } from '@/domain/dateRange';
import { getHalfYearPeriod } from '@/domain/grades/periods';
import type { GradeFilter } from '@/domain/grades/report';
import { joinPhrases } from '@/locales/joinPhrases';
import { useGradeReport } from '@/stores/grades';
import { showToast } from '@/stores/toast';
import { useGradeFormat } from '../useGradeFormat';
import type { GradeContent } from './gradeFormValues';

/** Returns a function that says where a saved grade is listed, if `filter` leaves it out. */
export function useFilteredGradeToast(filter: GradeFilter): (grade: GradeContent) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useGradeFormat();
  const report = useGradeReport(filter);

  return ({ subject, date, scale }) => {
    const period = getHalfYearPeriod(date);
    const filterName = joinPhrases(
      !includesDate(report.period, date) && formatPeriod(period),
      report.grades.length > 0 && scale !== report.scale && t(`grades.scales.${scale}`),
    );
    if (filterName !== '') {
      const onPress = (): void => navigation.navigate('SubjectGrades', { subject, period: period.key, scale });
      showToast({ message: t('grades.savedUnder', { filterName }), action: { label: t('grades.show'), onPress } });
    }
  };
}
