import type { Feature } from '../feature.ts';

export const calendarExportFeature: Feature = {};
