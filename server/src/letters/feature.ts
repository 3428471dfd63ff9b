import type { Feature } from '../feature.ts';
import { defineAttributedData } from '../userData/attributedData.ts';
import { letterCollection, letterReceiptCollection, parentProfileCollection } from './collections.ts';
import { ERASED_PROFILE_FIELDS, eraseFormerParentProfileTrigger } from './parentProfiles.ts';
import { letterRoutes } from './routes.ts';
import { letterReceipts, letters, parentProfiles } from './tables.ts';

export const lettersFeature: Feature = {
  routes: letterRoutes,
  collections: [letterCollection, letterReceiptCollection, parentProfileCollection],
  triggers: [eraseFormerParentProfileTrigger],
  userData: [
    defineAttributedData(letterCollection, letters.authorId, { authorId: null, attachment: null }),
    defineAttributedData(letterReceiptCollection, letterReceipts.parentUserId, {
      deleted: true,
      parentUserId: null,
      readAt: null,
      confirmedAt: null,
    }),
    defineAttributedData(parentProfileCollection, parentProfiles.id, ERASED_PROFILE_FIELDS),
  ],
};
