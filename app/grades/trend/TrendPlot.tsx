import { memo, useId, type ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import type { GradeTrend } from '@/domain/grades/trend';
import { createThemedStyles, useTheme } from '@/stores/theme';
import { useGradeFormat } from '../useGradeFormat';
import { LineChart } from './LineChart';

export const AXIS_WIDTH = 32;
const POINT_SIZE = 7;

interface TrendPlotProps {
  trend: GradeTrend;
  /** Includes the vertical axis. */
  width: number;
  height: number;
  color: string;
}

export const TrendPlot = memo(function TrendPlot({ trend, width, height, color }: TrendPlotProps): ReactElement {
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
      height={height}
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
});

const useStyles = createThemedStyles((theme) => ({
  axisText: { ...TEXT_VARIANTS.caption, color: theme.textMuted },
}));
