import { STUDENT_ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { requireSubjectsInClass } from '../subjects/service.ts';
import { requireRole, requireVisibleRecord } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { applyEdit, buildFirstVersion, type Deletion } from '../sync/editable.ts';
import { checkAndWriteRecord, writeRecord } from '../sync/runWrite.ts';
import { taskCollection, taskStatusCollection } from './collections.ts';
import type { NewTask, Task, TaskPatch, TaskStatus } from './schemas.ts';
import { checkSubjectInClass } from './subjectCheck.ts';

export function createTask(context: UserContext, input: NewTask): Promise<Task> {
  const { classId, subjectId } = input;
  const scopeId = input.visibility === 'private' ? context.userId : classId;
  return checkAndWriteRecord(
    context,
    taskCollection,
    [classId, scopeId],
    checkSubjectInClass({ classId, subjectId }),
    async (write, access, isKnownSubject) => {
      requireRole(access, classId, STUDENT_ROLES);
      if (!isKnownSubject) {
        // The full check raises the error that every route gives for an unknown subject.
        await requireSubjectsInClass(write.tx, classId, [subjectId]);
      }
      return write.deferInsert(taskCollection, { ...input, scopeId, ...buildFirstVersion(context.userId, write.now) });
    },
  );
}

export async function editTask(context: UserContext, taskId: string, edit: TaskPatch | Deletion): Promise<Task> {
  // A row never changes its class or scope, so both can be read before the lock.
  const { classId, scopeId } = await getRow(context.db, taskCollection, taskId);
  return writeRecord(context, taskCollection, [classId, scopeId], async (write, access) => {
    requireRole(access, classId, STUDENT_ROLES);
    const task = await getRow(write.tx, taskCollection, taskId);
    const editedTask = await applyEdit(write, access, taskCollection, task, edit);
    await requireSubjectsInClass(write.tx, classId, [editedTask.subjectId]);
    return editedTask;
  });
}

export async function setTaskDone(context: UserContext, taskId: string, done: boolean): Promise<TaskStatus> {
  const task = await getRow(context.db, taskCollection, taskId);
  return writeRecord(context, taskStatusCollection, [task.classId, context.userId], async (write, access) => {
    requireVisibleRecord(access, taskCollection, task);
    requireRole(access, task.classId, STUDENT_ROLES);
    return write.upsert(taskStatusCollection, { id: taskId, scopeId: context.userId, done });
  });
}
