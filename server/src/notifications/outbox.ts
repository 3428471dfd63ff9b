import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { ROLES, STUDENT_ROLES, type Role } from '../classes/roles.ts';
import { memberships } from '../classes/tables.ts';
import { defineDeferredStatement, type DeferredStatement } from '../database/deferredStatement.ts';
import type { Write } from '../sync/write.ts';
import { DEFAULT_SETTINGS } from './settings.ts';
import { notificationSettings, pendingNotifications, type ClassNotificationKind } from './tables.ts';

export const RECIPIENT_ROLES: Record<ClassNotificationKind, readonly Role[]> = {
  letter: ['parent'],
  lessonChange: ROLES,
  exam: ROLES,
  homework: ROLES,
  chat: STUDENT_ROLES,
};

interface ClassChange {
  classId: string;
  kind: ClassNotificationKind;
  itemId: string;
  isNewItem: boolean;
  /** Is never notified. */
  authorId: string | null;
  delaySeconds?: number;
}

function defineEnqueueStatement(kind: ClassNotificationKind): DeferredStatement {
  const { userId, classId, role, deleted } = memberships;
  const newRow = {
    id: sql`gen_random_uuid()`.as('id'),
    userId,
    classId,
    kind: sql`${kind}`.as('kind'),
    itemId: sql`${sql.placeholder('itemId')}`.as('item_id'),
    isNewItem: sql`${sql.placeholder('isNewItem')}`.as('is_new_item'),
    deliverAt: sql`${sql.placeholder('deliverAt')}`.as('deliver_at'),
  };
  // A subquery always uses the index, whereas PostgreSQL may read every user's settings for a join.
  const selectSetting = sql`select ${notificationSettings[kind]} from ${notificationSettings}
    where ${eq(notificationSettings.id, userId)}`;
  const isSubscriber = and(
    eq(classId, sql.placeholder('classId')),
    not(deleted),
    inArray(role, RECIPIENT_ROLES[kind]),
    sql`${userId} is distinct from ${sql.placeholder('authorId')}`,
    sql`coalesce((${selectSetting}), ${DEFAULT_SETTINGS[kind]})`,
  );
  return defineDeferredStatement((db) =>
    db.insert(pendingNotifications).select(db.select(newRow).from(memberships).where(isSubscriber)),
  );
}

const ENQUEUE_STATEMENTS = {
  letter: defineEnqueueStatement('letter'),
  lessonChange: defineEnqueueStatement('lessonChange'),
  exam: defineEnqueueStatement('exam'),
  homework: defineEnqueueStatement('homework'),
  chat: defineEnqueueStatement('chat'),
};

/** Adds an outbox row for each subscriber when `write` commits, at no extra round trip under the class's lock. */
export function enqueueNotifications(write: Write, { kind, delaySeconds = 0, ...values }: ClassChange): void {
  write.deferStatement(ENQUEUE_STATEMENTS[kind], { ...values, deliverAt: addSeconds(write.now, delaySeconds) });
}
