import { calculateWeightedAverage, type WeightedValue } from './averages';
import type { SubjectResult } from './report';
import { isAtLeastAsGood, SCALE_DEFINITIONS, type GradeScale } from './scales';

export interface GradeTarget {
  average: number;
  /** The weight of the next test. */
  weight: number;
}

export interface RequiredGrade {
  /** `guaranteed` means that even the worst result reaches the target. */
  status: 'reachable' | 'guaranteed' | 'unreachable';
  /** The worst result that reaches the target or, if none does, the best result of the scale. */
  value: number;
  resultingAverage: number;
}

export function calculateRequiredGrade(
  grades: readonly WeightedValue[],
  target: GradeTarget,
  scale: GradeScale,
): RequiredGrade {
  const { awardableValues, isLowerBetter, minValue, maxValue } = SCALE_DEFINITIONS[scale];
  const calculateAverageWith = (value: number): number =>
    calculateWeightedAverage([...grades, { value, weight: target.weight }]);

  const value = awardableValues.find((candidate) =>
    isAtLeastAsGood(calculateAverageWith(candidate), target.average, scale),
  );
  if (value === undefined) {
    const bestValue = isLowerBetter ? minValue : maxValue;
    return { status: 'unreachable', value: bestValue, resultingAverage: calculateAverageWith(bestValue) };
  }
  const status = value === awardableValues[0] ? 'guaranteed' : 'reachable';
  return { status, value, resultingAverage: calculateAverageWith(value) };
}

function getNextBetterAverage(average: number, scale: GradeScale): number {
  if (scale === '0-15') {
    return Math.floor(average) + 1;
  }
  const nextHalfGrade = Math.ceil(average * 2) / 2 - 0.5;
  return average <= 1 ? average : nextHalfGrade;
}

/** The next better half grade or whole point, or as near as one test of the subject's highest weight can get. */
export function suggestTarget(grades: readonly WeightedValue[], scale: GradeScale): GradeTarget {
  const target = {
    average: getNextBetterAverage(calculateWeightedAverage(grades), scale),
    weight: Math.max(...grades.map(({ weight }) => weight)),
  };
  const { status, resultingAverage } = calculateRequiredGrade(grades, target, scale);
  return status === 'unreachable' ? { ...target, average: resultingAverage } : target;
}

export function findWeakestSubject(subjects: readonly SubjectResult[], scale: GradeScale): SubjectResult | undefined {
  const averages = subjects.flatMap(({ average }) => average ?? []);
  const worstAverage = SCALE_DEFINITIONS[scale].isLowerBetter ? Math.max(...averages) : Math.min(...averages);
  return subjects.find(({ average }) => average === worstAverage);
}
