import { and, eq, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { defineClaimingSweep } from '../notifications/claimingSweep.ts';
import { loadSettings } from '../notifications/settings.ts';
import { loadAccess } from '../sync/access.ts';
import { selectRows } from '../sync/collection.ts';
import type { Write } from '../sync/write.ts';
import { getSchoolDate } from '../time/plainDate.ts';
import { getEndOfSchoolDate } from '../time/schoolTime.ts';
import { reminderCollection } from './collections.ts';
import { loadReminderContext, type ReminderContext } from './context.ts';
import { buildDerivedFields } from './derivedFields.ts';
import { advanceSchedule, followTarget, getLatestDueFireTime } from './schedule.ts';
import { reminders, type ReminderRow } from './tables.ts';

const CLAIM_BATCH_SIZE = 50;

function matchDueReminders(now: Date): SQL | undefined {
  return and(eq(reminders.state, 'scheduled'), eq(reminders.deleted, false), lte(reminders.fireAt, now));
}

function claimDueRows(db: Database, now: Date, claimedUntil: Date): Promise<{ userId: string }[]> {
  const isUnclaimed = or(isNull(reminders.claimedUntil), lte(reminders.claimedUntil, now));
  const dueIds = db
    .select({ id: reminders.id })
    .from(reminders)
    .where(and(matchDueReminders(now), isUnclaimed))
    .orderBy(reminders.fireAt)
    .limit(CLAIM_BATCH_SIZE)
    .for('update', { skipLocked: true });
  // Clients never see `claimedUntil`, so this update needs no revision.
  return db
    .update(reminders)
    .set({ claimedUntil })
    .where(inArray(reminders.id, dueIds))
    .returning({ userId: reminders.scopeId });
}

function sendReminder(write: Write, reminder: ReminderRow, context: ReminderContext, fireAt: Date): Promise<void> {
  const { id, scopeId, classId, targetType, targetId } = reminder;
  return write.dependencies.pushGateway.send(scopeId, context.classLabel, context.describeItem(write.now), {
    write,
    classId,
    kind: 'reminder',
    topicId: id,
    // A phone schedules the same occurrence under the same key.
    deduplicationKey: `${id}@${fireAt.toISOString()}`,
    targetType: targetType === 'free' ? 'reminders' : targetType,
    targetId,
    // The text of a task or event can say "today" or "tomorrow".
    expiresAt: targetType === 'free' ? undefined : getEndOfSchoolDate(getSchoolDate(write.now)),
  });
}

async function fireDueReminders(write: Write, userId: string): Promise<void> {
  const { tx, now } = write;
  const access = await loadAccess(tx, userId);
  const settings = await loadSettings(tx, userId);
  const dueReminders = await selectRows(
    tx,
    reminderCollection,
    and(eq(reminders.scopeId, userId), matchDueReminders(now)),
  );
  for (const reminder of dueReminders) {
    // The target can have changed without its refresh job having run yet.
    const context = await loadReminderContext(tx, access, reminder);
    const schedule = followTarget(reminder, context, now);
    const isDue = schedule.state === 'scheduled' && schedule.fireAt <= now;
    if (isDue && settings.reminder) {
      await sendReminder(write, reminder, context, getLatestDueFireTime(schedule, now));
    }
    const nextSchedule = isDue ? advanceSchedule(schedule, now) : schedule;
    await write.update(reminderCollection, reminder, buildDerivedFields(nextSchedule, context));
  }
}

export const fireRemindersSweep = defineClaimingSweep({
  name: 'fire-reminders',
  claimDueRows,
  processUser: fireDueReminders,
});
