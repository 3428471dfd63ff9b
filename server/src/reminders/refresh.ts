import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { userCollection } from '../auth/collections.ts';
import { classCollection, membershipCollection } from '../classes/collections.ts';
import { eventCollection } from '../events/collections.ts';
import type { Job } from '../jobs/job.ts';
import { subjectCollection } from '../subjects/collections.ts';
import { loadAccess } from '../sync/access.ts';
import { selectRows, selectScopeIds, type Collection, type SyncedTable } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import { defineTrigger, type Change, type Trigger } from '../sync/trigger.ts';
import type { Write } from '../sync/write.ts';
import { taskCollection, taskStatusCollection } from '../tasks/collections.ts';
import { reminderCollection } from './collections.ts';
import { loadReminderContext } from './context.ts';
import { buildDerivedFields } from './derivedFields.ts';
import { followTarget } from './schedule.ts';
import { reminders } from './tables.ts';

/** Selects reminders by the ids they refer to. An absent list matches all. */
interface ReminderFilter {
  userIds?: string[];
  classIds?: string[];
  targetIds?: string[];
}

function matchReminders({ userIds, classIds, targetIds }: ReminderFilter): SQL | undefined {
  return and(
    eq(reminders.deleted, false),
    userIds && inArray(reminders.scopeId, userIds),
    classIds && inArray(reminders.classId, classIds),
    targetIds && inArray(reminders.targetId, targetIds),
  );
}

async function refreshUserReminders(write: Write, userId: string, filter: ReminderFilter): Promise<void> {
  const access = await loadAccess(write.tx, userId);
  for (const reminder of await selectRows(
    write.tx,
    reminderCollection,
    matchReminders({ ...filter, userIds: [userId] }),
  )) {
    const context = await loadReminderContext(write.tx, access, reminder);
    const derivedFields = buildDerivedFields(followTarget(reminder, context, write.now), context);
    if (!isDeepStrictEqual({ ...reminder, ...derivedFields }, reminder)) {
      await write.update(reminderCollection, reminder, derivedFields);
    }
  }
}

export const refreshRemindersJob: Job<ReminderFilter> = {
  name: 'refresh-reminders',
  async run(dependencies, filter) {
    for (const userId of await selectScopeIds(dependencies.db, reminders, matchReminders(filter))) {
      await runWrite(dependencies, [userId], (write) => refreshUserReminders(write, userId, filter));
    }
  },
};

/** Refreshes in the same transaction if it holds every owner's scope, and through a job otherwise. */
async function refreshReminders(write: Write, filter: ReminderFilter): Promise<void> {
  const ownerIds = await selectScopeIds(write.tx, reminders, matchReminders(filter));
  if (!ownerIds.every((userId) => write.isLocked(userId))) {
    await write.enqueueJob(refreshRemindersJob, filter);
    return;
  }
  for (const userId of ownerIds) {
    await refreshUserReminders(write, userId, filter);
  }
}

interface RefreshRule<Table extends SyncedTable> {
  isRelevant?: (change: Change<Table>) => boolean;
  buildFilter: (changed: { ids: string[]; scopeIds: string[] }) => ReminderFilter;
}

function defineRefreshTrigger<Table extends SyncedTable>(
  collection: Collection<Table>,
  { isRelevant = () => true, buildFilter }: RefreshRule<Table>,
): Trigger<Table> {
  return defineTrigger(collection, async (write, changes) => {
    const rows = changes.filter(isRelevant).map(({ row }) => row);
    if (rows.length > 0) {
      await refreshReminders(
        write,
        buildFilter({ ids: rows.map(({ id }) => id), scopeIds: rows.map(({ scopeId }) => scopeId) }),
      );
    }
  });
}

/** No reminder can refer to a row that is being inserted, so creating a task costs no query here. */
function isExistingTarget({ row, previousRow }: Change): boolean {
  return previousRow !== undefined || row.deleted || row.version !== 1;
}

export const refreshTriggers: Trigger[] = [
  defineRefreshTrigger(taskCollection, {
    isRelevant: isExistingTarget,
    buildFilter: ({ ids }) => ({ targetIds: ids }),
  }),
  defineRefreshTrigger(eventCollection, {
    isRelevant: isExistingTarget,
    buildFilter: ({ ids }) => ({ targetIds: ids }),
  }),
  defineRefreshTrigger(taskStatusCollection, {
    buildFilter: ({ ids, scopeIds }) => ({ targetIds: ids, userIds: scopeIds }),
  }),
  defineRefreshTrigger(membershipCollection, {
    buildFilter: ({ ids, scopeIds }) => ({ classIds: ids, userIds: scopeIds }),
  }),
  defineRefreshTrigger(classCollection, {
    isRelevant: ({ row, previousRow = row }) => row.name !== previousRow.name || row.schoolId !== previousRow.schoolId,
    buildFilter: ({ ids }) => ({ classIds: ids }),
  }),
  defineRefreshTrigger(subjectCollection, {
    isRelevant: ({ row, previousRow = row }) => row.name !== previousRow.name,
    buildFilter: ({ scopeIds }) => ({ classIds: scopeIds }),
  }),
  defineRefreshTrigger(userCollection, {
    isRelevant: ({ row, previousRow = row }) => row.locale !== previousRow.locale,
    buildFilter: ({ ids }) => ({ userIds: ids }),
  }),
];
