import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lt, or, type SQL } from 'drizzle-orm';
import { membershipCollection } from '../classes/collections.ts';
import type { MembershipRow } from '../classes/tables.ts';
import type { Dependencies } from '../dependencies.ts';
import { defineCronJob, type Job } from '../jobs/job.ts';
import { selectScopeIds } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import { defineTrigger } from '../sync/trigger.ts';
import type { Write } from '../sync/write.ts';
import { notificationCollection } from './collections.ts';
import { RECIPIENT_ROLES } from './outbox.ts';
import { CLASS_NOTIFICATION_KINDS, notifications } from './tables.ts';

const TOMBSTONE_RETENTION_DAYS = 30;

const isLive = eq(notifications.deleted, false);

// A tombstone also removes the text from the devices' caches.
const RETRACTED_FIELDS = { deleted: true, text: '' };

async function retractNotifications(dependencies: Dependencies, condition: SQL): Promise<void> {
  for (const userId of await selectScopeIds(dependencies.db, notifications, and(isLive, condition))) {
    await runWrite(dependencies, [userId], (write) =>
      write.updateWhere(notificationCollection, userId, and(isLive, condition), RETRACTED_FIELDS),
    );
  }
}

/** Keeps a device that fetches later from showing an item that has since been deleted. */
export const retractNotificationsJob: Job<{ targetIds: string[] }> = {
  name: 'retract-notifications',
  run: (dependencies, { targetIds }) => retractNotifications(dependencies, inArray(notifications.targetId, targetIds)),
};

export async function enqueueRetraction(write: Write, targets: { id: string }[]): Promise<void> {
  if (targets.length > 0) {
    await write.enqueueJob(retractNotificationsJob, { targetIds: targets.map(({ id }) => id) });
  }
}

function matchForbiddenNotifications({ userId, classId, role, deleted }: MembershipRow): SQL | undefined {
  const lostKinds = CLASS_NOTIFICATION_KINDS.filter((kind) => deleted || !RECIPIENT_ROLES[kind].includes(role));
  return and(
    eq(notifications.scopeId, userId),
    eq(notifications.classId, classId),
    inArray(notifications.kind, lostKinds),
  );
}

/** Retracts what a user may no longer see after leaving a class or changing role. */
export const lostAccessTrigger = defineTrigger(membershipCollection, async (write, changes) => {
  const userIds = changes.map(({ row }) => row.userId);
  const isForbidden = or(...changes.map(({ row }) => matchForbiddenNotifications(row)));
  await write.updateInScopes(notificationCollection, userIds, and(isLive, isForbidden), RETRACTED_FIELDS);
});

export const purgeNotificationsJob = defineCronJob('purge-notifications', '40 3 * * *', async (dependencies) => {
  const now = dependencies.clock.now();
  await retractNotifications(dependencies, lt(notifications.expiresAt, now));
  await dependencies.db.delete(notifications).where(lt(notifications.sentAt, subDays(now, TOMBSTONE_RETENTION_DAYS)));
});
