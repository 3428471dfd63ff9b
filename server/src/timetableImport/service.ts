import { userCollection } from '../auth/collections.ts';
import type { UserContext } from '../dependencies.ts';
import { subjectCollection } from '../subjects/collections.ts';
import { findOrCreateSubject, requireSubjectsInClass, selectClassSubjects } from '../subjects/service.ts';
import type { SubjectRow } from '../subjects/tables.ts';
import { isSameName } from '../substitutions/matching/subjectNames.ts';
import { loadPlanSettings } from '../substitutions/planSettings.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { savePeriodTimes, selectPeriodTimes } from '../timetable/periodTimes.ts';
import { periodScheduleInputSchema, type SlotFields } from '../timetable/schemas.ts';
import { replaceClassSlots, requireSlotCountWithinLimit } from '../timetable/slots.ts';
import type { PeriodTime } from '../timetable/tables.ts';
import { buildCourses } from './courses.ts';
import type { ImportedCourse, TimetableImport, TimetablePreview } from './schemas.ts';
import { timetableParser } from './timetableParser.ts';

const MAX_FEED_NAMES = 20;

/** The caller checks the role. */
export async function previewTimetable(
  { db, userId }: UserContext,
  classId: string,
  bytes: Buffer,
  requestedClassName: string | undefined,
): Promise<TimetablePreview> {
  const className = requestedClassName ?? (await loadPlanSettings(db, classId)).className;
  const { lessons, ...timetable } = await timetableParser.parse({ bytes, className }, userId);
  requireSlotCountWithinLimit(lessons.length);
  const { locale } = await getRow(db, userCollection, userId);
  return { ...timetable, className, courses: buildCourses(lessons, await selectClassSubjects(db, classId), locale) };
}

function findMostFrequent(values: string[]): string {
  const countValue = (value: string): number => values.filter((other) => other === value).length;
  return [...new Set(values)].filter(Boolean).sort((first, second) => countValue(second) - countValue(first))[0] ?? '';
}

/** Fills in the teacher and room that a subject lacks, and records the file's name for it, which the feed uses too. */
async function saveCourseSubject(write: Write, classId: string, course: ImportedCourse): Promise<SubjectRow> {
  const { planName, subjectId, name, slots } = course;
  const subject = subjectId
    ? await getRow(write.tx, subjectCollection, subjectId)
    : await findOrCreateSubject(write, classId, { name });
  const isNameKnown = [subject.name, ...subject.feedNames].some((knownName) => isSameName(knownName, planName));
  return write.update(subjectCollection, subject, {
    teacher: subject.teacher || findMostFrequent(slots.map(({ teacher }) => teacher)),
    room: subject.room || findMostFrequent(slots.map(({ room }) => room)),
    feedNames: isNameKnown ? subject.feedNames : [...subject.feedNames, planName].slice(-MAX_FEED_NAMES),
    archived: false,
    version: subject.version + 1,
  });
}

/** Keeps the class's later periods if they still follow the imported ones. */
async function mergePeriodTimes(write: Write, classId: string, importedTimes: PeriodTime[]): Promise<void> {
  const laterTimes = (await selectPeriodTimes(write.tx, classId)).slice(importedTimes.length);
  const mergedSchedule = periodScheduleInputSchema.safeParse({ periods: [...importedTimes, ...laterTimes] }).data;
  await savePeriodTimes(write, classId, mergedSchedule?.periods ?? importedTimes);
}

/** Replaces the class's timetable and creates missing subjects, in one transaction. */
export function importTimetable(context: UserContext, classId: string, input: TimetableImport): Promise<void> {
  return runWrite(context, [classId], async (write) => {
    requireRole(await loadAccess(write.tx, context.userId), classId, ['admin']);
    const subjectIds = input.courses.flatMap(({ subjectId }) => subjectId ?? []);
    await requireSubjectsInClass(write.tx, classId, subjectIds);

    const slots: SlotFields[] = [];
    for (const course of input.courses) {
      const subject = await saveCourseSubject(write, classId, course);
      for (const { room, teacher, ...position } of course.slots) {
        // An empty value follows the subject when an admin changes it later.
        const overrides = {
          room: room === subject.room ? '' : room,
          teacher: teacher === subject.teacher ? '' : teacher,
        };
        slots.push({ ...position, ...overrides, subjectId: subject.id });
      }
    }
    await replaceClassSlots(write, classId, slots);
    if (input.periodTimes) {
      await mergePeriodTimes(write, classId, input.periodTimes);
    }
  });
}
