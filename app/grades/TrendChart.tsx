import { useId, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useIsWideLayout } from '@/components/common/useLayout';
import { Hint } from '@/components/ui/Hint';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import type { GradeScale } from '@/domain/grades/scales';
import { calculateTrend, type GradeTrend } from '@/domain/grades/trend';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { createThemedStyles, useTheme } from '@/stores/theme';
import { useGradeFormat } from './useGradeFormat';

const PLOT_HEIGHT = 96;
const WIDE_PLOT_HEIGHT = 240;
const AXIS_WIDTH = 32;
const POINT_SIZE = 7;

function Plot({ trend, width, color }: { trend: GradeTrend; width: number; color: string }): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { formatNumber } = useGradeFormat();
  // The default id is the same for every chart, and a browser would take the gradient of a hidden screen.
  const gradientId = useId();
  const { averages, axisValues } = trend;
  const plotWidth = Math.max(width - AXIS_WIDTH, 2 * SPACING.lg);
  // The chart's axis can only rise, so it gets each value's distance from the worst one.
  const convertToHeight = (value = 0): number => Math.abs(value - (axisValues[0] ?? 0));
  return (
    <LineChart
      data={averages.map((average) => ({ value: convertToHeight(average) }))}
      maxValue={convertToHeight(axisValues.at(-1))}
      noOfSections={axisValues.length - 1}
      yAxisLabelTexts={axisValues.map(formatNumber)}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisTextStyle={styles.axisText}
      yAxisThickness={0}
      height={useIsWideLayout() ? WIDE_PLOT_HEIGHT : PLOT_HEIGHT}
      width={plotWidth}
      initialSpacing={SPACING.lg}
      endSpacing={0}
      spacing={(plotWidth - 2 * SPACING.lg) / (averages.length - 1)}
      disableScroll
      areaChart
      color={color}
      areaGradientId={gradientId}
      areaGradientComponent={() => (
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.3} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      )}
      dataPointsShape="rectangular"
      dataPointsWidth={POINT_SIZE}
      dataPointsHeight={POINT_SIZE}
      dataPointsColor={color}
      rulesColor={theme.divider}
      xAxisColor={theme.divider}
      dashWidth={2}
      dashGap={4}
    />
  );
}

interface TrendChartProps {
  grades: Schemas['Grade'][];
  scale: GradeScale;
  color?: string;
}

/** The running average over time. Better is always higher. */
export function TrendChart({ grades, scale, color }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const formatDate = useDateFormat();
  const { formatAverage } = useGradeFormat();
  const [width, setWidth] = useState(0);
  const trend = useMemo(() => calculateTrend(grades, scale), [grades, scale]);
  if (!trend) {
    return <Hint text={t('grades.trendHint')} />;
  }
  const { averages, labelDates } = trend;
  return (
    <View
      accessible
      role="img"
      aria-label={t('grades.trendLabel', { first: formatAverage(averages[0]), last: formatAverage(averages.at(-1)) })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Plot trend={trend} width={width} color={color ?? theme.primary} />
      <HStack style={styles.dates}>
        {labelDates.map((date) => (
          <Text key={date} variant="caption" tone="textMuted">
            {formatDate(date, 'dayAndMonth')}
          </Text>
        ))}
      </HStack>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  chart: { overflow: 'hidden', paddingTop: SPACING.xs },
  axisText: { ...TEXT_VARIANTS.caption, color: theme.textMuted },
  dates: { justifyContent: 'space-between', marginLeft: AXIS_WIDTH, marginTop: -SPACING.lg },
}));
