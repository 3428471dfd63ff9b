const COURSE_SUFFIX = /\/ ([^,;]+)/;
const LIST_SEPARATOR = /[,;~+&]| und |(?<=\p{L})\/(?=\d+\p{L})/u;
const GRADE_RANGE = /^(\d+)(?:-(\d+))?$/;
const LETTER_GROUPS = /^(?:\d+[a-z](?:[-/]?[a-z])*)+$/;
// Without a separator, only ascending early letters list classes: 7abc does, but 10ma and 7bil are names.
const LETTER_LIST = /^a?b?c?d?e?f?g?h?$|^[a-z](?:\/[a-z])*$/;
const MAX_LISTED_CLASS_NAMES = 200;

const classNameCollator = new Intl.Collator('de', { numeric: true });

function normalizeClassName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^klassen? /, '')
    .replace(/(?<!\d)0+(?=\d)/g, '')
    .replace(/\s/g, '');
}

function splitClassList(classList: string): string[] {
  return classList
    .split(LIST_SEPARATOR)
    .map((item) => item.replace(COURSE_SUFFIX, '').replace(/[()]/g, '').trim())
    .filter((item) => /[\p{L}\d]/u.test(item));
}

/** Orders 7b and 7/2 by grade, then by letter or number. NaN for any other name. */
function getClassOrdinal(name: string): number {
  const [, grade, letter, number] = /^(\d+)(?:([a-z])|[/.](\d))$/.exec(name) ?? [];
  return Number(grade) * 100 + parseInt(letter ?? number ?? '', 36);
}

/** `7` or `5-7`. */
function isInGrades(item: string, name: string): boolean {
  const [, firstGrade, lastGrade = firstGrade] = GRADE_RANGE.exec(item) ?? [];
  const grade = parseInt(name);
  return Number(firstGrade) <= grade && grade <= Number(lastGrade);
}

/** `5a-7c` or `7/1-7/3`. */
function isInClassRange(item: string, name: string): boolean {
  const [firstName = '', lastName = ''] = item.split('-');
  const ordinal = getClassOrdinal(name);
  return getClassOrdinal(firstName) <= ordinal && ordinal <= getClassOrdinal(lastName);
}

/** `7abc`, `7ab8c`, `7a/b` or `7a-c`. */
function isInLetterGroups(item: string, name: string): boolean {
  const [, grade, letter] = /^(\d+)([a-z])$/.exec(name) ?? [];
  if (letter === undefined || !LETTER_GROUPS.test(item)) {
    return false;
  }
  return [...item.matchAll(/(\d+)(\D+)/g)].some(([, groupGrade, letters = '']) => {
    const [firstLetter = '', lastLetter] = letters.split('-');
    const hasLetter = lastLetter
      ? firstLetter <= letter && letter <= lastLetter
      : LETTER_LIST.test(letters) && letters.includes(letter);
    return groupGrade === grade && hasLetter;
  });
}

/** Whether a plan's class cell covers `className`. Ignores case, spaces and leading zeros; never matches a substring. */
export function includesClass(classList: string, className: string): boolean {
  const name = normalizeClassName(className);
  return splitClassList(classList)
    .map(normalizeClassName)
    .some(
      (item) => item === name || isInGrades(item, name) || isInClassRange(item, name) || isInLetterGroups(item, name),
    );
}

/** Returns `ma2` for `JG11/ ma2`, and an empty string without a course. */
export function readCourse(classList: string): string {
  return COURSE_SUFFIX.exec(classList)?.[1]?.trim() ?? '';
}

/** The distinct names in a file's class cells, for an admin to choose from. */
export function listClassNames(classLists: string[]): string[] {
  const names = new Set([...new Set(classLists)].flatMap(splitClassList));
  return [...names].sort((first, second) => classNameCollator.compare(first, second)).slice(0, MAX_LISTED_CLASS_NAMES);
}
