import { Suspense, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsWideLayout } from '@/components/common/useLayout';
import { LoadingState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { SPACING } from '@/constants/layout';
import type { GradeScale } from '@/domain/grades/scales';
import { calculateTrend } from '@/domain/grades/trend';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useTheme } from '@/stores/theme';
import { useGradeFormat } from '../useGradeFormat';
import { AXIS_WIDTH, TrendPlot } from './TrendPlot';

const PLOT_HEIGHT = 96;
const WIDE_PLOT_HEIGHT = 240;
// Four dates share one line.
const MAX_LABEL_FONT_SCALE = 1.2;

interface TrendChartProps {
  grades: Schemas['Grade'][];
  scale: GradeScale;
  color?: string;
}

/** The running average over time. Better is always higher. */
export function TrendChart({ grades, scale, color }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const height = useIsWideLayout() ? WIDE_PLOT_HEIGHT : PLOT_HEIGHT;
  const formatDate = useDateFormat();
  const { formatAverage } = useGradeFormat();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // The plot is the most expensive part of the screen, so it renders after the first frame.
  const width = useDeferredValue(measuredWidth);
  const trend = useMemo(() => calculateTrend(grades, scale), [grades, scale]);
  if (!trend) {
    return <Hint text={t('grades.trendHint')} />;
  }
  const { averages, labelDates } = trend;
  const summary = t('grades.trendLabel', { first: formatAverage(averages[0]), last: formatAverage(averages.at(-1)) });
  return (
    // A browser loads the chart library on first use, which can fail.
    <ErrorBoundary fallback={<Hint text={summary} />}>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        <View style={{ height: height + SPACING.lg }}>
          <Suspense fallback={<LoadingState />}>
            {width > 0 && <TrendPlot trend={trend} width={width} height={height} color={color ?? theme.primary} />}
          </Suspense>
        </View>
        <HStack style={styles.dates}>
          {labelDates.map((date) => (
            <Text key={date} variant="caption" tone="textMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
              {formatDate(date, 'dayAndMonth')}
            </Text>
          ))}
        </HStack>
      </View>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  chart: { overflow: 'hidden', paddingTop: SPACING.xs },
  dates: { justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
});
