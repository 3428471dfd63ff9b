import { and, eq } from 'drizzle-orm';
import { memberships } from '../classes/tables.ts';
import type { Queryable } from '../database/database.ts';
import { letterReceipts, type LetterRow, type ReceiptTimes } from './tables.ts';

interface Recipient extends ReceiptTimes {
  parentUserId: string;
}

/** Returns every current parent of the letter's class, those who joined after `sentAt` included. */
export function selectRecipients(db: Queryable, letter: LetterRow): Promise<Recipient[]> {
  const { letterId, parentUserId, readAt, confirmedAt } = letterReceipts;
  return db
    .select({ parentUserId: memberships.userId, readAt, confirmedAt })
    .from(memberships)
    .leftJoin(letterReceipts, and(eq(letterId, letter.id), eq(parentUserId, memberships.userId)))
    .where(and(eq(memberships.classId, letter.scopeId), eq(memberships.role, 'parent'), eq(memberships.deleted, false)))
    .orderBy(memberships.joinedAt, memberships.userId);
}

/** Returns the parents who have not confirmed `letter`, or not opened it if it needs no confirmation. */
export async function selectWaitingParentIds(db: Queryable, letter: LetterRow): Promise<string[]> {
  const recipients = await selectRecipients(db, letter);
  return recipients
    .filter(({ readAt, confirmedAt }) => (letter.needsConfirm ? confirmedAt : readAt) === null)
    .map(({ parentUserId }) => parentUserId);
}
