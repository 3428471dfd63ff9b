import { eq } from 'drizzle-orm';
import { users } from '../auth/tables.ts';
import { classes } from '../classes/tables.ts';
import { getFirstRow, type Queryable } from '../database/database.ts';
import { PHRASES } from '../notifications/phrases.ts';
import type { Access } from '../sync/access.ts';
import type { CancelReason, ReminderRow } from './tables.ts';
import { findTarget, type Target } from './targets.ts';

const LABEL_WITHOUT_CLASS = 'Ranzen';

type ReminderSubject = Pick<ReminderRow, 'classId' | 'targetType' | 'targetId' | 'text'>;

/** The current state of everything outside a reminder that decides when it fires and what it says. */
export interface ReminderContext {
  cancelReason: CancelReason | null;
  targetStart: string | null;
  classLabel: string;
  describeItem(shownAt: Date): string;
}

function findCancelReason(
  { targetType }: ReminderSubject,
  target: Target | undefined,
  hasLeftClass: boolean,
): CancelReason | null {
  if (targetType === 'free') {
    return null;
  }
  if (hasLeftClass) {
    return 'leftClass';
  }
  if (!target || target.isDeleted) {
    return 'targetDeleted';
  }
  return target.isDone ? 'targetDone' : null;
}

export async function loadReminderContext(
  db: Queryable,
  access: Access,
  reminder: ReminderSubject,
): Promise<ReminderContext> {
  const hasLeftClass = reminder.classId !== null && !access.classes.some(({ classId }) => classId === reminder.classId);
  const target = hasLeftClass ? undefined : await findTarget(db, access, reminder);
  const { locale } = getFirstRow(
    await db.select({ locale: users.locale }).from(users).where(eq(users.id, access.userId)),
  );
  const [schoolClass] =
    reminder.classId === null || hasLeftClass
      ? []
      : await db.select({ name: classes.name }).from(classes).where(eq(classes.id, reminder.classId));
  return {
    cancelReason: findCancelReason(reminder, target, hasLeftClass),
    targetStart: target?.start ?? null,
    classLabel: schoolClass?.name ?? LABEL_WITHOUT_CLASS,
    describeItem: (shownAt) =>
      target && !target.isDeleted ? target.describe(locale, shownAt) : PHRASES[locale].reminder(reminder.text),
  };
}
