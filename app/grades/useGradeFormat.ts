import { useTranslation } from 'react-i18next';
import { findModifierNotation } from '@/domain/grades/input';
import type { GradePeriod } from '@/domain/grades/periods';
import type { Schemas } from '@/services/api/types';

const NO_AVERAGE = '–';

interface GradeFormat {
  formatNumber: (value: number) => string;
  /** Always with 2 decimals, or a dash. */
  formatAverage: (average: number | undefined) => string;
  /** As a teacher writes it, such as 2+. */
  formatGrade: (grade: Pick<Schemas['Grade'], 'value' | 'scale'>) => string;
  /** A test result within a sentence, such as "A 2+" or "12 points". */
  formatResult: GradeFormat['formatGrade'];
  formatPeriod: (period: GradePeriod) => string;
}

export function useGradeFormat(): GradeFormat {
  const { t } = useTranslation();
  const formatNumber = (value: number): string => t('grades.number', { value });
  const formatGrade: GradeFormat['formatGrade'] = ({ value, scale }) =>
    findModifierNotation(value, scale) ?? formatNumber(value);
  return {
    formatNumber,
    formatAverage: (value) =>
      value === undefined ? NO_AVERAGE : t('grades.number', { value, minimumFractionDigits: 2 }),
    formatGrade,
    formatResult: (grade) =>
      t(`grades.target.result.${grade.scale}`, { count: grade.value, grade: formatGrade(grade) }),
    formatPeriod: ({ part, schoolYear }) => `${t(`grades.periodParts.${part}`)} ${schoolYear}`,
  };
}
