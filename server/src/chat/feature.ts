import type { Feature } from '../feature.ts';

export const chatFeature: Feature = {};
