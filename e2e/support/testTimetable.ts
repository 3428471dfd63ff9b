import { randomUUID } from 'node:crypto';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import type { TestClass } from './testData';

type SlotInput = Omit<Schemas['SlotEdit'], 'id'>;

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
