import memoizeOne from 'memoize-one';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { indexTasks, queryTaskIndex, type TaskIndex, type TaskQuery } from '@/domain/tasks';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useQueuedWrites, type QueuedWrites } from './queuedWrites';
import { useRecord, useSyncState } from './records';
import { useSession } from './session';
import { selectRecordsById } from './sync/selectors';
import type { RecordsById, ScopesById } from './sync/types';

type Task = Schemas['Task'];

// Memoized outside React, so that all mounted screens share one pass over the tasks per change.
const indexVisibleTasks = memoizeOne(
  (
    classId: string,
    sharedTasks: RecordsById<Task>,
    privateTasks: RecordsById<Task>,
    hiddenSubjectIds: string[] | undefined,
  ) =>
    indexTasks(
      Object.values(sharedTasks)
        .concat(Object.values(privateTasks))
        .filter((task) => task.classId === classId && !hiddenSubjectIds?.includes(task.subjectId)),
    ),
);

function selectTaskIndex(scopes: ScopesById, userId: string, classId: string): TaskIndex {
  return indexVisibleTasks(
    classId,
    selectRecordsById(scopes, 'tasks', classId),
    selectRecordsById(scopes, 'tasks', userId),
    selectRecordsById(scopes, 'subjectSelections', userId)[classId]?.hiddenSubjectIds,
  );
}

/**
 * The active class's shared tasks and the user's private ones, in the subjects they take. The order is undefined.
 * A change to a task outside `query` causes no render.
 */
export function useTasks(query: TaskQuery = {}): Task[] {
  const { classId } = useActiveClass();
  const { userId } = useSession();
  const { type, startDate, endDate, deleted } = query;
  const runQuery = useMemo(
    () => memoizeOne((index: TaskIndex) => queryTaskIndex(index, { type, startDate, endDate, deleted })),
    [deleted, endDate, startDate, type],
  );
  return useSyncState(useShallow(({ scopes }) => runQuery(selectTaskIndex(scopes, userId, classId))));
}

/** Returns a task of the active class or its tombstone. */
export function useTask(taskId: string): Task | undefined {
  const { classId } = useActiveClass();
  const sharedTask = useRecord('tasks', classId, taskId);
  const privateTask = useRecord('tasks', useSession().userId, taskId);
  return privateTask?.classId === classId ? privateTask : sharedTask;
}

export function selectIsTaskDone(scopes: ScopesById, userId: string, taskId: string | null): boolean {
  return taskId !== null && selectRecordsById(scopes, 'taskStatuses', userId)[taskId]?.done === true;
}

export function useIsTaskDone(taskId: string): boolean {
  const { userId } = useSession();
  return useSyncState(({ scopes }) => selectIsTaskDone(scopes, userId, taskId));
}

/** Those of `taskIds` that the user has marked done. A change to another task's status causes no render. */
export function useDoneTaskIds(taskIds: string[]): ReadonlySet<string> {
  const { userId } = useSession();
  const doneIds = useSyncState(
    useShallow(({ scopes }) => taskIds.filter((taskId) => selectIsTaskDone(scopes, userId, taskId))),
  );
  return useMemo(() => new Set(doneIds), [doneIds]);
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
