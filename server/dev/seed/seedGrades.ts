import { randomUUID } from 'node:crypto';
import { createGrade } from '../../src/grades/service.ts';
import { getSchoolYearStart } from '../../src/schoolCalendar/schoolDays.ts';
import { getSchoolDay, type DemoCalendar } from './demoCalendar.ts';
import type { DemoClass } from './demoClass.ts';

const HISTORY_SCHOOL_DAY_COUNT = 76;

/** Oldest first. */
const DEMO_GRADES = [
  { subject: 'Mathe', value: 3, weight: 2, label: 'Klassenarbeit: Zuordnungen' },
  { subject: 'Deutsch', value: 3, weight: 1, label: 'Diktat' },
  { subject: 'Englisch', value: 2, weight: 1, label: 'Vokabeltest Unit 1' },
  { subject: 'Biologie', value: 3, weight: 1, label: 'Heftführung' },
  { subject: 'Deutsch', value: 1.75, weight: 2, label: 'Klassenarbeit: Bericht' },
  { subject: 'Französisch', value: 2.25, weight: 2, label: 'Klassenarbeit: Unité 1' },
  { subject: 'Biologie', value: 2, weight: 2, label: 'Test: Ökosystem Wald' },
  { subject: 'Kunst', value: 1, weight: 1, label: 'Linolschnitt' },
  { subject: 'Französisch', value: 3, weight: 0.5, label: 'Vokabeltest' },
  { subject: 'Mathe', value: 2, weight: 1, label: 'Mündliche Mitarbeit' },
  { subject: 'Deutsch', value: 1, weight: 1, label: 'Buchvorstellung' },
  { subject: 'Englisch', value: 1.25, weight: 2, label: 'Klassenarbeit: Simple Past' },
];

/** The Grades screen shows one school year, so all grades fall into the one that holds most of the history. */
function listGradeDates(calendar: DemoCalendar): string[] {
  const medianDate = getSchoolDay(calendar, -HISTORY_SCHOOL_DAY_COUNT / 2);
  return calendar.pastDates
    .slice(-HISTORY_SCHOOL_DAY_COUNT)
    .filter((date) => getSchoolYearStart(date) === getSchoolYearStart(medianDate));
}

export async function seedGrades({ admin, member, classId, calendar }: DemoClass): Promise<void> {
  const dates = listGradeDates(calendar);
  for (const [index, grade] of DEMO_GRADES.entries()) {
    const date = dates[Math.floor((index * dates.length) / DEMO_GRADES.length)] ?? calendar.today;
    await createGrade(admin, { ...grade, id: randomUUID(), classId, date });
    await createGrade(member, { ...grade, id: randomUUID(), classId, date, value: Math.ceil(grade.value) });
  }
}
