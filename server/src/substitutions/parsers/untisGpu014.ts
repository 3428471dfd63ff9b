import { parsePlanDate } from '../notation/dates.ts';
import { parseValueChange } from '../notation/valueChanges.ts';
import type { ParsedRows, PlanRow } from './types.ts';

// Field 15, the reason for a teacher's absence, is personal data and is never read.
const FIELD_INDEXES = {
  date: 1,
  period: 2,
  originalTeacher: 5,
  teacher: 6,
  originalSubject: 7,
  subject: 9,
  originalRoom: 11,
  room: 12,
  originalClassList: 14,
  note: 16,
  flags: 17,
  classList: 18,
  typeCode: 19,
};
// Untis writes 22 fields; a spreadsheet can drop empty ones at the end.
const MIN_FIELD_COUNT = 18;
const CANCELLATION_FLAG = 1;
const ROOM_CHANGE_FLAG = 65536;
const BREAK_SUPERVISION_CODE = 'B';
const TYPES_BY_CODE = new Map([
  ['C', 'Entfall'],
  ['L', 'Freisetzung'],
  ['R', 'Raum-Vtr.'],
  ['T', 'Verlegung'],
  ['F', 'Verlegung'],
  ['W', 'Tausch'],
  ['S', 'Betreuung'],
]);

function readType(typeCode: string, flags: number): string | undefined {
  if (flags & CANCELLATION_FLAG) {
    return 'Entfall';
  }
  return TYPES_BY_CODE.get(typeCode) ?? (flags & ROOM_CHANGE_FLAG ? 'Raum-Vtr.' : undefined);
}

function buildPlanRow(fields: string[], referenceDate: string): PlanRow {
  const getField = (name: keyof typeof FIELD_INDEXES): string => fields[FIELD_INDEXES[name]] ?? '';
  return {
    classList: getField('classList') || getField('originalClassList'),
    date: parsePlanDate(getField('date'), referenceDate),
    dateText: getField('date'),
    periodText: getField('period'),
    subject: parseValueChange(getField('subject'), getField('originalSubject')),
    teacher: parseValueChange(getField('teacher'), getField('originalTeacher')),
    room: parseValueChange(getField('room'), getField('originalRoom')),
    note: getField('note'),
    type: readType(getField('typeCode').toUpperCase(), parseInt(getField('flags'))),
  };
}

export function parseUntisGpu014(records: string[][], referenceDate: string): ParsedRows | undefined {
  const dataRecords = records.filter((fields) => fields.length >= MIN_FIELD_COUNT && fields[FIELD_INDEXES.date]);
  if (!dataRecords.some((fields) => /^20\d{6}$/.test(fields[FIELD_INDEXES.date] ?? ''))) {
    return undefined;
  }
  const rows = dataRecords
    .filter((fields) => fields[FIELD_INDEXES.typeCode] !== BREAK_SUPERVISION_CODE)
    .map((fields) => buildPlanRow(fields, referenceDate));
  return { format: 'untis-gpu014', rows, headingDates: [] };
}
