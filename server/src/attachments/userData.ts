import { eq } from 'drizzle-orm';
import { defineAttributedData } from '../userData/attributedData.ts';
import type { UserDataHandler } from '../userData/handlers.ts';
import { purgeAttachmentsJob } from './cleanup.ts';
import { taskAttachmentCollection } from './collections.ts';
import { attachments, taskAttachments } from './tables.ts';
import { TASK_ATTACHMENT_TOMBSTONE } from './taskAttachments.ts';

export const attachmentUserData: UserDataHandler[] = [
  {
    table: attachments,
    exportRecords: async (db, userId) => ({
      attachments: await db.select().from(attachments).where(eq(attachments.ownerId, userId)),
    }),
    // The rows are deleted by cascade, which leaves their bytes to the job.
    erase: (write) => write.enqueueJob(purgeAttachmentsJob, {}),
  },
  defineAttributedData(taskAttachmentCollection, taskAttachments.ownerId, TASK_ATTACHMENT_TOMBSTONE),
];
