import { describe, expect, it } from 'vitest';
import { normalizeCell } from './cellText.ts';
import { includesClass, listClassNames, readCourse } from './classNames.ts';
import { parsePlanDate, parseWeekdayDate } from './dates.ts';
import { parsePeriods } from './periods.ts';

describe('includesClass', () => {
  it.each(
    '07B|07 B|7a, 7b|7a,7b|7a~7b|7a 7b|7a/7b|7a/b|7abc|6c7ab|7a-c|7|5-7|5a-7c|(7b)|(7a, 7b)|7a-c/ fr1|Klasse 7b'.split(
      '|',
    ),
  )('finds 7b in %s', (classList) => {
    expect(includesClass(classList, '7b')).toBe(true);
  });

  it.each('17B|7/2|07B1|7ac|7a8b|7c-9a|5a-7a|7c-e|8|5-6|7bil|Q1|EF|JG11|JG11/ 7b|---|'.split('|'))(
    'does not find 7b in "%s"',
    (classList) => {
      expect(includesClass(classList, '7b')).toBe(false);
    },
  );

  it.each([
    ['7/2', '7/2/ fr1'],
    ['7/2', '7/1-7/3'],
    ['7/2', '7'],
    ['JG11', 'JG11/ ma2'],
    ['q1', 'EF, Q1'],
    ['5e1', '05E1'],
  ])('finds %s in %s', (className, classList) => {
    expect(includesClass(classList, className)).toBe(true);
  });
});

it('reads the course after a slash and a space', () => {
  expect(readCourse('7/2/ fr1')).toBe('fr1');
});

it('lists class names in numeric order', () => {
  expect(listClassNames(['10a', '(7a, 7b)', '7b', '-----'])).toEqual(['7a', '7b', '10a']);
});

describe('parsePeriods', () => {
  it.each([
    ['3', [3]],
    ['3.', [3]],
    ['3. Std.', [3]],
    ['3,00', [3]],
    ['3 - 4', [3, 4]],
    ['3.–5.', [3, 4, 5]],
    ['3./4.', [3, 4]],
    ['3+4', [3, 4]],
    ['1, 3', [1, 3]],
    ['2/3', []],
    ['0', []],
    ['0 - 1', [1]],
    ['12-14', [12]],
    ['03. Apr', undefined],
    ['7:45', undefined],
    ['4-3', undefined],
    ['', undefined],
  ])('reads "%s" as %j', (text, expected) => {
    expect(parsePeriods(text)).toEqual(expected);
  });
});

describe('parsePlanDate on 2026-12-30', () => {
  it.each([
    ['18.1.2027 Montag, Woche A (Seite 1 / 2)', '2027-01-18'],
    ['Dienstag 09.03.2027', '2027-03-09'],
    ['Mittwoch, 24. Februar 2027 (B-Woche)', '2027-02-24'],
    ['4.1.', '2027-01-04'],
    ['18.12.', '2026-12-18'],
    ['4.1.27', '2027-01-04'],
    ['04. Jan', '2027-01-04'],
    ['04-Jan-27', '2027-01-04'],
    ['Jan 4, 2027', '2027-01-04'],
    ['2027-01-04T00:00:00', '2027-01-04'],
    ['46391', '2027-01-04'],
    ['04/01/2027', '2027-01-04'],
    ['1/4/2027', '2027-01-04'],
    ['5.1. Montag', '2026-01-05'],
  ])('reads "%s" as %s', (text, expected) => {
    expect(parsePlanDate(text, '2026-12-30')).toBe(expected);
  });

  it.each(['31.2.2027', '05/06/2027', 'Stand: 18.01.2027 07:12', 'morgen'])('finds no date in "%s"', (text) => {
    expect(parsePlanDate(text, '2026-12-30')).toBeUndefined();
  });
});

it.each([
  ['Mo', '2027-01-08', '2027-01-04'],
  ['Freitag', '2027-01-04', '2027-01-08'],
  ['Mo.', '2027-01-10', '2027-01-11'],
])('dates the weekday %s on %s as %s', (weekday, referenceDate, expected) => {
  expect(parseWeekdayDate(weekday, referenceDate)).toBe(expected);
});

it('removes characters that PostgreSQL cannot store from a cell', () => {
  expect(normalizeCell(' a\0b\ud800\u00a0')).toBe('a b');
});
