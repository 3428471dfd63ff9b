import { classCollection } from '../classes/collections.ts';
import type { Feature } from '../feature.ts';
import { defineTrigger } from '../sync/trigger.ts';
import { purgeAttachmentsJob } from './cleanup.ts';
import { taskAttachmentCollection } from './collections.ts';
import { attachmentRoutes } from './routes.ts';
import { taskPurgeTrigger } from './taskAttachments.ts';
import { attachmentUserData } from './userData.ts';

const classDeletionTrigger = defineTrigger(classCollection, async (write, changes) => {
  if (changes.some(({ row }) => row.deleted)) {
    await write.enqueueJob(purgeAttachmentsJob, {});
  }
});

export const attachmentsFeature: Feature = {
  routes: attachmentRoutes,
  collections: [taskAttachmentCollection],
  triggers: [taskPurgeTrigger, classDeletionTrigger],
  jobs: [purgeAttachmentsJob],
  userData: attachmentUserData,
};
