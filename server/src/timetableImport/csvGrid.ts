import { ApiError } from '../http/errors.ts';
import { parseWeekday } from '../substitutions/notation/dates.ts';
import { parsePeriods } from '../substitutions/notation/periods.ts';
import { identifyColumn } from '../substitutions/parsers/columns.ts';
import { periodScheduleInputSchema } from '../timetable/schemas.ts';
import type { PeriodTime } from '../timetable/tables.ts';
import type { ParsedLesson, ParsedTimetable } from './schemas.ts';

const TIME = /(?<!\d)(\d{1,2})[:.](\d\d)(?::\d\d)?(?: ?([ap]m))?/gi;
const NO_LESSON = /^(\p{Pd}*|\/|frei|freistunde|.*pause|.*\bbreak|lunch|mittag(essen)?)$/iu;
const WEEK_SUFFIX = /^(?<subject>.+?) ?\((?:woche )?(?<week>[ab])(?:[- ]?woche)?\)$/i;
const WEEK_PREFIX = /^(?<week>[ab]): ?(?<subject>.+)$/i;

interface GridRow {
  periods: number[];
  times: string[];
  lessons: Omit<ParsedLesson, 'period'>[];
}

/** Reads the weekday from a header such as "Mo." or "Montag, 11.1.". */
function readHeaderWeekday(cell: string): number | undefined {
  return parseWeekday(/^\p{L}*/u.exec(cell)?.[0] ?? '');
}

function readTimes(cells: string[]): string[] {
  const times = [...cells.join(' ').matchAll(TIME)].map(([, hour, minute, meridiem]) => {
    const fullHour = meridiem?.toLowerCase() === 'pm' ? (Number(hour) % 12) + 12 : Number(hour);
    return `${String(fullHour).padStart(2, '0')}:${minute}`;
  });
  return times.sort();
}

/** A slash between spaces separates parallel lessons, so that "Politik/Wirtschaft" stays one subject. */
function readCellLessons(cell: string, weekday: number): GridRow['lessons'] {
  return cell
    .split(' / ')
    .filter((text) => !NO_LESSON.test(text))
    .map((text) => {
      const { subject = text, week } = (WEEK_SUFFIX.exec(text) ?? WEEK_PREFIX.exec(text))?.groups ?? {};
      const alternatingWeekType = week?.toUpperCase() === 'A' ? 'A' : 'B';
      return { weekday, subject, weekType: week ? alternatingWeekType : 'all', room: '', teacher: '' };
    });
}

function readGridRows(header: string[], records: string[][]): GridRow[] {
  const weekdays = header.map(readHeaderWeekday);
  const namedPeriodIndex = header.findIndex((cell) => identifyColumn(cell) === 'period');
  const periodIndex = namedPeriodIndex === -1 ? weekdays.indexOf(undefined) : namedPeriodIndex;
  return records.flatMap((cells) => {
    const periodCell = cells[periodIndex] ?? '';
    const otherLabels = cells.filter((_, index) => weekdays[index] === undefined && index !== periodIndex);
    // The period's cell can hold its times too, as in "1. (7:45 - 8:30)".
    const hasInlineTimes = readTimes([periodCell]).length === 2;
    const periodText = hasInlineTimes ? periodCell.slice(0, periodCell.search(TIME)).replace(/[(:,]/g, '') : periodCell;
    const periods = parsePeriods(periodText);
    const lessons = weekdays.flatMap((weekday, index) => (weekday ? readCellLessons(cells[index] ?? '', weekday) : []));
    if (periods) {
      return [{ periods, lessons, times: readTimes(hasInlineTimes ? [periodCell] : otherLabels) }];
    }
    const isBreakOrHeader = /pause|break/i.test(cells.join()) || cells.every((cell, index) => cell === header[index]);
    if (lessons.length > 0 && !isBreakOrHeader) {
      const message = `A row with lessons has the period "${periodCell}", expected a number such as 3 or 3-4`;
      throw new ApiError(422, 'timetable_unreadable_period', message);
    }
    return [];
  });
}

/** Returns null unless the rows give ascending times for each period from the first. */
function readPeriodTimes(rows: GridRow[]): PeriodTime[] | null {
  const periodTimes: Partial<PeriodTime>[] = [];
  for (const { periods, times } of rows.filter((row) => row.times.length === 2)) {
    periods.forEach((period) => (periodTimes[period - 1] = { startTime: times[0], endTime: times[1] }));
  }
  return periodScheduleInputSchema.safeParse({ periods: periodTimes }).data?.periods ?? null;
}

/** Reads a grid with one column per weekday and one row per period. */
export function parseCsvGrid(records: string[][]): ParsedTimetable | undefined {
  const headerIndex = records.findIndex((cells) => new Set(cells.map(readHeaderWeekday).filter(Boolean)).size > 1);
  const header = records[headerIndex];
  if (!header) {
    return undefined;
  }
  const rows = readGridRows(header, records.slice(headerIndex + 1));
  const isSupported = ({ periods }: GridRow, weekday: number): boolean => periods.length > 0 && weekday <= 5;
  return {
    format: 'csv-grid',
    classNames: [],
    lessons: rows.flatMap((row) =>
      row.lessons
        .filter(({ weekday }) => isSupported(row, weekday))
        .flatMap((lesson) => row.periods.map((period) => ({ ...lesson, period }))),
    ),
    periodTimes: readPeriodTimes(rows),
    skippedLessonCount: rows.flatMap((row) => row.lessons.filter(({ weekday }) => !isSupported(row, weekday))).length,
  };
}
