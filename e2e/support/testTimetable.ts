import { randomUUID } from 'node:crypto';
import { WEEKDAYS } from '@/domain/timetable/week';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { MONDAY, PERIOD_TIMES } from '@/test/timetableBuilders';
import type { TestClass } from './testData';

type SlotInput = Omit<Schemas['SlotEdit'], 'id'>;
type ChangeInput = Omit<Schemas['LessonChange'], 'date' | 'periods' | 'subjectId'>;

const COURSE_SUBJECTS = [
  'Mathe',
  'Deutsch',
  'Englisch',
  'Biologie',
  'Geschichte',
  'Physik',
  'Kunst',
  'Erdkunde',
  'Sport',
  'Chemie',
];
const COURSE_LABELS = ['LK', 'GK 1', 'GK 2', 'GK 3'];
const TEACHERS = ['Falk', 'Lindner', 'Jäger', 'Olt', 'Yilmaz', 'Krause', 'Sommer'];

export async function createTestSlots({ admin, classId }: TestClass, slots: SlotInput[]): Promise<void> {
  const edits = slots.map((slot) => ({ ...slot, id: randomUUID() }));
  await admin.api.PATCH('/classes/{classId}/timetable-slots', { params: { path: { classId } }, body: { edits } });
}

/** Creates 40 courses in 10 groups of 4 parallel ones, each with a double and a single lesson. */
export async function createCourseTimetable(testClass: TestClass): Promise<void> {
  const { admin, classId } = testClass;
  const slots: SlotInput[] = [];
  for (const [subjectIndex, subjectName] of COURSE_SUBJECTS.entries()) {
    for (const [labelIndex, label] of COURSE_LABELS.entries()) {
      const teacher = TEACHERS[(subjectIndex + 2 * labelIndex) % TEACHERS.length];
      const body = { id: randomUUID(), classId, name: `${subjectName} ${label}`, teacher, room: `B ${labelIndex + 1}` };
      const { id: subjectId } = await unwrapData(admin.api.POST('/subjects', { body }));
      const groupIndex = (subjectIndex + labelIndex) % COURSE_SUBJECTS.length;
      const periods = groupIndex < 5 ? [1, 2, 5] : [3, 4, 6];
      slots.push(...periods.map((period) => ({ subjectId, period, weekday: (groupIndex % 5) + 1 })));
    }
  }
  await createTestSlots(testClass, slots);
}

/** Creates five equal days with two parallel lessons, and every kind of change on `MONDAY`. */
export async function createChangedTimetable(testClass: TestClass): Promise<void> {
  const { admin, classId, subjects } = testClass;
  const params = { path: { classId } };
  const lessons: { name: string; periods: number[]; change?: ChangeInput }[] = [
    { name: 'Maths', periods: [1, 2], change: { kind: 'teacher', teacher: 'Roth', note: 'Geodreieck mitbringen' } },
    { name: 'English', periods: [3], change: { kind: 'room', room: 'B 12' } },
    { name: 'Art', periods: [4], change: { kind: 'cancelled' } },
    { name: 'Music', periods: [4] },
    { name: 'PE', periods: [5], change: { kind: 'moved', target: { date: '2027-01-12', period: 6 } } },
  ];
  await admin.api.PUT('/classes/{classId}/period-schedule', { params, body: { periods: PERIOD_TIMES } });
  for (const { name, periods, change } of lessons) {
    const subjectId = subjects.find((subject) => subject.name === name)?.id ?? '';
    const slots = WEEKDAYS.flatMap((weekday) =>
      periods.map((period) => ({ subjectId, weekday, period, room: 'A 104', teacher: 'Falk' })),
    );
    await createTestSlots(testClass, slots);
    if (change) {
      const body = { ...change, date: MONDAY, periods, subjectId };
      await admin.api.PUT('/classes/{classId}/lesson-changes', { params, body });
    }
  }
}
