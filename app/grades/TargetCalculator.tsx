import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { useIsSmallPhone } from '@/components/common/useLayout';
import { Section } from '@/components/ui/Section';
import { parseGradeValue, parseWeight } from '@/domain/grades/input';
import type { SubjectResult } from '@/domain/grades/report';
import type { GradeScale } from '@/domain/grades/scales';
import { calculateRequiredGrade, suggestTarget } from '@/domain/grades/target';
import { NumberField, WEIGHT_PRESETS } from './NumberField';
import { useGradeFormat } from './useGradeFormat';
import { useSubjectStyleLookup } from './useSubjectStyleLookup';

const AVERAGE_PRESETS = { '1-6': [1.5, 2, 2.5, 3, 4], '0-15': [5, 7, 10, 12, 13] };

/** `result` must have grades. */
export function TargetCalculator({ result, scale }: { result: SubjectResult; scale: GradeScale }): ReactElement {
  const { t } = useTranslation();
  const { formatAverage, formatNumber, formatResult } = useGradeFormat();
  const { color, fillColor } = useSubjectStyleLookup()(result.name);
  const isSmallPhone = useIsSmallPhone();
  const suggestedTarget = suggestTarget(result.grades, scale);
  const [averageText, setAverageText] = useState(formatNumber(suggestedTarget.average));
  const [weightText, setWeightText] = useState(formatNumber(suggestedTarget.weight));
  const average = parseGradeValue(averageText, scale);
  const weight = parseWeight(weightText);

  function describeAnswer(): { headline: string; detail: string } {
    if (average === undefined || weight === undefined) {
      return { headline: '?', detail: t('grades.target.incomplete') };
    }
    const { status, value, resultingAverage } = calculateRequiredGrade(result.grades, { average, weight }, scale);
    const grade = formatResult({ value, scale });
    return {
      headline: status === 'reachable' ? grade : t(`grades.target.headlines.${status}`),
      detail: t(`grades.target.details.${status}`, { average: formatAverage(resultingAverage) }),
    };
  }

  const { headline, detail } = describeAnswer();
  useAnnouncement(`${headline}. ${detail}`);
  return (
    <>
      <Card role="status" style={{ borderColor: color, backgroundColor: fillColor }}>
        <Text variant="secondary">
          {t('grades.target.current', { subject: result.name, average: formatAverage(result.average) })}
        </Text>
        <Text variant={isSmallPhone ? 'display' : 'hero'} color={color}>
          {headline}
        </Text>
        <Text>{detail}</Text>
      </Card>
      <Section title={t('grades.target.goal')}>
        <NumberField
          label={t('grades.target.average')}
          value={averageText}
          onChange={setAverageText}
          presets={AVERAGE_PRESETS[scale]}
          presetPrefix="Ø "
          errorMessage={average === undefined ? t(`grades.invalidValue.${scale}`) : undefined}
        />
      </Section>
      <Section title={t('grades.target.nextTest')}>
        <NumberField
          label={t('grades.weight')}
          value={weightText}
          onChange={setWeightText}
          presets={WEIGHT_PRESETS}
          presetPrefix="× "
          errorMessage={weight === undefined ? t('grades.invalidWeight') : undefined}
        />
      </Section>
    </>
  );
}
