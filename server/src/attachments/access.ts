import { eq } from 'drizzle-orm';
import { ROLES, STUDENT_ROLES, type Role } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { NotFoundError } from '../http/errors.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { attachments, type AttachmentRow, type TargetType } from './tables.ts';

const READER_ROLES: Record<TargetType, readonly Role[]> = {
  task: ROLES,
  chatMessage: STUDENT_ROLES,
  letter: ['admin', 'parent'],
};

/** Returns the attachment if the caller may see the item that it is attached to. */
export async function getReadableAttachment({ db, userId }: UserContext, id: string): Promise<AttachmentRow> {
  const [attachment] = await db.select().from(attachments).where(eq(attachments.id, id));
  if (attachment?.targetType && attachment.scopeId === attachment.classId) {
    requireRole(await loadAccess(db, userId), attachment.classId, READER_ROLES[attachment.targetType]);
    return attachment;
  }
  // Unattached uploads and the files of private tasks remain.
  if (attachment?.ownerId !== userId) {
    throw new NotFoundError('Attachment');
  }
  return attachment;
}
