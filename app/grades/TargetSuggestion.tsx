import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/ui/Section';
import { getReportFilter, type GradeReport, type SubjectResult } from '@/domain/grades/report';
import { calculateRequiredGrade, suggestTarget } from '@/domain/grades/target';
import { useToday } from '@/stores/time';
import { useGradeFormat } from './useGradeFormat';

interface TargetSuggestionProps {
  report: GradeReport;
  /** Must have grades. */
  result: SubjectResult;
}

/** Answers "What do I need?" for the next better average, and opens the calculator. Renders nothing for a past period. */
export function TargetSuggestion({ report, result }: TargetSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAverage, formatNumber, formatResult } = useGradeFormat();
  const today = useToday();
  const { scale, period } = report;
  if (period.endDate < today) {
    return null;
  }
  const target = suggestTarget(result.grades, scale);
  const { value, resultingAverage } = calculateRequiredGrade(result.grades, target, scale);
  const grade = formatResult({ value, scale });
  return (
    <Section title={t('grades.target.title')}>
      <Row
        icon={Flag}
        title={t('grades.target.suggestion', { grade, subject: result.name })}
        subtitle={t('grades.target.suggestionDetail', {
          weight: formatNumber(target.weight),
          average: formatAverage(resultingAverage),
        })}
        onPress={() => navigation.navigate('GradeTarget', { ...getReportFilter(report), subject: result.name })}
      />
    </Section>
  );
}
