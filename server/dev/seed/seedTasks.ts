import { randomUUID } from 'node:crypto';
import { newTaskSchema } from '../../src/tasks/schemas.ts';
import { createTask, editTask, setTaskDone } from '../../src/tasks/service.ts';
import { backdateContext, type DemoClass } from './demoClass.ts';

const MINUTES_PER_DAY = 24 * 60;

interface DemoTask {
  subject: string;
  title: string;
  schoolDayOffset: number;
  author: string;
  type?: 'exam';
  details?: string;
  visibility?: 'private';
  isDone?: boolean;
  isDeleted?: boolean;
}

const DEMO_TASKS: DemoTask[] = [
  { subject: 'De', title: 'Inhaltsangabe „Der Handschuh“', schoolDayOffset: -4, author: 'Elif', isDone: true },
  { subject: 'Ma', title: 'S. 39, Nr. 7 und 8', schoolDayOffset: -3, author: 'Mia', isDone: true },
  { subject: 'Ek', title: 'Klimadiagramm von Kairo zeichnen', schoolDayOffset: -2, author: 'Noah', isDone: true },
  { subject: 'Ge', title: 'Zeitstrahl zum Mittelalter', schoolDayOffset: -1, author: 'Daria' },
  {
    subject: 'Ma',
    title: 'S. 42, Nr. 3 bis 5',
    schoolDayOffset: 1,
    author: 'Mia',
    details: 'Mit Rechenweg. Nr. 5c ist freiwillig.',
  },
  { subject: 'En', title: 'Vokabeln Unit 3', schoolDayOffset: 1, author: 'Ben', isDone: true },
  { subject: 'Bio', title: 'Pflanzenzelle beschriften', schoolDayOffset: 1, author: 'Jonas' },
  { subject: 'Ma', title: 'Seite 42 (doppelt eingetragen)', schoolDayOffset: 1, author: 'Paul', isDeleted: true },
  { subject: 'De', title: 'Die ersten drei Strophen lernen', schoolDayOffset: 2, author: 'Elif' },
  { subject: 'Fr', title: 'Arbeitsheft S. 18', schoolDayOffset: 2, author: 'Lena' },
  { subject: 'Ph', title: 'Versuchsprotokoll: Schatten', schoolDayOffset: 3, author: 'Amira' },
  { subject: 'Ku', title: 'Neuen Zeichenblock kaufen', schoolDayOffset: 5, author: 'Lena', visibility: 'private' },
  { type: 'exam', subject: 'En', title: 'Klassenarbeit: Simple Past', schoolDayOffset: -8, author: 'Ben' },
  {
    type: 'exam',
    subject: 'De',
    title: 'Klassenarbeit: Balladen',
    schoolDayOffset: 4,
    author: 'Lena',
    details: 'Merkmale der Ballade, Inhaltsangabe, Reimschema und Metrum',
  },
  {
    type: 'exam',
    subject: 'Ma',
    title: 'Klassenarbeit: Brüche',
    schoolDayOffset: 9,
    author: 'Mia',
    details: 'Kürzen, Erweitern, Addieren und Textaufgaben',
  },
  { type: 'exam', subject: 'Fr', title: 'Vokabeltest', schoolDayOffset: 12, author: 'Sofia', details: 'Unité 2 und 3' },
  { type: 'exam', subject: 'Bio', title: 'Test: Die Zelle', schoolDayOffset: 14, author: 'Jonas' },
];

export async function seedTasks(demoClass: DemoClass): Promise<void> {
  for (const { subject, schoolDayOffset, author, isDone, isDeleted, ...content } of DEMO_TASKS) {
    const ageInDays = Math.max(1, 3 - schoolDayOffset);
    const context = backdateContext(demoClass.getUser(author), ageInDays * MINUTES_PER_DAY);
    const input = newTaskSchema.parse({
      type: 'homework',
      ...content,
      id: randomUUID(),
      classId: demoClass.classId,
      subjectId: demoClass.getSubjectId(subject),
      dueDate: demoClass.getSchoolDay(schoolDayOffset),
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
