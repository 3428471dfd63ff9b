import type { Feature } from '../feature.ts';
import { substitutionCollection } from './collections.ts';

export const substitutionsFeature: Feature = {
  collections: [substitutionCollection],
};
