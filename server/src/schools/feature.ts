import type { Feature } from '../feature.ts';
import { schoolCollection } from './collections.ts';

export const schoolsFeature: Feature = { collections: [schoolCollection] };
