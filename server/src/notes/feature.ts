import type { Feature } from '../feature.ts';

export const notesFeature: Feature = {};
