import { max } from 'date-fns/max';
import { and, eq, gte, inArray, notInArray } from 'drizzle-orm';
import { subjects } from '../../subjects/tables.ts';
import { defineTrigger } from '../../sync/trigger.ts';
import { taskCollection } from '../../tasks/collections.ts';
import { tasks } from '../../tasks/tables.ts';
import { getSchoolDate } from '../../time/plainDate.ts';
import { getEndOfSchoolDate, getSchoolInstant } from '../../time/schoolTime.ts';
import { listItemIds, type Composer } from '../composer.ts';
import { describeTask } from '../itemTexts.ts';
import { enqueueNotifications } from '../outbox.ts';
import { enqueueRetraction } from '../retraction.ts';
import { isInsertion } from './insertion.ts';

export const taskTrigger = defineTrigger(taskCollection, async (write, changes) => {
  for (const { row } of changes.filter(
    (change) => change.row.visibility === 'class' && isInsertion(change, write.now),
  )) {
    enqueueNotifications(write, {
      classId: row.classId,
      kind: row.type,
      itemId: row.id,
      isNewItem: true,
      authorId: row.createdBy,
    });
  }
  const deletedTasks = changes.map(({ row }) => row).filter(({ deleted, purged }) => deleted && !purged);
  await enqueueRetraction(write, deletedTasks);
});

export const composeTaskMessages: Composer = async ({ tx, now }, { user, hiddenSubjectIds }, pendingRows) => {
  const today = getSchoolDate(now);
  const rows = await tx
    .select({ task: tasks, subjectName: subjects.name })
    .from(tasks)
    .innerJoin(subjects, eq(subjects.id, tasks.subjectId))
    .where(
      and(
        inArray(tasks.id, listItemIds(pendingRows)),
        eq(tasks.deleted, false),
        gte(tasks.dueDate, today),
        notInArray(tasks.subjectId, hiddenSubjectIds),
      ),
    )
    .orderBy(tasks.revision);
  return rows.map(({ task, subjectName }) => ({
    itemText: describeTask(user.locale, task, subjectName, now),
    topicId: task.id,
    targetType: 'task',
    targetId: task.id,
    // "Tomorrow" stops being true when the due date begins, and "today" when it ends.
    expiresAt: max([getSchoolInstant(task.dueDate, '00:00'), getEndOfSchoolDate(today)]),
  }));
};
