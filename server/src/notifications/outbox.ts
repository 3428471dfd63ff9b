import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, sql } from 'drizzle-orm';
import { ROLES, STUDENT_ROLES, type Role } from '../classes/roles.ts';
import { memberships } from '../classes/tables.ts';
import type { Queryable } from '../database/database.ts';
import type { Write } from '../sync/write.ts';
import { DEFAULT_SETTINGS } from './settings.ts';
import { notificationSettings, pendingNotifications, type ClassNotificationKind } from './tables.ts';

// Keeps a statement below PostgreSQL's limit of 65,535 parameters.
const INSERT_BATCH_SIZE = 5000;

export const RECIPIENT_ROLES: Record<ClassNotificationKind, readonly Role[]> = {
  letter: ['parent'],
  lessonChange: ROLES,
  exam: ROLES,
  homework: ROLES,
  chat: STUDENT_ROLES,
};

export interface ChangedItem {
  itemId: string;
  isNewItem: boolean;
  /** Is never notified. */
  authorId: string | null;
}

interface ClassChange {
  classId: string;
  kind: ClassNotificationKind;
  items: ChangedItem[];
  delaySeconds?: number;
}

async function selectSubscriberIds(db: Queryable, classId: string, kind: ClassNotificationKind): Promise<string[]> {
  const isSwitchedOn = sql`coalesce(${notificationSettings[kind]}, ${DEFAULT_SETTINGS[kind]})`;
  const subscribers = await db
    .select({ userId: memberships.userId, role: memberships.role })
    .from(memberships)
    .leftJoin(notificationSettings, eq(notificationSettings.id, memberships.userId))
    .where(and(eq(memberships.classId, classId), eq(memberships.deleted, false), isSwitchedOn));
  return subscribers.filter(({ role }) => RECIPIENT_ROLES[kind].includes(role)).map(({ userId }) => userId);
}

/** Adds an outbox row for each item and subscriber. Without a subscriber it costs one query and writes nothing. */
export async function enqueueNotifications(
  write: Write,
  { classId, kind, items, delaySeconds = 0 }: ClassChange,
): Promise<void> {
  const subscriberIds = await selectSubscriberIds(write.tx, classId, kind);
  const deliverAt = addSeconds(write.now, delaySeconds);
  const rows = items.flatMap(({ authorId, ...item }) =>
    subscriberIds
      .filter((userId) => userId !== authorId)
      .map((userId) => ({ ...item, userId, classId, kind, deliverAt })),
  );
  while (rows.length > 0) {
    await write.tx.insert(pendingNotifications).values(rows.splice(0, INSERT_BATCH_SIZE));
  }
}
