import { and, eq, inArray, isNull } from 'drizzle-orm';
import { ApiError } from '../http/errors.ts';
import type { Write } from '../sync/write.ts';
import { attachmentSummarySchema, type AttachmentSummary } from './schemas.ts';
import { attachments, type TargetType } from './tables.ts';

interface AttachmentLink {
  attachmentId: string;
  userId: string;
  classId: string;
  targetType: TargetType;
  targetId: string;
  /** The target's scope. Defaults to `classId`. */
  scopeId?: string;
}

/** Attaches an unattached upload of `userId` to an item. From then on, access to the file follows that item. */
export async function linkAttachment(
  write: Write,
  { attachmentId, userId, classId, targetType, targetId, scopeId = classId }: AttachmentLink,
): Promise<AttachmentSummary> {
  const isOwnUpload = and(eq(attachments.ownerId, userId), eq(attachments.classId, classId));
  const [row] = await write.tx
    .update(attachments)
    .set({ targetType, targetId, scopeId })
    .where(and(eq(attachments.id, attachmentId), isOwnUpload, isNull(attachments.targetId)))
    .returning();
  if (!row) {
    const message = `attachmentId ${attachmentId} is not an unattached upload of the caller in class ${classId}`;
    throw new ApiError(404, 'attachment_not_found', message);
  }
  return attachmentSummarySchema.parse(row);
}

/** Ends access to the attachments of deleted items at once. The cleanup job removes their bytes. */
export async function deleteAttachmentsOf(write: Write, targetType: TargetType, targetIds: string[]): Promise<void> {
  // Clients choose item ids, so items of different types can share one.
  await write.tx
    .delete(attachments)
    .where(and(eq(attachments.targetType, targetType), inArray(attachments.targetId, targetIds)));
}
