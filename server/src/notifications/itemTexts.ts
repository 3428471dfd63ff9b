import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import type { Locale } from '../auth/tables.ts';
import type { EventRow } from '../events/tables.ts';
import type { Task } from '../tasks/schemas.ts';
import { addPlainDays, getSchoolDate } from '../time/plainDate.ts';
import { getSchoolTime } from '../time/schoolTime.ts';
import { PHRASES } from './phrases.ts';

const DATE_LOCALES = { de, en: enGB };

export function formatDate(locale: Locale, date: string): string {
  return format(parseISO(date), PHRASES[locale].datePattern, { locale: DATE_LOCALES[locale] });
}

function formatRelativeDay(locale: Locale, date: string, shownAt: Date): string {
  const phrases = PHRASES[locale];
  const today = getSchoolDate(shownAt);
  if (date === today) {
    return phrases.today;
  }
  return date === addPlainDays(today, 1) ? phrases.tomorrow : phrases.onDate(formatDate(locale, date));
}

/** "Today" and "tomorrow" are relative to `shownAt`. */
export function describeTask(
  locale: Locale,
  { type, title, dueDate }: Pick<Task, 'type' | 'title' | 'dueDate'>,
  subjectName: string,
  shownAt: Date,
): string {
  const phrases = PHRASES[locale];
  const name = `${subjectName} ${title}`;
  const day = formatRelativeDay(locale, dueDate, shownAt);
  if (type === 'exam') {
    return phrases.exam(name, day);
  }
  return dueDate < getSchoolDate(shownAt) ? phrases.overdueHomework(name, day) : phrases.homework(name, day);
}

export function describeEvent(locale: Locale, { title, allDay, start }: EventRow, shownAt: Date): string {
  const phrases = PHRASES[locale];
  if (allDay) {
    return phrases.event(title, formatRelativeDay(locale, start, shownAt));
  }
  const startAt = new Date(start);
  const day = formatRelativeDay(locale, getSchoolDate(startAt), shownAt);
  return phrases.event(title, phrases.atTime(day, getSchoolTime(startAt)));
}
