import { eq } from 'drizzle-orm';
import type { Queryable } from '../database/database.ts';
import { selectScopeIds } from '../sync/collection.ts';
import type { UserDataHandler } from '../userData/handlers.ts';
import { purgeAttachmentsJob } from './cleanup.ts';
import { taskAttachmentCollection } from './collections.ts';
import { attachments, taskAttachments } from './tables.ts';
import { TASK_ATTACHMENT_TOMBSTONE } from './taskAttachments.ts';

function selectSharedScopeIds(db: Queryable, userId: string): Promise<string[]> {
  return selectScopeIds(db, taskAttachments, eq(taskAttachments.ownerId, userId));
}

export const attachmentUserData: UserDataHandler[] = [
  {
    table: attachments,
    exportRecords: async (db, userId) => ({
      attachments: await db.select().from(attachments).where(eq(attachments.ownerId, userId)),
    }),
    // The rows are deleted by cascade, which leaves their bytes to the job.
    erase: (write) => write.enqueueJob(purgeAttachmentsJob, {}),
  },
  {
    table: taskAttachments,
    selectSharedScopeIds,
    async erase(write, userId) {
      const isOwn = eq(taskAttachments.ownerId, userId);
      for (const scopeId of await selectSharedScopeIds(write.tx, userId)) {
        await write.updateWhere(taskAttachmentCollection, scopeId, isOwn, TASK_ATTACHMENT_TOMBSTONE);
      }
    },
  },
];
