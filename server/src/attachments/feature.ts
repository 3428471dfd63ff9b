import type { Feature } from '../feature.ts';

export const attachmentsFeature: Feature = {};
