import type { Feature } from '../feature.ts';

export const timetableImportFeature: Feature = {};
