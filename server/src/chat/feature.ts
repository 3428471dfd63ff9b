import type { Feature } from '../feature.ts';
import {
  chatHiddenUserCollection,
  chatMessageCollection,
  chatMuteCollection,
  chatReadStateCollection,
} from './collections.ts';

export const chatFeature: Feature = {
  collections: [chatMessageCollection, chatReadStateCollection, chatHiddenUserCollection, chatMuteCollection],
};
