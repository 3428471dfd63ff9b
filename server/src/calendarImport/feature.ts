import type { Feature } from '../feature.ts';

export const calendarImportFeature: Feature = {};
