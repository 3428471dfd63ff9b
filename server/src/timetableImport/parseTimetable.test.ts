import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { buildCourses } from './courses.ts';
import samples from './fixtures/expected.json' with { type: 'json' };
import { parseTimetable } from './parseTimetable.ts';

function parseText(text) {
  return parseTimetable(Buffer.from(text), '7b');
}

it.each(Object.entries(samples.files))('reads the sample %s', (fileName, { expected }) => {
  const bytes = readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));

  const { lessons, periodTimes } = parseTimetable(bytes, samples.className);

  const slots = lessons.map((lesson) => {
    const { startTime: start, endTime: end } = periodTimes?.[lesson.period - 1] ?? {};
    return { ...lesson, start, end };
  });
  expect(new Set(slots)).toEqual(new Set(expected.map((slot) => ({ room: '', teacher: '', ...slot }))));
});

describe('a CSV grid', () => {
  it.each([
    ['commas', 'Stunde,Zeit,Montag,Dienstag\n1,7:45-8:30,,Mathe'],
    ['a title, an empty column and empty rows', ';Stundenplan 7b;;;\n;;;;\n;Std.;Zeit;Mo.;Di.\n;1.;7.45 - 8.30;;Mathe'],
    ['time columns with seconds', 'von;bis;Stunde;MO;DI\r\n07:45:00;08:30:00;1;-;Mathe\r\n'],
    ['English headers', 'Period\tStart\tEnd\tMonday\tTuesday\n1\t7:45 AM\t8:30 AM\t\tMathe'],
    ['the time in the period cell', ';Montag;Dienstag\n"1. Stunde\n(7:45 - 8:30)";;Mathe'],
  ])('is read with %s', (_variant, text) => {
    expect(parseText(text)).toMatchObject({
      lessons: [{ weekday: 2, period: 1, subject: 'Mathe' }],
      periodTimes: [{ startTime: '07:45', endTime: '08:30' }],
    });
  });

  it.each([
    ['Englisch / Latein', [{ subject: 'Englisch' }, { subject: 'Latein' }]],
    ['Politik/Wirtschaft', [{ subject: 'Politik/Wirtschaft' }]],
    [
      'Kunst (A) / B: Musik',
      [
        { subject: 'Kunst', weekType: 'A' },
        { subject: 'Musik', weekType: 'B' },
      ],
    ],
    ['Mittagspause', []],
  ])('reads the cell "%s"', (cell, expected) => {
    expect(parseText(`Stunde;Mo;Di\n1;${cell};`).lessons).toMatchObject(expected);
  });

  it('repeats a row for each of its periods', () => {
    expect(parseText('Stunde;Mo;Di\n1-2;Mathe;').lessons).toMatchObject([{ period: 1 }, { period: 2 }]);
  });

  it('counts the lessons that the timetable has no cell for', () => {
    expect(parseText('Stunde;Fr;Sa\n0;Chor;\n1;Mathe;Sport').skippedLessonCount).toBe(2);
  });

  it.each([
    ['timetable_unreadable_period', 'Stunde;Mo;Di\nerste;Mathe;Sport'],
    ['timetable_unrecognized', 'Tag;1;2\nMontag;Mathe;Sport'],
    ['timetable_unrecognized', ''],
  ])('fails with %s for %j', (code, text) => {
    expect(() => parseText(text)).toThrow(expect.objectContaining({ code }));
  });
});

describe('courses of a GPU001 file', () => {
  it('are separate for teachers who teach one subject at the same time', () => {
    const { lessons } = parseText('1;"7b";"Wem";"SP";"H1";1;1;;\n2;"7b";"Olt";"SP";"H2";1;1;;');

    expect(buildCourses(lessons, [], 'de').map(({ name }) => name)).toEqual(['Sport Wem', 'Sport Olt']);
  });

  it('are one for teachers who share a room', () => {
    const { lessons } = parseText('1;"7b";"Wem";"M";"211";1;1;;\n1;"7b";"Olt";"M";"211";1;1;;');

    expect(buildCourses(lessons, [], 'de')).toMatchObject([{ name: 'Mathe', slots: [{ teacher: 'Wem, Olt' }] }]);
  });
});
