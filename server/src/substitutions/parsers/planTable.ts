import { parsePlanDate, parseWeekdayDate } from '../notation/dates.ts';
import { parseValueChange } from '../notation/valueChanges.ts';
import { PlanError } from '../planError.ts';
import {
  convertToOriginalColumn,
  findHeader,
  identifyColumn,
  mapCells,
  type Column,
  type RowCells,
} from './columns.ts';
import type { PlanRow } from './types.ts';

/** Plans without a type column write this in place of the subject, the substitute or the note. */
const CANCELLATION_WORD = /^(entfall|entfällt|ausfall|fällt aus|frei)[.!]?$/i;
const CHECKED = /^(x|ja|wahr|true|1)$/i;

export interface TableRow {
  cells: string[];
  /** The class in the heading above the row. A class column takes precedence. */
  headingClassList?: string;
  /** The plain date in the heading above the row. A date column takes precedence. */
  headingDate?: string;
}

export interface TableDialect {
  /** Fach, Lehrkraft and Raum are original values even without a column for their replacement. */
  listsOriginals?: boolean;
  /** The columns whose blank cells repeat the row above. */
  inheritedColumns?: Column[];
}

type MappedRow = Omit<TableRow, 'cells'> & RowCells;

/** For a column that holds no change of its own but can be struck through with its row. */
function readPlainCell(cell: string | undefined): string {
  const { value, original } = parseValueChange(cell);
  return value || original;
}

function readDate({ date, day, headingDate }: MappedRow, referenceDate: string): string | undefined {
  const text = date ?? day;
  // A cell that repeats the heading's day and month also has the heading's year.
  if (!text || (headingDate && parsePlanDate(text, headingDate) === headingDate)) {
    return headingDate;
  }
  const weekdayDate = parseWeekdayDate(text, referenceDate);
  return weekdayDate ? (headingDate ?? weekdayDate) : parsePlanDate(text, referenceDate);
}

function buildPlanRow(row: MappedRow, date: string | undefined): PlanRow {
  const subjectCell = row.newSubject ?? row.subject ?? '';
  const teacherCell = row.newTeacher ?? row.teacher ?? '';
  const note = (row.note ?? '').replace(/^!|→$/g, '');
  // DaVinci marks a type in the substitute column with an asterisk.
  const hasTypeAsTeacher = teacherCell.startsWith('*') || CANCELLATION_WORD.test(teacherCell);
  const isMarkedCancelled =
    CHECKED.test(readPlainCell(row.cancellation)) || (!row.type && CANCELLATION_WORD.test(note));
  const type = hasTypeAsTeacher ? teacherCell : row.type;
  return {
    classList: readPlainCell(row.classList) || readPlainCell(row.originalClassList) || (row.headingClassList ?? ''),
    date,
    dateText: row.date ?? row.day ?? '',
    periodText: readPlainCell(row.period),
    subject: parseValueChange(CANCELLATION_WORD.test(subjectCell) ? '---' : subjectCell, row.originalSubject),
    teacher: parseValueChange(hasTypeAsTeacher ? '' : teacherCell, row.originalTeacher),
    room: parseValueChange(row.newRoom ?? row.room, row.originalRoom),
    note,
    type: isMarkedCancelled ? 'Entfall' : type?.replace(/^[*!]|→$/g, ''),
    course: readPlainCell(row.course),
    movedFrom: readPlainCell(row.movedFrom),
    movedTo: readPlainCell(row.movedTo),
  };
}

/** Untis wraps long notes and class lists onto further rows, and splits a word that is wider than its column. */
function appendContinuation(row: MappedRow, continuation: RowCells, isWordSplit: boolean): void {
  if (continuation.note) {
    row.note = [row.note, continuation.note].filter(Boolean).join(isWordSplit ? '' : ' ');
  }
  if (continuation.classList && row.classList?.endsWith(',')) {
    row.classList += continuation.classList;
  }
}

function mapBodyRows(rows: TableRow[], columns: (Column | undefined)[], inheritedColumns: Column[]): MappedRow[] {
  const noteIndex = columns.indexOf('note');
  const noteWidth = rows.reduce((width, { cells }) => Math.max(width, cells[noteIndex]?.length ?? 0), 0);
  const inheritedCells: RowCells = {};
  const mappedRows: MappedRow[] = [];
  rows.forEach(({ cells, ...headings }, rowIndex) => {
    const rowCells = mapCells(columns, cells);
    const isRepeatedHeader = /^\D/.test(rowCells.period ?? '') && identifyColumn(rowCells.period ?? '') === 'period';
    if (cells.length === 1 || isRepeatedHeader) {
      return;
    }
    inheritedColumns.forEach((column) => (inheritedCells[column] = rowCells[column] ?? inheritedCells[column]));
    const filledColumns = Object.keys(rowCells);
    const previousRow = mappedRows.at(-1);
    const isContinuation = filledColumns.every((column) => column === 'note' || column === 'classList');
    if (isContinuation && previousRow) {
      const previousNote = rows[rowIndex - 1]?.cells[noteIndex] ?? '';
      const fillsColumn = previousNote.length === noteWidth && !previousNote.includes(' ');
      appendContinuation(previousRow, rowCells, fillsColumn && /^\p{Ll}/u.test(rowCells.note ?? ''));
    } else if (!isContinuation && filledColumns.length > 1) {
      mappedRows.push({ ...headings, ...rowCells, ...inheritedCells });
    }
  });
  return mappedRows;
}

/** Reads a table whose header names its columns, in any order. Returns undefined if it has no such header. */
export function readPlanTable(rows: TableRow[], referenceDate: string, dialect: TableDialect): PlanRow[] | undefined {
  const header = findHeader(rows.map(({ cells }) => cells));
  if (!header) {
    return undefined;
  }
  const columns = dialect.listsOriginals ? header.columns.map(convertToOriginalColumn) : header.columns;
  const mappedRows = mapBodyRows(rows.slice(header.bodyIndex), columns, dialect.inheritedColumns ?? []);
  const hasClassColumn = columns.includes('classList') || columns.includes('originalClassList');
  const hasDateColumn = columns.includes('date') || columns.includes('day');
  const hasClasses = hasClassColumn || mappedRows.some((row) => row.headingClassList);
  const hasDates = hasDateColumn || mappedRows.some((row) => row.headingDate);
  if (mappedRows.length > 0 && !(hasClasses && hasDates)) {
    throw new PlanError('plan_missing_column', `The plan has no column or heading ${hasClasses ? 'Datum' : 'Klasse'}`);
  }
  // Reading a date costs more than the rest of a row, and a plan has few distinct dates.
  const datesByText = new Map<string, string | undefined>();
  return mappedRows.map((row) => {
    const dateText = [row.headingDate, row.date, row.day].join();
    datesByText.set(dateText, datesByText.get(dateText) ?? readDate(row, referenceDate));
    return buildPlanRow(row, datesByText.get(dateText));
  });
}
