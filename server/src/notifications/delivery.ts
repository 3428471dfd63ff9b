import { randomUUID } from 'node:crypto';
import { eq, inArray, lte } from 'drizzle-orm';
import { userCollection } from '../auth/collections.ts';
import { classCollection } from '../classes/collections.ts';
import type { Database } from '../database/database.ts';
import { subjectSelectionCollection } from '../subjects/collections.ts';
import { loadAccess, type ClassAccess } from '../sync/access.ts';
import { getRow, selectRowsById } from '../sync/collection.ts';
import type { Write } from '../sync/write.ts';
import { defineClaimingSweep } from './claimingSweep.ts';
import type { Composer, Recipient } from './composer.ts';
import { composeChatMessages } from './kinds/chat.ts';
import { composeLessonChangeMessages } from './kinds/lessonChanges.ts';
import { composeLetterMessages } from './kinds/letters.ts';
import { composeTaskMessages } from './kinds/tasks.ts';
import { RECIPIENT_ROLES } from './outbox.ts';
import { findQuietHoursEnd } from './quietHours.ts';
import { loadSettings } from './settings.ts';
import { pendingNotifications, type ClassNotificationKind, type PendingNotificationRow } from './tables.ts';

const CLAIM_BATCH_SIZE = 200;

const COMPOSERS: Record<ClassNotificationKind, Composer> = {
  letter: composeLetterMessages,
  lessonChange: composeLessonChangeMessages,
  exam: composeTaskMessages,
  homework: composeTaskMessages,
  chat: composeChatMessages,
};

function claimDueRows(db: Database, now: Date, claimedUntil: Date): Promise<{ userId: string }[]> {
  const { id, userId, deliverAt } = pendingNotifications;
  const dueIds = db
    .select({ id })
    .from(pendingNotifications)
    .where(lte(deliverAt, now))
    .orderBy(deliverAt)
    .limit(CLAIM_BATCH_SIZE)
    .for('update', { skipLocked: true });
  return db
    .update(pendingNotifications)
    .set({ deliverAt: claimedUntil })
    .where(inArray(id, dueIds))
    .returning({ userId });
}

async function loadRecipient({ tx }: Write, { userId, classId }: ClassAccess): Promise<Recipient> {
  const [selection] = await selectRowsById(tx, subjectSelectionCollection, userId, [classId]);
  return {
    user: await getRow(tx, userCollection, userId),
    schoolClass: await getRow(tx, classCollection, classId),
    hiddenSubjectIds: selection?.hiddenSubjectIds ?? [],
  };
}

async function sendMessages(write: Write, recipient: Recipient, pendingRows: PendingNotificationRow[]): Promise<void> {
  const { user, schoolClass } = recipient;
  for (const kind of new Set(pendingRows.map((row) => row.kind))) {
    const rowsOfKind = pendingRows.filter((row) => row.kind === kind);
    for (const { itemText, ...message } of await COMPOSERS[kind](write, recipient, rowsOfKind)) {
      const options = { ...message, write, kind, classId: schoolClass.id, deduplicationKey: randomUUID() };
      await write.dependencies.pushGateway.send(user.id, schoolClass.name, itemText, options);
    }
  }
}

/** Empties the user's outbox, or postpones it during quiet hours. Role and settings count as they are now. */
async function deliverPendingNotifications(write: Write, userId: string): Promise<void> {
  const belongsToUser = eq(pendingNotifications.userId, userId);
  const settings = await loadSettings(write.tx, userId);
  const quietHoursEnd = settings.quietHours ? findQuietHoursEnd(write.now) : undefined;
  if (quietHoursEnd) {
    await write.tx.update(pendingNotifications).set({ deliverAt: quietHoursEnd }).where(belongsToUser);
    return;
  }
  const pendingRows = await write.tx.delete(pendingNotifications).where(belongsToUser).returning();
  for (const classAccess of (await loadAccess(write.tx, userId)).classes) {
    const allowedRows = pendingRows.filter(
      ({ classId, kind }) =>
        classId === classAccess.classId && settings[kind] && RECIPIENT_ROLES[kind].includes(classAccess.role),
    );
    if (allowedRows.length > 0) {
      await sendMessages(write, await loadRecipient(write, classAccess), allowedRows);
    }
  }
}

export const deliverNotificationsSweep = defineClaimingSweep({
  name: 'deliver-notifications',
  claimDueRows,
  processUser: deliverPendingNotifications,
});
