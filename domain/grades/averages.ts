import type { Schemas } from '@/services/api/types';
import { groupItems } from '../grouping';

export type WeightedValue = Pick<Schemas['Grade'], 'value' | 'weight'>;
type SubjectValue = WeightedValue & { subject: string };

// Sums are integers, because binary floating point would round 2.675 down.
const THOUSANDTHS = 1000;
const HUNDREDTHS = 100;

function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

/** Rounds to 2 decimals. `grades` must share one scale and must not be empty. */
export function calculateWeightedAverage(grades: readonly WeightedValue[]): number {
  let weightedSum = 0;
  let weightSum = 0;
  for (const grade of grades) {
    const weight = Math.round(grade.weight * THOUSANDTHS);
    weightedSum += Math.round(grade.value * THOUSANDTHS) * weight;
    weightSum += weight;
  }
  return divideRoundingHalfUp(weightedSum * HUNDREDTHS, weightSum * THOUSANDTHS) / HUNDREDTHS;
}

/** Subject names match ignoring case. */
export function getSubjectKey(name: string): string {
  return name.toLowerCase();
}

/** The mean of the subject averages, rounded to 2 decimals. `grades` must share one scale and must not be empty. */
export function calculateOverallAverage(grades: readonly SubjectValue[]): number {
  const gradesBySubject = groupItems(grades, ({ subject }) => getSubjectKey(subject));
  const subjectAverages = [...gradesBySubject.values()].map(calculateWeightedAverage);
  return calculateWeightedAverage(subjectAverages.map((value) => ({ value, weight: 1 })));
}
