import type { Feature } from '../feature.ts';

export const timetableFeature: Feature = {};
