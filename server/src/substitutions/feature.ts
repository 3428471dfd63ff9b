import type { Feature } from '../feature.ts';
import { defineAuthoredData } from '../userData/handlers.ts';
import { substitutionCollection } from './collections.ts';

export const substitutionsFeature: Feature = {
  collections: [substitutionCollection],
  userData: [defineAuthoredData(substitutionCollection)],
};
