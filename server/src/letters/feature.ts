import type { Feature } from '../feature.ts';
import { letterCollection, letterReceiptCollection, parentProfileCollection } from './collections.ts';

export const lettersFeature: Feature = {
  collections: [letterCollection, letterReceiptCollection, parentProfileCollection],
};
