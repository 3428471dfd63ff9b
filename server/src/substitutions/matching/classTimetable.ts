import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { Queryable } from '../../database/database.ts';
import { loadSchoolCalendar } from '../../schoolCalendar/service.ts';
import { selectClassSubjects } from '../../subjects/service.ts';
import type { SubjectRow } from '../../subjects/tables.ts';
import { selectClassSlots } from '../../timetable/slots.ts';

export interface ScheduledLesson {
  subjectId: string;
  teacher: string;
}

/** A class's regular lessons by date, without substitutions. */
export interface ClassTimetable {
  subjects: SubjectRow[];
  isSchoolDay(date: string): boolean;
  listLessons(date: string, period: number): ScheduledLesson[];
}

export async function loadClassTimetable(db: Queryable, classId: string, now: Date): Promise<ClassTimetable> {
  const subjects = await selectClassSubjects(db, classId);
  const slots = await selectClassSlots(db, classId);
  const { schoolDays } = await loadSchoolCalendar(db, classId, now);
  const weekTypesByDate = new Map(schoolDays.map(({ date, weekType }) => [date, weekType]));
  const teachersBySubjectId = new Map(subjects.map(({ id, teacher }) => [id, teacher]));
  return {
    subjects,
    isSchoolDay: (date) => weekTypesByDate.has(date),
    listLessons(date, period) {
      const weekday = getISODay(parseISO(date));
      const weekType = weekTypesByDate.get(date);
      return slots
        .filter((slot) => slot.weekday === weekday && slot.period === period)
        .filter((slot) => !weekType || slot.weekType === 'all' || slot.weekType === weekType)
        .map(({ subjectId, teacher }) => ({
          subjectId,
          teacher: teacher || (teachersBySubjectId.get(subjectId) ?? ''),
        }));
    },
  };
}
