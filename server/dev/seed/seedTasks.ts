import { randomUUID } from 'node:crypto';
import { minutesInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { newTaskSchema } from '../../src/tasks/schemas.ts';
import { createTask, editTask, setTaskDone } from '../../src/tasks/service.ts';
import { backdateContext, type DemoClass } from './demoClass.ts';
import { DEMO_TASKS, getDueDate } from './demoTasks.ts';

const DAYS_FROM_CREATION_TO_DUE_DATE = 3;

export async function seedTasks(demoClass: DemoClass): Promise<void> {
  const { calendar } = demoClass;
  for (const { subject, due, author, isDone, isDeleted, ...content } of DEMO_TASKS) {
    const dueDate = getDueDate(calendar, subject, due);
    const daysSinceDueDate = differenceInCalendarDays(parseISO(calendar.today), parseISO(dueDate));
    const ageInDays = Math.max(1, daysSinceDueDate + DAYS_FROM_CREATION_TO_DUE_DATE);
    const context = backdateContext(demoClass.getUser(author), ageInDays * minutesInDay);
    const input = newTaskSchema.parse({
      type: 'homework',
      ...content,
      id: randomUUID(),
      classId: demoClass.classId,
      subjectId: demoClass.getSubjectId(subject),
      dueDate,
    });
    const task = await createTask(context, input);
    if (isDone) {
      await setTaskDone(demoClass.admin, task.id, true);
      await setTaskDone(demoClass.member, task.id, true);
    }
    if (isDeleted) {
      await editTask(context, task.id, { version: task.version, deleted: true });
    }
  }
}
