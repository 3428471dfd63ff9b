import type { Schemas } from '@/services/api/types';

type SchoolCalendar = Schemas['SchoolCalendar'];

/** Undefined past the end of the bundled holiday data. */
export function getNextSchoolDay(calendar: SchoolCalendar, date: string): Schemas['SchoolDay'] | undefined {
  return calendar.schoolDays.find((schoolDay) => schoolDay.date > date);
}

export function listNextSchoolDates(calendar: SchoolCalendar, date: string, count: number): string[] {
  return calendar.schoolDays
    .filter((schoolDay) => schoolDay.date > date)
    .slice(0, count)
    .map((schoolDay) => schoolDay.date);
}

/** True for Osterferien, Sommerferien and so on; false for a public holiday or a bridge day. */
export function isSchoolVacation({ name, startDate, endDate }: Schemas['Holiday']): boolean {
  return name.endsWith('ferien') && endDate > startDate;
}

export function findNextSchoolHolidays(calendar: SchoolCalendar, date: string): Schemas['Holiday'] | undefined {
  return calendar.holidays.find((holiday) => isSchoolVacation(holiday) && holiday.startDate > date);
}

/** Returns the school year of `date`, such as 2026/27, shifted by `yearOffset`. School years begin on 1 August. */
export function getSchoolYear(date: string, yearOffset = 0): string {
  const year = parseInt(date, 10);
  const startYear = (date >= `${year}-08-01` ? year : year - 1) + yearOffset;
  return `${startYear}/${String(startYear + 1).slice(-2)}`;
}

export function getHolidayName(holiday: Schemas['Holiday'], locale: Schemas['Locale']): string {
  return locale === 'de' ? holiday.name : holiday.englishName;
}
