import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { saveFeed } from '../../src/substitutions/feed/service.ts';
import { setLessonChange } from '../../src/substitutions/manualChanges.ts';
import { DEMO_FEED_URL } from '../fakeFeed.ts';
import type { DemoClass } from './demoClass.ts';

const TUESDAY = 2;

export async function seedSubstitutions(demoClass: DemoClass): Promise<void> {
  const { admin, classId } = demoClass;
  await saveFeed(admin, classId, { url: DEMO_FEED_URL, className: '7b' });

  const nextSchoolDays = [1, 2, 3, 4, 5].map((offset) => demoClass.getSchoolDay(offset));
  const date = nextSchoolDays.find((schoolDay) => getISODay(parseISO(schoolDay)) === TUESDAY);
  if (date) {
    const lesson = { date, periods: [6], subjectId: demoClass.getSubjectId('Ma') };
    await setLessonChange(admin, classId, {
      ...lesson,
      kind: 'room',
      room: 'PC 1',
      teacher: '',
      note: 'Wir arbeiten am Computer',
    });
  }
}
