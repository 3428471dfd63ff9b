import { getSchoolYear } from './schoolCalendar';

// A longer number is a year, as in "Abi 2029".
const MAX_GRADE_DIGIT_COUNT = 2;

/** Increments the first number in `name`: "7b" gives "8b", and "Q1" gives "Q2". */
export function suggestNextClassName(name: string): string {
  return name.replace(/\d+/, (digits) =>
    digits.length > MAX_GRADE_DIGIT_COUNT ? digits : String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

/** Returns the school year after `schoolYear`, or that of `today` for a class that has fallen further behind. */
export function getNextSchoolYear(schoolYear: string, today: string): string {
  const followingYear = getSchoolYear(`${parseInt(schoolYear, 10)}-08-01`, 1);
  const currentYear = getSchoolYear(today);
  return followingYear > currentYear ? followingYear : currentYear;
}
