import type { Feature } from '../feature.ts';

export const substitutionsFeature: Feature = {};
