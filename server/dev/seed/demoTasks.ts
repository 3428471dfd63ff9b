import { getMatchingSchoolDay, getSchoolDay, type DemoCalendar } from './demoCalendar.ts';
import { hasWeeklyLesson } from './demoLessons.ts';

const SCHOOL_DAYS_PER_WEEK = 5;

interface DemoTask {
  subject: string;
  title: string;
  /** A lesson of `subject`, or an offset for `getSchoolDay`. */
  due: 'nextLesson' | 'lastLessonWithinWeek' | number;
  author: string;
  type?: 'exam';
  details?: string;
  visibility?: 'private';
  isDone?: boolean;
  isDeleted?: boolean;
}

export const DEMO_TASKS: DemoTask[] = [
  { subject: 'De', title: 'Inhaltsangabe „Der Handschuh“', due: -4, author: 'Elif', isDone: true },
  { subject: 'Ma', title: 'S. 39, Nr. 7 und 8', due: -3, author: 'Mia', isDone: true },
  { subject: 'Ek', title: 'Klimadiagramm von Kairo zeichnen', due: -2, author: 'Noah', isDone: true },
  { subject: 'Ge', title: 'Zeitstrahl zum Mittelalter', due: -1, author: 'Daria' },
  {
    subject: 'Ma',
    title: 'S. 42, Nr. 3 bis 5',
    due: 'nextLesson',
    author: 'Mia',
    details: 'Mit Rechenweg. Nr. 5c ist freiwillig.',
  },
  { subject: 'En', title: 'Vokabeln Unit 3', due: 'nextLesson', author: 'Ben', isDone: true },
  { subject: 'Bio', title: 'Pflanzenzelle beschriften', due: 'nextLesson', author: 'Jonas' },
  { subject: 'Ma', title: 'Seite 42 (doppelt eingetragen)', due: 'nextLesson', author: 'Paul', isDeleted: true },
  { subject: 'De', title: 'Die ersten drei Strophen lernen', due: 'nextLesson', author: 'Elif' },
  { subject: 'Fr', title: 'Arbeitsheft S. 18', due: 'nextLesson', author: 'Lena' },
  { subject: 'Ph', title: 'Versuchsprotokoll: Schatten', due: 'nextLesson', author: 'Amira' },
  { subject: 'Ku', title: 'Neuen Zeichenblock kaufen', due: 'nextLesson', author: 'Lena', visibility: 'private' },
  { type: 'exam', subject: 'En', title: 'Klassenarbeit: Simple Past', due: -8, author: 'Ben' },
  {
    type: 'exam',
    subject: 'De',
    title: 'Klassenarbeit: Balladen',
    due: 'lastLessonWithinWeek',
    author: 'Lena',
    details: 'Merkmale der Ballade, Inhaltsangabe, Reimschema und Metrum',
  },
  {
    type: 'exam',
    subject: 'Ma',
    title: 'Klassenarbeit: Brüche',
    due: 9,
    author: 'Mia',
    details: 'Kürzen, Erweitern, Addieren und Textaufgaben',
  },
  { type: 'exam', subject: 'Fr', title: 'Vokabeltest', due: 12, author: 'Sofia', details: 'Unité 2 und 3' },
  { type: 'exam', subject: 'Bio', title: 'Test: Die Zelle', due: 14, author: 'Jonas' },
];

export function getDueDate(calendar: DemoCalendar, subject: string, due: DemoTask['due']): string {
  if (typeof due === 'number') {
    return getSchoolDay(calendar, due);
  }
  const hasLesson = (date: string): boolean => hasWeeklyLesson(subject, date);
  const nextLessonDate = getMatchingSchoolDay(calendar, 1, hasLesson);
  if (due === 'nextLesson') {
    return nextLessonDate;
  }
  return calendar.upcomingDates.slice(0, SCHOOL_DAYS_PER_WEEK).findLast(hasLesson) ?? nextLessonDate;
}
