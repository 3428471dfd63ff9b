// The entry point of the child process in `timetableParser.ts`.
import { serveParser } from '../parserProcess/serveParser.ts';
import { parseTimetable } from './parseTimetable.ts';
import type { TimetableParserInput } from './timetableParser.ts';

serveParser(({ bytes, className }: TimetableParserInput) => parseTimetable(bytes, className));
