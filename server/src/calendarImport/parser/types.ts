import type { EventRow } from '../../events/tables.ts';
import { ApiError } from '../../http/errors.ts';
import type { DateRange } from '../../schoolCalendar/holidays.ts';

export type EventContent = Pick<EventRow, 'title' | 'description' | 'location' | 'allDay' | 'start' | 'end'>;

export interface Occurrence extends EventContent {
  icsUid: string;
  icsRecurrenceId: string | null;
  isCancelled: boolean;
}

export interface ParseOptions {
  /** Series are expanded within this range. Single events are returned whatever their date. */
  seriesRange: DateRange;
  /** Longer text is shortened. */
  maxLengths: Record<'title' | 'description' | 'location', number>;
  /** For events without a SUMMARY. */
  defaultTitle: string;
}

export interface ParsedCalendar {
  name: string;
  occurrences: Occurrence[];
  /** The UIDs that the file defines in full, as opposed to overriding single occurrences. */
  completeUids: string[];
  /** Events without a usable start. */
  invalidEventCount: number;
  /** Series without an occurrence in `seriesRange`. */
  outOfRangeSeriesCount: number;
}

const FAILURE_MESSAGES = {
  invalid_ics: 'File could not be read',
  ics_too_many_events: 'The file exceeds the limit of 5,000 occurrences or of 5 million description characters',
};

export class IcsError extends ApiError {
  constructor(code: keyof typeof FAILURE_MESSAGES) {
    super(422, code, FAILURE_MESSAGES[code]);
  }
}

export interface ParserInput {
  bytes: Buffer;
  options: ParseOptions;
}
