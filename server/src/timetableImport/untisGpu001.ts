import { includesClass, listClassNames } from '../substitutions/notation/classNames.ts';
import { MAX_PERIOD } from '../time/periods.ts';
import type { ParsedLesson, ParsedTimetable } from './schemas.ts';

const INTEGER = /^\d+([.,]0+)?$/;

function isLessonRecord([lessonNumber = '', , , , , weekday = '', period = '']: string[]): boolean {
  return [lessonNumber, weekday, period].every((field) => INTEGER.test(field));
}

function getClassList(fields: string[]): string {
  return fields[1] ?? '';
}

function readLesson([, , teacher = '', subject = '', room = '', weekday = '', period = '']: string[]): ParsedLesson {
  const position = { weekday: parseInt(weekday), period: parseInt(period) };
  return { ...position, subject, teacher, room: room.replaceAll('~', ', '), weekType: 'all' };
}

/** The file has no header and lists every lesson of the school. It holds neither times nor A/B weeks. */
export function parseUntisGpu001(records: string[][], className: string): ParsedTimetable | undefined {
  const lessonRecords = records.filter(isLessonRecord);
  if (lessonRecords.length === 0) {
    return undefined;
  }
  const classLessons = lessonRecords
    .filter((fields) => includesClass(getClassList(fields), className))
    .map(readLesson)
    .filter(({ subject }) => subject !== '');
  const lessons = classLessons.filter(
    ({ weekday, period }) => weekday >= 1 && weekday <= 5 && period >= 1 && period <= MAX_PERIOD,
  );
  return {
    format: 'untis-gpu001',
    classNames: listClassNames(lessonRecords.map(getClassList)),
    lessons,
    periodTimes: null,
    skippedLessonCount: classLessons.length - lessons.length,
  };
}
