import { randomUUID } from 'node:crypto';
import { createGrade } from '../../src/grades/service.ts';
import { getSchoolYearStart } from '../../src/schoolCalendar/schoolDays.ts';
import type { DemoClass } from './demoClass.ts';

const MAX_HISTORY_SCHOOL_DAYS = 75;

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

export async function seedGrades(demoClass: DemoClass): Promise<void> {
  const { admin, member, classId, today } = demoClass;
  // All grades fall into the current school year, however young it is.
  const pastSchoolDays = Array.from({ length: MAX_HISTORY_SCHOOL_DAYS }, (_, index) => demoClass.getSchoolDay(-index))
    .filter((date) => getSchoolYearStart(date) === getSchoolYearStart(today))
    .sort();
  for (const [index, grade] of DEMO_GRADES.entries()) {
    const date = pastSchoolDays[Math.floor((index * pastSchoolDays.length) / DEMO_GRADES.length)] ?? today;
    await createGrade(admin, { ...grade, id: randomUUID(), classId, date });
    await createGrade(member, { ...grade, id: randomUUID(), classId, date, value: Math.ceil(grade.value) });
  }
}
