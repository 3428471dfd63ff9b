import { ParserPool } from '../parserProcess/parserPool.ts';
import { IcsError, type ParsedCalendar, type ParseOptions, type ParserInput } from './parser/types.ts';

const calendarParser = new ParserPool<ParserInput, ParsedCalendar>({
  entryUrl: new URL('./parser/main', import.meta.url),
  timeoutMs: 10_000,
  createLimitError: () => new IcsError('ics_too_many_events'),
});

export function parseCalendarFile(bytes: Buffer, options: ParseOptions, userId: string): Promise<ParsedCalendar> {
  return calendarParser.parse({ bytes, options }, userId);
}
