import type { Feature } from '../feature.ts';

export const weatherFeature: Feature = {};
