import { and, eq, or, inArray } from 'drizzle-orm';
import { userCollection } from '../auth/collections.ts';
import type { Locale } from '../auth/tables.ts';
import { classCollection } from '../classes/collections.ts';
import type { Queryable } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { eventCollection } from '../events/collections.ts';
import { events } from '../events/tables.ts';
import { schoolFreeDayCollection } from '../schoolCalendar/collections.ts';
import { loadSchoolCalendar } from '../schoolCalendar/service.ts';
import { schoolFreeDays } from '../schoolCalendar/tables.ts';
import { subjectSelectionCollection } from '../subjects/collections.ts';
import { selectClassSubjects } from '../subjects/service.ts';
import type { ClassAccess } from '../sync/access.ts';
import { getRow, selectRows, selectRowsById } from '../sync/collection.ts';
import { taskCollection } from '../tasks/collections.ts';
import { tasks } from '../tasks/tables.ts';
import { convertEvent, convertHoliday, convertTask, type CalendarEntry } from './entries.ts';

export interface ExportedCalendar {
  classId: string;
  name: string;
  /** In id order, which keeps the ETag stable. */
  entries: CalendarEntry[];
}

async function loadEventEntries(db: Queryable, access: ClassAccess, locale: Locale): Promise<CalendarEntry[]> {
  const { userId, classId, schoolId } = access;
  const isOfClass = and(inArray(events.scopeId, [classId, userId]), eq(events.classId, classId));
  const isVisible = or(isOfClass, eq(events.scopeId, schoolId));
  const rows = await selectRows(db, eventCollection, and(isVisible, eq(events.deleted, false)));
  return rows.map((event) => convertEvent(event, locale));
}

async function loadTaskEntries(
  db: Queryable,
  { userId, classId }: ClassAccess,
  locale: Locale,
): Promise<CalendarEntry[]> {
  const [selection] = await selectRowsById(db, subjectSelectionCollection, userId, [classId]);
  const hiddenSubjectIds = selection?.hiddenSubjectIds ?? [];
  const takenSubjects = (await selectClassSubjects(db, classId)).filter(({ id }) => !hiddenSubjectIds.includes(id));
  const subjectNamesById = new Map(takenSubjects.map(({ id, name }) => [id, name]));
  const isOfClass = and(inArray(tasks.scopeId, [classId, userId]), eq(tasks.classId, classId));
  const rows = await selectRows(db, taskCollection, and(isOfClass, eq(tasks.deleted, false)));
  return rows.flatMap((task) => {
    const subjectName = subjectNamesById.get(task.subjectId);
    return subjectName === undefined ? [] : convertTask(task, subjectName, locale);
  });
}

async function loadHolidayEntries(
  { db, clock }: Dependencies,
  classId: string,
  locale: Locale,
): Promise<CalendarEntry[]> {
  const { holidays } = await loadSchoolCalendar(db, classId, clock.now());
  const isOfClass = and(eq(schoolFreeDays.scopeId, classId), eq(schoolFreeDays.deleted, false));
  const freeDays = await selectRows(db, schoolFreeDayCollection, isOfClass);
  return [
    ...holidays.map((holiday) => convertHoliday(holiday, locale === 'en' ? holiday.englishName : holiday.name, locale)),
    ...freeDays.map((freeDay) => convertHoliday(freeDay, freeDay.name, locale)),
  ];
}

/** Loads what one member sees of their class, in their language. */
export async function loadCalendar(dependencies: Dependencies, access: ClassAccess): Promise<ExportedCalendar> {
  const { db } = dependencies;
  const { userId, classId } = access;
  const { locale } = await getRow(db, userCollection, userId);
  const schoolClass = await getRow(db, classCollection, classId);
  const entries = [
    ...(await loadEventEntries(db, access, locale)),
    ...(await loadTaskEntries(db, access, locale)),
    ...(await loadHolidayEntries(dependencies, classId, locale)),
  ];
  entries.sort((first, second) => (first.id < second.id ? -1 : 1));
  return { classId, name: `Ranzen ${schoolClass.name}`, entries };
}
