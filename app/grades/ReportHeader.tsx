import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { OptionSheet } from '@/components/ui/OptionList';
import { getSchoolYearPeriod } from '@/domain/grades/periods';
import type { GradeFilter, GradeReport } from '@/domain/grades/report';
import { useToday } from '@/stores/time';
import { ScaleControl } from './ScaleControl';
import { useGradeFormat } from './useGradeFormat';

interface ReportHeaderProps {
  report: GradeReport;
  average: number | undefined;
  caption: string;
  color?: string;
}

/** The large average and the filters, which are stored in the screen's route parameters. */
export function ReportHeader({ report, average, caption, color }: ReportHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAverage, formatPeriod } = useGradeFormat();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const { period, availablePeriods, scale, usedScales } = report;
  const isCurrentYear = period.schoolYear === getSchoolYearPeriod(useToday()).schoolYear;
  const setFilter = (filter: GradeFilter): void => navigation.dispatch(CommonActions.setParams(filter));
  return (
    <>
      <HStack wraps style={styles.header}>
        <HStack accessible style={styles.figure}>
          <Text variant="hero" color={color}>
            {formatAverage(average)}
          </Text>
          <Text variant="secondary" tone="textMuted">
            {caption}
          </Text>
        </HStack>
        <Chip
          label={isCurrentYear ? t(`grades.periodParts.${period.part}`) : formatPeriod(period)}
          opensMenu
          onPress={() => setIsChoosingPeriod(true)}
        />
      </HStack>
      {usedScales.length > 1 && <ScaleControl value={scale} onChange={(value) => setFilter({ scale: value })} />}
      {isChoosingPeriod && (
        <OptionSheet
          label={t('grades.period')}
          options={availablePeriods.map((option) => ({ value: option.key, label: formatPeriod(option) }))}
          value={period.key}
          onChange={(key) => setFilter({ period: key })}
          onClose={() => setIsChoosingPeriod(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  figure: { alignItems: 'baseline' },
});
