import { and, eq, inArray } from 'drizzle-orm';
import { STUDENT_ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { requireRole, requireVisibleRecord } from '../sync/access.ts';
import { getRow, selectRows } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { defineTrigger } from '../sync/trigger.ts';
import { taskCollection } from '../tasks/collections.ts';
import { taskAttachmentCollection } from './collections.ts';
import { MAX_ATTACHMENTS_PER_TASK } from './limits.ts';
import { deleteAttachmentsOf, linkAttachment } from './linking.ts';
import type { TaskAttachment } from './schemas.ts';
import { attachments, taskAttachments } from './tables.ts';

export const TASK_ATTACHMENT_TOMBSTONE = { deleted: true, ownerId: null, attachment: null };

export async function attachToTask(
  context: UserContext,
  taskId: string,
  attachmentId: string,
): Promise<TaskAttachment> {
  const { userId } = context;
  const { classId, scopeId } = await getRow(context.db, taskCollection, taskId);
  return writeRecord(context, taskAttachmentCollection, [classId, scopeId], async (write, access) => {
    const task = requireVisibleRecord(access, taskCollection, await getRow(write.tx, taskCollection, taskId));
    requireRole(access, classId, STUDENT_ROLES);
    // A task that is only deleted accepts the file, so that it is there after a restore.
    if (task.purged) {
      throw new ApiError(410, 'purged', `Task ${taskId} was purged`);
    }

    const isOfTask = and(eq(taskAttachments.taskId, taskId), eq(taskAttachments.deleted, false));
    const existingRows = await selectRows(write.tx, taskAttachmentCollection, isOfTask);
    const repeatedRow = existingRows.find(({ id }) => id === attachmentId);
    if (repeatedRow) {
      return repeatedRow;
    }
    if (existingRows.length >= MAX_ATTACHMENTS_PER_TASK) {
      throw new ApiError(400, 'too_many_attachments', `A task has at most ${MAX_ATTACHMENTS_PER_TASK} attachments`);
    }
    const link = { attachmentId, userId, classId, scopeId, targetId: taskId };
    const attachment = await linkAttachment(write, { ...link, targetType: 'task' });
    return write.insert(taskAttachmentCollection, { id: attachmentId, scopeId, taskId, ownerId: userId, attachment });
  });
}

/** Unlike deleting a task this cannot be undone, so it is reserved for the file's owner and for admins. */
export async function deleteTaskAttachment(context: UserContext, id: string): Promise<TaskAttachment> {
  const { taskId } = await getRow(context.db, taskAttachmentCollection, id);
  const { classId, scopeId } = await getRow(context.db, taskCollection, taskId);
  return writeRecord(context, taskAttachmentCollection, [classId, scopeId], async (write, access) => {
    const row = await getRow(write.tx, taskAttachmentCollection, id);
    requireVisibleRecord(access, taskAttachmentCollection, row);
    requireRole(access, classId, row.deleted || row.ownerId === context.userId ? STUDENT_ROLES : ['admin']);
    await write.tx.delete(attachments).where(eq(attachments.id, id));
    return write.update(taskAttachmentCollection, row, TASK_ATTACHMENT_TOMBSTONE);
  });
}

export const taskPurgeTrigger = defineTrigger(taskCollection, async (write, changes) => {
  const purgedTasks = changes.map(({ row }) => row).filter(({ purged }) => purged);
  for (const scopeId of new Set(purgedTasks.map((task) => task.scopeId))) {
    const taskIds = purgedTasks.filter((task) => task.scopeId === scopeId).map(({ id }) => id);
    const isOfPurgedTask = inArray(taskAttachments.taskId, taskIds);
    await write.updateWhere(taskAttachmentCollection, scopeId, isOfPurgedTask, TASK_ATTACHMENT_TOMBSTONE);
    await deleteAttachmentsOf(write, 'task', taskIds);
  }
});
