import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../dependencies.ts';
import { ApiError } from '../http/errors.ts';
import { findViewer, loadAccess } from '../sync/access.ts';
import { getRow, selectRows } from '../sync/collection.ts';
import { writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { formatReceiptTimes, letterCollection, letterReceiptCollection } from './collections.ts';
import { requireSentLetter } from './letters.ts';
import { selectRecipients } from './recipients.ts';
import type { LetterReceipt, ReceiptList } from './schemas.ts';
import { letterReceipts, type LetterReceiptRow, type LetterRow, type ReceiptTimes } from './tables.ts';

/** Stores each of `times` unless the parent's receipt already has one, so a repeated request keeps the first time. */
async function saveReceipt(
  write: Write,
  letter: LetterRow,
  parentUserId: string,
  times: ReceiptTimes,
): Promise<LetterReceiptRow> {
  const { id: letterId, scopeId } = letter;
  const isOwnReceipt = and(eq(letterReceipts.letterId, letterId), eq(letterReceipts.parentUserId, parentUserId));
  const [receipt] = await selectRows(write.tx, letterReceiptCollection, isOwnReceipt);
  if (!receipt) {
    return write.insert(letterReceiptCollection, { id: randomUUID(), scopeId, letterId, parentUserId, ...times });
  }
  if (times.confirmedAt && !receipt.confirmedAt) {
    return write.update(letterReceiptCollection, receipt, { confirmedAt: times.confirmedAt });
  }
  return receipt;
}

export async function markLetterRead(context: UserContext, letterId: string): Promise<LetterReceipt> {
  const { scopeId: classId } = await getRow(context.db, letterCollection, letterId);
  return writeRecord(context, letterReceiptCollection, [classId], async (write, access) => {
    const letter = await requireSentLetter(write.tx, access, letterId, ['parent']);
    return saveReceipt(write, letter, context.userId, { readAt: write.now, confirmedAt: null });
  });
}

export async function confirmLetter(context: UserContext, letterId: string): Promise<LetterReceipt> {
  const { scopeId: classId } = await getRow(context.db, letterCollection, letterId);
  return writeRecord(context, letterReceiptCollection, [classId], async (write, access) => {
    const letter = await requireSentLetter(write.tx, access, letterId, ['parent']);
    if (!letter.needsConfirm) {
      throw new ApiError(409, 'letter_needs_no_confirmation', `needsConfirm of letterId ${letterId} is false`);
    }
    return saveReceipt(write, letter, context.userId, { readAt: write.now, confirmedAt: write.now });
  });
}

/** Lists one entry per current parent for an admin, and the caller's own for a parent. */
export async function listReceipts({ db, userId }: UserContext, letterId: string): Promise<ReceiptList> {
  const access = await loadAccess(db, userId);
  const letter = await requireSentLetter(db, access, letterId, ['admin', 'parent']);
  const isAdmin = findViewer(access, letter.scopeId)?.role === 'admin';
  const recipients = await selectRecipients(db, letter);
  const receipts = recipients
    .filter(({ parentUserId }) => isAdmin || parentUserId === userId)
    .map((recipient) => ({ letterId, parentUserId: recipient.parentUserId, ...formatReceiptTimes(recipient) }));
  return { receipts };
}
