import type { Schemas } from '@/services/api/types';
import { addPlainDays, countDaysBetween } from '../plainDate';
import { calculateOverallAverage } from './averages';
import { SCALE_DEFINITIONS, type GradeScale } from './scales';

const MAX_POINT_COUNT = 10;
const MAX_DATE_LABEL_COUNT = 4;
// Keeps the worst average off the bottom edge of the chart, which would cut its marker.
const AXIS_MARGIN = 0.1;

export interface GradeTrend {
  /** The running overall average at equal intervals from the first grade to the last. */
  averages: number[];
  /** The horizontal axis: dates at equal intervals over the same range. */
  labelDates: string[];
  /** The vertical axis, from the worst value to the best. */
  axisValues: number[];
}

function listEvenlySpacedDates(startDate: string, endDate: string, dateCount: number): string[] {
  const intervalDays = countDaysBetween(startDate, endDate) / (dateCount - 1);
  return Array.from({ length: dateCount }, (_, index) => addPlainDays(startDate, Math.round(index * intervalDays)));
}

/** Each step divides both 6 and 15, so the axis never passes the end of a scale. */
function getAxisStep(valueRange: number): number {
  if (valueRange <= 1) {
    return 0.5;
  }
  return valueRange <= 5.25 ? 1 : 3;
}

function listAxisValues(averages: number[], scale: GradeScale): number[] {
  const { minValue, maxValue, isLowerBetter } = SCALE_DEFINITIONS[scale];
  const lowestAverage = Math.max(minValue, Math.min(...averages) - (isLowerBetter ? 0 : AXIS_MARGIN));
  const highestAverage = Math.min(maxValue, Math.max(...averages) + (isLowerBetter ? AXIS_MARGIN : 0));
  const step = getAxisStep(highestAverage - lowestAverage);
  const lowestValue = Math.min(Math.floor(lowestAverage / step) * step, maxValue - step);
  const stepCount = Math.max(1, Math.ceil((highestAverage - lowestValue) / step));
  const values = Array.from({ length: stepCount + 1 }, (_, index) => lowestValue + index * step);
  return isLowerBetter ? values.reverse() : values;
}

/** Returns undefined unless `grades` fall on at least two dates. */
export function calculateTrend(grades: readonly Schemas['Grade'][], scale: GradeScale): GradeTrend | undefined {
  const dates = [...new Set(grades.map(({ date }) => date))].sort();
  const [startDate, endDate] = [dates[0], dates.at(-1)];
  if (!startDate || !endDate || startDate === endDate) {
    return undefined;
  }
  const averages = listEvenlySpacedDates(startDate, endDate, Math.min(dates.length, MAX_POINT_COUNT)).map((date) =>
    calculateOverallAverage(grades.filter((grade) => grade.date <= date)),
  );
  return {
    averages,
    labelDates: listEvenlySpacedDates(startDate, endDate, Math.min(dates.length, MAX_DATE_LABEL_COUNT)),
    axisValues: listAxisValues(averages, scale),
  };
}
