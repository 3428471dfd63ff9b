import { classes } from '@/locales/de/classes';
import type { Schemas } from '@/services/api/types';

// The locale's keys are type-checked against the API's list of states.
const FEDERAL_STATE_KEYS = Object.keys(classes.federalStates);

export function isFederalState(value: unknown): value is Schemas['FederalState'] {
  return typeof value === 'string' && FEDERAL_STATE_KEYS.includes(value);
}

export const FEDERAL_STATES = FEDERAL_STATE_KEYS.filter(isFederalState);
