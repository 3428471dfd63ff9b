import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../dependencies.ts';
import { ApiError, NotFoundError, ValidationError } from '../http/errors.ts';
import { requireVisibleRecord, type Access } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { applyEdit, buildAuthorship } from '../sync/editable.ts';
import { writeRecord } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { reminderCollection } from './collections.ts';
import { loadReminderContext } from './context.ts';
import { buildDerivedFields } from './derivedFields.ts';
import { followTarget, resumeSchedule, type Schedule } from './schedule.ts';
import type { NewReminder, Reminder, ReminderPatch } from './schemas.ts';
import { reminders, type ReminderRow } from './tables.ts';
import { findTarget } from './targets.ts';

const MAX_SCHEDULED_REMINDERS = 1000;

type ReminderEdit = Omit<ReminderPatch, 'deleted'> & { deleted?: boolean };

function requireText({ targetType, text }: Pick<ReminderRow, 'targetType' | 'text'>): void {
  if (targetType === 'free' && text === '') {
    throw new ValidationError('text must not be empty for targetType free');
  }
}

async function requireCapacity({ tx }: Write, userId: string): Promise<void> {
  const isScheduled = and(
    eq(reminders.scopeId, userId),
    eq(reminders.state, 'scheduled'),
    eq(reminders.deleted, false),
  );
  const reminderCount = await tx.$count(reminders, isScheduled);
  if (reminderCount >= MAX_SCHEDULED_REMINDERS) {
    const message = `reminderCount ${reminderCount} has reached MAX_SCHEDULED_REMINDERS ${MAX_SCHEDULED_REMINDERS}`;
    throw new ApiError(409, 'reminder_limit_reached', message);
  }
}

/** Without `classId`, a reminder belongs to its target's class, and free text to the user's only class. */
async function resolveClassId({ tx }: Write, access: Access, input: NewReminder): Promise<string | null> {
  const { targetType, targetId = null, classId } = input;
  const target = await findTarget(tx, access, { targetType, targetId });
  if (targetId !== null && !target) {
    throw new NotFoundError('Target');
  }
  const allowedClassIds = target?.classIds ?? access.classes.map((classAccess) => classAccess.classId);
  if (classId && !allowedClassIds.includes(classId)) {
    throw new NotFoundError('Class');
  }
  const defaultClassId = target || allowedClassIds.length === 1 ? allowedClassIds[0] : undefined;
  return classId ?? defaultClassId ?? null;
}

function startSchedule(fireAt: Date, repeat: Schedule['repeat'], targetStart: string | null): Schedule {
  return { firstFireAt: fireAt, fireAt, repeat, targetStart, state: 'scheduled', cancelReason: null, lastSentAt: null };
}

export function createReminder(userContext: UserContext, input: NewReminder): Promise<Reminder> {
  const { userId } = userContext;
  const { id, targetType, targetId = null, text, fireAt, repeat } = input;
  requireText(input);
  // The class lock keeps a concurrent edit of the target from missing the new reminder.
  const scopeIds = input.classId ? [input.classId, userId] : [userId];
  return writeRecord(userContext, reminderCollection, scopeIds, async (write, access) => {
    await requireCapacity(write, userId);
    const reminder = { id, targetType, targetId, text, classId: await resolveClassId(write, access, input) };
    const context = await loadReminderContext(write.tx, access, reminder);
    const schedule = followTarget(startSchedule(new Date(fireAt), repeat, context.targetStart), context, write.now);
    return write.insert(reminderCollection, {
      ...reminder,
      ...buildDerivedFields(schedule, context),
      ...buildAuthorship(userId, write.now),
      scopeId: userId,
    });
  });
}

function getEditedSchedule(reminder: ReminderRow, edit: ReminderEdit, targetStart: string | null, now: Date): Schedule {
  const { fireAt, repeat = reminder.repeat } = edit;
  if (fireAt !== undefined && Date.parse(fireAt) !== reminder.fireAt.getTime()) {
    return startSchedule(new Date(fireAt), repeat, targetStart ?? reminder.targetStart);
  }
  if (repeat === reminder.repeat) {
    return reminder;
  }
  const schedule = { ...reminder, repeat, firstFireAt: reminder.fireAt };
  return reminder.state === 'sent' ? resumeSchedule(schedule, now) : schedule;
}

export function editReminder(userContext: UserContext, id: string, edit: ReminderEdit): Promise<Reminder> {
  return writeRecord(userContext, reminderCollection, [userContext.userId], async (write, access) => {
    const reminder = await getRow(write.tx, reminderCollection, id);
    requireVisibleRecord(access, reminderCollection, reminder);
    if (edit.text !== undefined) {
      requireText({ ...reminder, text: edit.text });
    }
    const context = await loadReminderContext(write.tx, access, { ...reminder, text: edit.text ?? reminder.text });
    const editedSchedule = getEditedSchedule(reminder, edit, context.targetStart, write.now);
    const derivedFields = buildDerivedFields(followTarget(editedSchedule, context, write.now), context);
    return applyEdit(write, access, reminderCollection, reminder, { ...edit, ...derivedFields });
  });
}
