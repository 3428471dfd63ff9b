import { ApiError } from '../http/errors.ts';
import { parseDelimitedText } from '../substitutions/parsers/delimitedText.ts';
import { decodeText } from '../text/decodeText.ts';
import { parseCsvGrid } from './csvGrid.ts';
import type { ParsedTimetable } from './schemas.ts';
import { parseUntisGpu001 } from './untisGpu001.ts';

/** Recognizes the format of `bytes` by content. `className` selects the lessons from a file of the whole school. */
export function parseTimetable(bytes: Buffer, className: string): ParsedTimetable {
  const timetable = parseDelimitedText(
    decodeText(bytes),
    (records) => parseUntisGpu001(records, className) ?? parseCsvGrid(records),
  );
  if (!timetable) {
    throw new ApiError(422, 'timetable_unrecognized', 'The file is no GPU001 export and no CSV with weekday columns');
  }
  return timetable;
}
