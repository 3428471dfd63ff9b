import { addSeconds } from 'date-fns/addSeconds';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { ROLES, STUDENT_ROLES, type Role } from '../classes/roles.ts';
import { memberships } from '../classes/tables.ts';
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

/** Adds an outbox row for each subscriber. One statement, because the caller holds the class's lock. */
export async function enqueueNotifications(write: Write, change: ClassChange): Promise<void> {
  const { classId, kind, itemId, isNewItem, authorId, delaySeconds = 0 } = change;
  await write.tx.execute(sql`
    insert into ${pendingNotifications} (user_id, class_id, kind, item_id, is_new_item, deliver_at)
    select user_id, class_id, ${kind}, ${itemId}, ${isNewItem}, ${addSeconds(write.now, delaySeconds)}
    from ${memberships}
    where class_id = ${classId} and not deleted
      and role = any(${sql.param(RECIPIENT_ROLES[kind])})
      and user_id is distinct from ${authorId}
      and coalesce(
        (select ${sql.identifier(toSnakeCase(kind))} from ${notificationSettings} where id = user_id),
        ${DEFAULT_SETTINGS[kind]}
      )`);
}
