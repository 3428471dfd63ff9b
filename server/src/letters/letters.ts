import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { deleteAttachmentsOf, linkAttachment } from '../attachments/linking.ts';
import type { Role } from '../classes/roles.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { requireRole, type Access } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { letterCollection, letterReceiptCollection } from './collections.ts';
import { selectWaitingParentIds } from './recipients.ts';
import type { Letter, NewLetter } from './schemas.ts';
import { letterReceipts, type LetterRow } from './tables.ts';

const MIN_REMINDER_INTERVAL_HOURS = 12;

/** Loads a letter for a user with one of `allowedRoles` in its class, and throws 410 if it was withdrawn. */
export async function requireSentLetter(
  db: Queryable,
  access: Access,
  letterId: string,
  allowedRoles: Role[],
): Promise<LetterRow> {
  const letter = await getRow(db, letterCollection, letterId);
  requireRole(access, letter.scopeId, allowedRoles);
  if (letter.deleted) {
    throw new ApiError(410, 'letter_withdrawn', `letterId ${letterId} was withdrawn`);
  }
  return letter;
}

export function sendLetter(context: UserContext, { classId, attachmentId, ...content }: NewLetter): Promise<Letter> {
  const { userId } = context;
  return writeRecord(context, letterCollection, [classId], async (write, access) => {
    requireRole(access, classId, ['admin']);
    const attachment = attachmentId
      ? await linkAttachment(write, { attachmentId, userId, classId, targetType: 'letter', targetId: content.id })
      : null;
    return write.insert(letterCollection, {
      ...content,
      scopeId: classId,
      authorId: userId,
      attachment,
      sentAt: write.now,
    });
  });
}

/** Erases the letter, its attachment and its receipts at once. Repeating a withdrawal changes nothing. */
export async function withdrawLetter(context: UserContext, letterId: string): Promise<Letter> {
  const { scopeId: classId } = await getRow(context.db, letterCollection, letterId);
  return writeRecord(context, letterCollection, [classId], async (write, access) => {
    requireRole(access, classId, ['admin']);
    const letter = await getRow(write.tx, letterCollection, letterId);
    if (letter.deleted) {
      return letter;
    }
    await deleteAttachmentsOf(write, 'letter', [letterId]);
    await write.updateWhere(letterReceiptCollection, classId, eq(letterReceipts.letterId, letterId), {
      deleted: true,
      readAt: null,
      confirmedAt: null,
    });
    return write.update(letterCollection, letter, { deleted: true, title: '', body: '', attachment: null });
  });
}

export async function remindWaitingParents(context: UserContext, letterId: string): Promise<Letter> {
  const { scopeId: classId } = await getRow(context.db, letterCollection, letterId);
  return writeRecord(context, letterCollection, [classId], async (write, access) => {
    const letter = await requireSentLetter(write.tx, access, letterId, ['admin']);
    if (letter.remindedAt && write.now < addHours(letter.remindedAt, MIN_REMINDER_INTERVAL_HOURS)) {
      throw new ApiError(
        409,
        'letter_recently_reminded',
        `remindedAt ${letter.remindedAt.toISOString()} is less than ${MIN_REMINDER_INTERVAL_HOURS} hours ago`,
      );
    }
    if ((await selectWaitingParentIds(write.tx, letter)).length === 0) {
      throw new ApiError(409, 'letter_no_waiting_parents', `letterId ${letterId} has no waiting parent`);
    }
    return write.update(letterCollection, letter, { remindedAt: write.now });
  });
}
