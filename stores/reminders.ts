import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { formatPlainDate } from '@/domain/plainDate';
import {
  advanceReminder,
  buildReminderTarget,
  isReminderObsolete,
  listOverviewReminders,
  type ReminderTarget,
} from '@/domain/reminders';
import type { Schemas } from '@/services/api/types';
import { useQueuedWrites, type QueuedWrites } from './queuedWrites';
import { useRecords, useSyncState } from './records';
import { useSession } from './session';
import { memoizePerCollection, selectRecords, selectRecordsById } from './sync/selectors';
import type { RecordsById, ScopesById } from './sync/types';
import { selectIsTaskDone } from './tasks';
import { useNow } from './time';

type Reminder = Schemas['Reminder'];

export type TargetReference = Pick<Reminder, 'classId' | 'targetType' | 'targetId'>;

function selectTargetItem(
  scopes: ScopesById,
  userId: string,
  { classId, targetType, targetId }: TargetReference,
): Schemas['Task'] | Schemas['Event'] | undefined {
  if (classId === null || targetId === null) {
    return undefined;
  }
  const schoolId = selectRecordsById(scopes, 'classes', classId)[classId]?.schoolId ?? classId;
  return [classId, userId, schoolId]
    .map((scopeId) => selectRecordsById(scopes, targetType === 'task' ? 'tasks' : 'events', scopeId)[targetId])
    .find((item) => item !== undefined);
}

/** Anticipates the server's cancellation, so that a task that was finished or deleted offline does not fire. */
function selectCancelReason(scopes: ScopesById, userId: string, reminder: Reminder): Reminder['cancelReason'] {
  if (reminder.state !== 'scheduled') {
    return null;
  }
  if (selectTargetItem(scopes, userId, reminder)?.deleted) {
    return 'targetDeleted';
  }
  return selectIsTaskDone(scopes, userId, reminder.targetId) ? 'targetDone' : null;
}

function applyCancelReason(reminder: Reminder, cancelReason?: Reminder['cancelReason']): Reminder {
  return cancelReason ? { ...reminder, state: 'cancelled', cancelReason } : reminder;
}

/** The user's reminders in all their classes. */
export function selectReminders(scopes: ScopesById, userId: string): Reminder[] {
  return selectRecords(scopes, 'reminders', userId).map((reminder) =>
    applyCancelReason(reminder, selectCancelReason(scopes, userId, reminder)),
  );
}

/** Like `selectReminders`, advanced to the current time. A change to an unrelated record causes no render. */
export function useReminders(): Reminder[] {
  const { userId } = useSession();
  const nowInstant = useNow().toISOString();
  const reminders = useRecords('reminders', userId);
  const cancelReasons = useSyncState(
    useShallow(({ scopes }) => reminders.map((reminder) => selectCancelReason(scopes, userId, reminder))),
  );
  return useMemo(
    () =>
      reminders
        .map((reminder, index) => applyCancelReason(reminder, cancelReasons[index]))
        .map((reminder) => advanceReminder(reminder, nowInstant)),
    [cancelReasons, nowInstant, reminders],
  );
}

function selectIsTargetFinished(scopes: ScopesById, userId: string, reminder: Reminder, today: string): boolean {
  const item = selectTargetItem(scopes, userId, reminder);
  const isObsolete = item !== undefined && isReminderObsolete(reminder, buildReminderTarget(item).date, today);
  return isObsolete || selectIsTaskDone(scopes, userId, reminder.targetId);
}

/** The reminders that are due or fire by `date`, without those whose target is done or over. */
export function useOverviewReminders(date: string): Reminder[] {
  const { userId } = useSession();
  const now = useNow();
  const today = formatPlainDate(now);
  const reminders = listOverviewReminders(useReminders(), now, date);
  return useSyncState(
    useShallow(({ scopes }) =>
      reminders.filter((reminder) => !selectIsTargetFinished(scopes, userId, reminder, today)),
    ),
  );
}

/** Undefined for free text, and for an item that is deleted or not cached. */
export function useReminderTarget(reference: TargetReference): ReminderTarget | undefined {
  const { userId } = useSession();
  const item = useSyncState((state) => selectTargetItem(state.scopes, userId, reference));
  return item && !item.deleted ? buildReminderTarget(item) : undefined;
}

// Every task row asks on every store change, so the set is built once for each state of the collection.
const getScheduledTargetIds = memoizePerCollection((remindersById: RecordsById<Reminder>) => {
  const scheduledReminders = Object.values(remindersById).filter(
    ({ deleted, state }) => !deleted && state === 'scheduled',
  );
  return new Set(scheduledReminders.map(({ targetId }) => targetId));
});

/** True while a reminder is scheduled for the task or event. */
export function useHasReminder(targetId: string): boolean {
  const { userId } = useSession();
  return useSyncState(
    ({ scopes }) =>
      getScheduledTargetIds(selectRecordsById(scopes, 'reminders', userId)).has(targetId) &&
      !selectIsTaskDone(scopes, userId, targetId),
  );
}

export function useReminderWrites(): QueuedWrites<
  Required<Schemas['NewReminder']>,
  Omit<Schemas['ReminderPatch'], 'version'>
> {
  return useQueuedWrites('reminders');
}
