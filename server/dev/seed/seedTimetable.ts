import { randomUUID } from 'node:crypto';
import { setWeekRotation } from '../../src/schoolCalendar/service.ts';
import { setHiddenSubjects } from '../../src/subjects/selections.ts';
import { createSubject, updateSubject } from '../../src/subjects/service.ts';
import { runWrite } from '../../src/sync/runWrite.ts';
import { setPeriodTimes } from '../../src/timetable/periodTimes.ts';
import { slotFieldsSchema, type SlotFields } from '../../src/timetable/schemas.ts';
import { replaceClassSlots } from '../../src/timetable/slots.ts';
import type { PeriodTime } from '../../src/timetable/tables.ts';
import { getSchoolDay } from './demoCalendar.ts';
import type { DemoClass } from './demoClass.ts';
import { DEMO_LESSONS } from './demoLessons.ts';

const PERIOD_TIMES: PeriodTime[] = [
  { startTime: '08:00', endTime: '08:45' },
  { startTime: '08:50', endTime: '09:35' },
  { startTime: '09:50', endTime: '10:35' },
  { startTime: '10:40', endTime: '11:25' },
  { startTime: '11:45', endTime: '12:30' },
  { startTime: '12:35', endTime: '13:20' },
  { startTime: '14:00', endTime: '14:45' },
  { startTime: '14:50', endTime: '15:35' },
];

const SUBJECT_DEFAULTS = {
  Ma: { teacher: 'Falk', room: 'A 104' },
  De: { teacher: 'Lindner', room: 'A 104' },
  En: { teacher: 'Jäger', room: 'A 104' },
  Sp: { teacher: 'Wemmer', room: 'Halle' },
  Fr: { teacher: 'Dubois', room: 'C 3' },
  Bio: { teacher: 'Olt', room: 'N 2' },
  Ge: { teacher: 'Yilmaz', room: 'A 104' },
  Ku: { teacher: 'Sommer', room: 'K 1' },
  Ek: { teacher: 'Petersen', room: 'A 104' },
  Ph: { teacher: 'Krause', room: 'N 5' },
  Mu: { teacher: 'Vogel', room: 'M 2' },
};

function buildSlots(getSubjectId: (shortName: string) => string): SlotFields[] {
  return DEMO_LESSONS.map(({ shortName, ...position }) =>
    slotFieldsSchema.parse({ ...position, subjectId: getSubjectId(shortName) }),
  );
}

export async function seedTimetable(demoClass: DemoClass): Promise<void> {
  const { admin, member, parent, classId } = demoClass;
  for (const [shortName, defaults] of Object.entries(SUBJECT_DEFAULTS)) {
    await updateSubject(admin, demoClass.getSubjectId(shortName), { version: 1, ...defaults });
  }
  const latinFields = { name: 'Latein', shortName: 'La', colorIndex: 11, teacher: 'Römer', room: 'C 4' };
  const latin = await createSubject(admin, { ...latinFields, id: randomUUID(), classId });

  await setPeriodTimes(admin, classId, PERIOD_TIMES);
  const anchorDate = getSchoolDay(demoClass.calendar, 1);
  await setWeekRotation(admin, classId, { mode: 'everyWeek', anchorDate, anchorWeekType: 'A' });
  const slots = buildSlots((shortName) => (shortName === 'La' ? latin.id : demoClass.getSubjectId(shortName)));
  await runWrite(admin, [classId], (write) => replaceClassSlots(write, classId, slots));

  for (const user of [admin, member, parent]) {
    await setHiddenSubjects(user, classId, [latin.id]);
  }
}
