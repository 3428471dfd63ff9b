import { ApiError } from '../http/errors.ts';
import { parseDelimitedText } from '../substitutions/parsers/delimitedText.ts';
import { parseWithinLimits } from '../substitutions/parsers/parseLimits.ts';
import { decodeText } from '../text/decodeText.ts';
import { requireSlotCountWithinLimit } from '../timetable/slots.ts';
import { parseCsvGrid } from './csvGrid.ts';
import type { ParsedTimetable } from './schemas.ts';
import { parseUntisGpu001 } from './untisGpu001.ts';

/** Recognizes the format of `bytes` by content. `className` selects the lessons from a file of the whole school. */
export function parseTimetable(bytes: Buffer, className: string): ParsedTimetable {
  const text = decodeText(bytes);
  const timetable = parseWithinLimits(() =>
    parseDelimitedText(text, (records) => parseUntisGpu001(records, className) ?? parseCsvGrid(records)),
  );
  if (!timetable) {
    throw new ApiError(422, 'timetable_unrecognized', 'The file is no GPU001 export and no CSV with weekday columns');
  }
  requireSlotCountWithinLimit(timetable.lessons.length);
  return timetable;
}
