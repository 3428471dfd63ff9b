import { randomUUID } from 'node:crypto';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { createGrade } from '../../src/grades/service.ts';
import { getSchoolYearStart } from '../../src/schoolCalendar/schoolDays.ts';
import { addPlainDays } from '../../src/time/plainDate.ts';
import type { DemoClass } from './demoClass.ts';

const MAX_HISTORY_DAYS = 120;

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

export async function seedGrades({ admin, member, classId, today }: DemoClass): Promise<void> {
  // All grades fall into the current school year, however young it is.
  const schoolYearAgeDays = differenceInCalendarDays(parseISO(today), parseISO(`${getSchoolYearStart(today)}-08-01`));
  const intervalDays = Math.min(MAX_HISTORY_DAYS, schoolYearAgeDays) / DEMO_GRADES.length;
  for (const [index, grade] of DEMO_GRADES.entries()) {
    const date = addPlainDays(today, -Math.floor((DEMO_GRADES.length - index) * intervalDays));
    await createGrade(admin, { ...grade, id: randomUUID(), classId, date });
    await createGrade(member, { ...grade, id: randomUUID(), classId, date, value: Math.ceil(grade.value) });
  }
}
