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

/** The next better half grade or whole point, through a test that counts like the subject's heaviest. */
export function suggestTarget(grades: readonly WeightedValue[], scale: GradeScale): GradeTarget {
  const currentAverage = calculateWeightedAverage(grades);
  const nextHalfGrade = Math.max(1, Math.ceil(currentAverage * 2) / 2 - 0.5);
  const nextPoint = Math.min(15, Math.floor(currentAverage) + 1);
  return {
    average: scale === '1-6' ? nextHalfGrade : nextPoint,
    weight: Math.max(...grades.map(({ weight }) => weight)),
  };
}

export function findWeakestSubject(subjects: readonly SubjectResult[], scale: GradeScale): SubjectResult | undefined {
  const averages = subjects.flatMap(({ average }) => average ?? []);
  const worstAverage = SCALE_DEFINITIONS[scale].isLowerBetter ? Math.max(...averages) : Math.min(...averages);
  return subjects.find(({ average }) => average === worstAverage);
}
