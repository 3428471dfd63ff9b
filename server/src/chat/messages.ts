import { eq, max } from 'drizzle-orm';
import { deleteAttachmentsOf, linkAttachment } from '../attachments/linking.ts';
import { STUDENT_ROLES } from '../classes/roles.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { requireRole } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { chatMessageCollection } from './collections.ts';
import { requireNotMuted } from './mutes.ts';
import type { ChatMessage, NewChatMessage } from './schemas.ts';
import { chatMessages, type ChatMessageRow } from './tables.ts';

const MAX_MESSAGES_PER_WINDOW = 300;

/** Returns 0 for a class without messages. */
export async function selectLastSequence(db: Queryable, classId: string): Promise<number> {
  const [row] = await db
    .select({ sequence: max(chatMessages.sequence) })
    .from(chatMessages)
    .where(eq(chatMessages.scopeId, classId));
  return row?.sequence ?? 0;
}

export async function sendChatMessage(context: UserContext, input: NewChatMessage): Promise<ChatMessage> {
  const { id, classId, text, attachmentId } = input;
  const { db, userId } = context;
  await consumeAttempt(db, { key: `chat-message:${userId}`, maxAttempts: MAX_MESSAGES_PER_WINDOW });
  return writeRecord(context, chatMessageCollection, [classId], async (write, access) => {
    await requireNotMuted(write.tx, requireRole(access, classId, STUDENT_ROLES));
    const attachment = attachmentId
      ? await linkAttachment(write, { attachmentId, userId, classId, targetType: 'chatMessage', targetId: id })
      : null;
    return write.insert(chatMessageCollection, {
      id,
      scopeId: classId,
      sequence: (await selectLastSequence(write.tx, classId)) + 1,
      authorId: userId,
      text,
      attachment,
      sentAt: write.now,
    });
  });
}

export async function eraseChatMessage(write: Write, message: ChatMessageRow): Promise<ChatMessageRow> {
  await deleteAttachmentsOf(write, 'chatMessage', [message.id]);
  return write.update(chatMessageCollection, message, { deleted: true, authorId: null, text: '', attachment: null });
}

/** Erases the message at once. Its author and admins may do so; repeating a deletion changes nothing. */
export async function deleteChatMessage(context: UserContext, messageId: string): Promise<ChatMessage> {
  const { scopeId: classId } = await getRow(context.db, chatMessageCollection, messageId);
  return writeRecord(context, chatMessageCollection, [classId], async (write, access) => {
    requireRole(access, classId, STUDENT_ROLES);
    const message = await getRow(write.tx, chatMessageCollection, messageId);
    if (message.deleted) {
      return message;
    }
    if (message.authorId !== context.userId) {
      requireRole(access, classId, ['admin']);
    }
    return eraseChatMessage(write, message);
  });
}
