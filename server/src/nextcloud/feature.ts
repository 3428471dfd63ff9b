import type { Feature } from '../feature.ts';

export const nextcloudFeature: Feature = {};
