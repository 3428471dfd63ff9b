import { isTuesday } from 'date-fns/isTuesday';
import { parseISO } from 'date-fns/parseISO';
import { saveFeed } from '../../src/substitutions/feed/service.ts';
import { setLessonChange } from '../../src/substitutions/manualChanges.ts';
import { DEMO_FEED_URL } from '../fakeFeed.ts';
import { getMatchingSchoolDay } from './demoCalendar.ts';
import type { DemoClass } from './demoClass.ts';

export async function seedSubstitutions(demoClass: DemoClass): Promise<void> {
  const { admin, classId, calendar } = demoClass;
  await saveFeed(admin, classId, { url: DEMO_FEED_URL, className: '7b' });
  await setLessonChange(admin, classId, {
    date: getMatchingSchoolDay(calendar, 1, (date) => isTuesday(parseISO(date))),
    periods: [6],
    subjectId: demoClass.getSubjectId('Ma'),
    kind: 'room',
    room: 'PC 1',
    teacher: '',
    note: 'Wir arbeiten am Computer',
  });
}
