import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** One line per weekday and one word per period. A slash separates lessons of one period; `:A` limits one to A weeks. */
const WEEK = [
  'Ma Ma En Bio Sp Sp',
  'De De Fr/La Fr/La Ge Ma Ku:A/Mu:B Ku:A/Mu:B',
  'Ph Ph Ma De En En',
  'En Ek De De Fr/La Bio Sp',
  'Ge Fr/La Ek Ma Ku Ku',
];

export const DEMO_LESSONS = WEEK.flatMap((line, dayIndex) =>
  line.split(' ').flatMap((cell, periodIndex) =>
    cell.split('/').map((lesson) => {
      const [shortName = '', weekType = 'all'] = lesson.split(':');
      return { weekday: dayIndex + 1, period: periodIndex + 1, shortName, weekType };
    }),
  ),
);

/** True if the subject `shortName` is taught on the weekday of `date` in both A and B weeks. */
export function hasWeeklyLesson(shortName: string, date: string): boolean {
  const weekday = getISODay(parseISO(date));
  return DEMO_LESSONS.some(
    (lesson) => lesson.shortName === shortName && lesson.weekday === weekday && lesson.weekType === 'all',
  );
}
