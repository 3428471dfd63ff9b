import { GERMAN_ID, MATHS_ID } from '@/test/builders';
import { buildTimetable, MONDAY } from '@/test/timetableBuilders';
import { listChangedLessons, listLessons } from './dayLessons';

const listMondayLessons = (...args) => listLessons(buildTimetable(...args), { date: MONDAY, weekType: 'A' });
const DOUBLE_LESSON = [{ period: 1 }, { period: 2 }];

describe('slots', () => {
  it("takes a lesson's defaults from its period and subject", () => {
    expect(listMondayLessons([{}])).toMatchObject([
      { time: { startTime: '08:00', endTime: '08:45' }, room: 'A 104', teacher: 'Falk' },
    ]);
  });

  it("prefers a slot's own values", () => {
    const slot = { room: 'B 12', teacher: 'Roth', startTime: '07:30', endTime: '08:15' };

    expect(listMondayLessons([slot])).toMatchObject([
      { time: { startTime: '07:30', endTime: '08:15' }, room: 'B 12', teacher: 'Roth' },
    ]);
  });

  it('invents no time for a period without one', () => {
    expect(listMondayLessons([{ period: 9 }])[0].time).toBeUndefined();
  });

  it.each([
    ['another weekday', { weekday: 2 }],
    ['the other week letter', { weekType: 'B' }],
  ])('leaves out a slot of %s', (_description, slot) => {
    expect(listMondayLessons([slot])).toEqual([]);
  });

  it('leaves out a hidden subject', () => {
    const lessons = listMondayLessons([{}, { subjectId: GERMAN_ID }], [], { hiddenSubjectIds: new Set([MATHS_ID]) });

    expect(lessons).toMatchObject([{ subjectId: GERMAN_ID }]);
  });
});

describe('merging', () => {
  it('merges equal neighbors', () => {
    expect(listMondayLessons(DOUBLE_LESSON)).toMatchObject([
      { firstPeriod: 1, lastPeriod: 2, time: { startTime: '08:00', endTime: '09:35' } },
    ]);
  });

  it('merges each of two parallel double lessons', () => {
    const slots = [...DOUBLE_LESSON, ...DOUBLE_LESSON.map((slot) => ({ ...slot, subjectId: GERMAN_ID }))];

    expect(listMondayLessons(slots)).toMatchObject([
      { subjectId: MATHS_ID, lastPeriod: 2 },
      { subjectId: GERMAN_ID, lastPeriod: 2 },
    ]);
  });

  it.each([
    ['in different rooms', { period: 2, room: 'B 12' }],
    ['with a free period between them', { period: 3 }],
  ])('keeps lessons apart %s', (_description, secondSlot) => {
    expect(listMondayLessons([{}, secondSlot])).toHaveLength(2);
  });

  it('splits a double lesson when one half is cancelled', () => {
    expect(listMondayLessons(DOUBLE_LESSON, [{ period: 2 }])).toMatchObject([
      { lastPeriod: 1, change: undefined },
      { firstPeriod: 2, change: { kind: 'cancelled' } },
    ]);
  });

  it('merges two cancelled halves', () => {
    expect(listMondayLessons(DOUBLE_LESSON, DOUBLE_LESSON)).toHaveLength(1);
  });
});

describe('substitutions', () => {
  it("applies only to its own subject's lesson", () => {
    expect(listMondayLessons([{}, { subjectId: GERMAN_ID }], [{ subjectId: GERMAN_ID }])).toMatchObject([
      { subjectId: MATHS_ID, change: undefined },
      { subjectId: GERMAN_ID, change: { kind: 'cancelled' } },
    ]);
  });

  it("applies only to the named teacher's group of a subject", () => {
    expect(listMondayLessons([{}, { teacher: 'Roth' }], [{ originalTeacher: 'Roth' }])).toMatchObject([
      { teacher: 'Falk', change: undefined },
      { teacher: 'Roth', change: { kind: 'cancelled' } },
    ]);
  });

  it('keeps the planned room beside the new one', () => {
    expect(listMondayLessons([{}], [{ kind: 'room', room: 'B 12' }])).toMatchObject([
      { room: 'B 12', teacher: 'Falk', planned: { room: 'A 104' } },
    ]);
  });

  it('drops the usual teacher when the substitute has no name', () => {
    expect(listMondayLessons([{}], [{ kind: 'teacher' }])[0].teacher).toBe('');
  });

  it("gives a moved lesson its own subject's room", () => {
    expect(listMondayLessons([{}], [{ kind: 'moved', replacementSubjectId: GERMAN_ID }])).toMatchObject([
      { subjectId: GERMAN_ID, room: 'A 105', planned: { subjectId: MATHS_ID } },
    ]);
  });

  it("names an unknown replacement subject with the plan's text", () => {
    expect(listMondayLessons([{}], [{ kind: 'teacher', subject: 'WiPo', originalSubject: 'Ma' }])).toMatchObject([
      { subjectId: null, unknownSubjectName: 'WiPo' },
    ]);
  });

  it('shows an entry that matches no slot as an extra lesson', () => {
    const lessons = listMondayLessons([{}], [{ kind: 'teacher', subjectId: null, subject: 'Chor' }]);

    expect(lessons[1]).toMatchObject({ unknownSubjectName: 'Chor', change: { kind: 'extra' } });
  });

  it('leaves out an entry of a hidden subject', () => {
    expect(listMondayLessons([{}], [{}], { hiddenSubjectIds: new Set([MATHS_ID]) })).toEqual([]);
  });

  it('lets a manual entry override the feed', () => {
    const lessons = listMondayLessons([{}], [{ source: 'manual' }, { kind: 'teacher', teacher: 'Roth' }]);

    expect(lessons).toMatchObject([{ change: { kind: 'cancelled' } }]);
  });

  it('does not cancel a lesson that the same source also lists as taking place', () => {
    const lessons = listMondayLessons([{}], [{ kind: 'room', room: 'B 12' }, { kind: 'cancelled' }]);

    expect(lessons).toMatchObject([{ change: { kind: 'room' } }]);
  });
});

describe('listChangedLessons', () => {
  const schoolDays = [MONDAY, '2027-01-18'].map((date) => ({ date, weekType: null }));

  it('omits unchanged lessons', () => {
    const timetable = buildTimetable(DOUBLE_LESSON, [{ period: 2 }]);

    expect(listChangedLessons(timetable, schoolDays, MONDAY)).toMatchObject([{ date: MONDAY, firstPeriod: 2 }]);
  });

  it.each([
    ['before startDate', MONDAY],
    ['on a day without school', '2027-01-25'],
  ])('omits a change %s', (_description, date) => {
    expect(listChangedLessons(buildTimetable([{}], [{ date }]), schoolDays, '2027-01-12')).toEqual([]);
  });
});
