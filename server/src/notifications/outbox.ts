import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { ROLES, STUDENT_ROLES, type Role } from '../classes/roles.ts';
import { memberships } from '../classes/tables.ts';
import type { Queryable } from '../database/database.ts';
import { definePreparedQuery, type PreparedQuery } from '../database/preparedQuery.ts';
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

function defineEnqueueQuery(kind: ClassNotificationKind): (db: Queryable) => PreparedQuery {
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
  const isSubscriber = and(
    eq(classId, sql.placeholder('classId')),
    not(deleted),
    inArray(role, RECIPIENT_ROLES[kind]),
    sql`${userId} is distinct from ${sql.placeholder('authorId')}`,
    sql`coalesce(${notificationSettings[kind]}, ${DEFAULT_SETTINGS[kind]})`,
  );
  return definePreparedQuery((db) => {
    const newRows = db
      .select(newRow)
      .from(memberships)
      .leftJoin(notificationSettings, eq(notificationSettings.id, userId))
      .where(isSubscriber);
    return db.insert(pendingNotifications).select(newRows).prepare(`enqueue_${kind}_notifications`);
  });
}

const ENQUEUE_QUERIES = {
  letter: defineEnqueueQuery('letter'),
  lessonChange: defineEnqueueQuery('lessonChange'),
  exam: defineEnqueueQuery('exam'),
  homework: defineEnqueueQuery('homework'),
  chat: defineEnqueueQuery('chat'),
};

/** Adds an outbox row for each subscriber when `write` commits, at no extra round trip under the class's lock. */
export function enqueueNotifications(write: Write, { kind, delaySeconds = 0, ...values }: ClassChange): void {
  write.deferQuery(ENQUEUE_QUERIES[kind](write.tx), { ...values, deliverAt: addSeconds(write.now, delaySeconds) });
}
