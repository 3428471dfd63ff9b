import type { EventRow } from '../../events/tables.ts';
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

export type ParseFailure = 'invalid_ics' | 'ics_too_many_events';

export class IcsError extends Error {
  readonly code: ParseFailure;

  constructor(code: ParseFailure, options?: ErrorOptions) {
    super(`Parsing failed with code ${code}`, options);
    this.code = code;
  }
}

export interface ParserRequest {
  bytes: Buffer;
  options: ParseOptions;
}

export type ParserResponse = { calendar: ParsedCalendar } | { failure: ParseFailure };
