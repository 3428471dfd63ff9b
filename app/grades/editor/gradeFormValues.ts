import { parseGradeValue, parseWeight } from '@/domain/grades/input';
import type { Schemas } from '@/services/api/types';

export type GradeContent = Pick<Schemas['Grade'], 'subject' | 'scale' | 'value' | 'weight' | 'date' | 'label'>;

/** `value` and `weight` hold the text as typed. */
export type GradeFormValues = Omit<GradeContent, 'value' | 'weight'> & { value: string; weight: string };

export function parseValidatedValues(values: GradeFormValues): GradeContent {
  const value = parseGradeValue(values.value, values.scale);
  const weight = parseWeight(values.weight);
  if (value === undefined || weight === undefined) {
    throw new Error(`value ${values.value} or weight ${values.weight} passed validation but cannot be parsed`);
  }
  return { ...values, value, weight, label: values.label.trim() };
}
