import type { Feature } from '../feature.ts';

export const gradesFeature: Feature = {};
