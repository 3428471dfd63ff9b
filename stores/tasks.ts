import memoizeOne from 'memoize-one';
import { useCallback } from 'react';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useQueuedWrites, type QueuedWrites } from './queuedWrites';
import { useRecord, useRecordsById } from './records';
import { useSession } from './session';
import type { RecordsById } from './sync/types';

type Task = Schemas['Task'];

// Memoized outside React, so that all mounted screens share one pass over the tasks per change.
const listVisibleTasks = memoizeOne(
  (
    classId: string,
    sharedTasks: RecordsById<Task>,
    privateTasks: RecordsById<Task>,
    hiddenSubjectIds: string[] | undefined,
  ) =>
    Object.values(sharedTasks)
      .concat(Object.values(privateTasks))
      .filter((task) => task.classId === classId && !hiddenSubjectIds?.includes(task.subjectId)),
);
const omitTombstones = memoizeOne((tasks: Task[]) => tasks.filter((task) => !task.deleted));

/** The active class's shared tasks and the user's private ones, in the subjects they take. Includes tombstones. */
export function useTasksWithTombstones(): Task[] {
  const { classId } = useActiveClass();
  const { userId } = useSession();
  const sharedTasks = useRecordsById('tasks', classId);
  const privateTasks = useRecordsById('tasks', userId);
  const hiddenSubjectIds = useRecord('subjectSelections', userId, classId)?.hiddenSubjectIds;
  return listVisibleTasks(classId, sharedTasks, privateTasks, hiddenSubjectIds);
}

export function useTasks(): Task[] {
  return omitTombstones(useTasksWithTombstones());
}

/** Returns a task of the active class or its tombstone. */
export function useTask(taskId: string): Task | undefined {
  const { classId } = useActiveClass();
  const sharedTask = useRecord('tasks', classId, taskId);
  const privateTask = useRecord('tasks', useSession().userId, taskId);
  return privateTask?.classId === classId ? privateTask : sharedTask;
}

export function useIsTaskDone(taskId: string): boolean {
  return useRecord('taskStatuses', useSession().userId, taskId)?.done ?? false;
}

export function useDoneLookup(): (taskId: string) => boolean {
  const statuses = useRecordsById('taskStatuses', useSession().userId);
  return useCallback((taskId) => statuses[taskId]?.done ?? false, [statuses]);
}

export function useTaskWrites(): QueuedWrites<Required<Schemas['NewTask']>, Omit<Schemas['TaskPatch'], 'version'>> {
  return useQueuedWrites('tasks');
}

export function useSetTaskDone(): (taskId: string, done: boolean) => Promise<void> {
  const { sync, userId } = useSession();
  return useCallback(
    (taskId, done) =>
      sync.enqueueMutation({
        kind: 'put',
        collection: 'taskStatuses',
        scopeId: userId,
        recordId: taskId,
        path: `/tasks/${taskId}/status`,
        body: { done },
        optimisticFields: { taskId, userId },
        requiredRecordId: taskId,
      }),
    [sync, userId],
  );
}
