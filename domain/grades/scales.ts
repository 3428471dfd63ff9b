import type { Schemas } from '@/services/api/types';

export type GradeScale = Schemas['GradeScale'];

interface ScaleDefinition {
  minValue: number;
  maxValue: number;
  isLowerBetter: boolean;
  /** The results that a test can have, from worst to best. */
  awardableValues: number[];
}

export const GRADE_SCALES: GradeScale[] = ['1-6', '0-15'];

export const SCALE_DEFINITIONS: Record<GradeScale, ScaleDefinition> = {
  '1-6': {
    minValue: 0.75,
    maxValue: 6,
    isLowerBetter: true,
    awardableValues: [6, 5.25, 5, 4.75, 4.25, 4, 3.75, 3.25, 3, 2.75, 2.25, 2, 1.75, 1.25, 1, 0.75],
  },
  '0-15': {
    minValue: 0,
    maxValue: 15,
    isLowerBetter: false,
    awardableValues: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15],
  },
};

export function isAtLeastAsGood(value: number, otherValue: number, scale: GradeScale): boolean {
  return SCALE_DEFINITIONS[scale].isLowerBetter ? value <= otherValue : value >= otherValue;
}

/** The 1–6 value of whole `points`: 15 points are a 1+, and 0 points a 6. */
export function findEquivalentGrade(points: number): number | undefined {
  return SCALE_DEFINITIONS['1-6'].awardableValues[points];
}
