import type { Feature } from '../feature.ts';

export const lettersFeature: Feature = {};
