import Papa from 'papaparse';
import { normalizeCell } from '../notation/cellText.ts';
import { PlanError } from '../planError.ts';

const DELIMITERS = [';', '\t', '|', ','];
const MAX_RECORD_COUNT = 50_000;

/**
 * Returns the first result of `parseRecords` for any delimiter. Counting delimiters does not work for school files,
 * whose titles and class lists are full of commas.
 */
export function parseDelimitedText<Result>(
  text: string,
  parseRecords: (records: string[][]) => Result | undefined,
): Result | undefined {
  for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, skipEmptyLines: 'greedy' });
    if (data.length > MAX_RECORD_COUNT) {
      throw new PlanError('plan_too_large', `recordCount ${data.length} exceeds MAX_RECORD_COUNT ${MAX_RECORD_COUNT}`);
    }
    const result = parseRecords(data.map((fields) => fields.map(normalizeCell)));
    // An unclosed quote swallows every following row.
    if (result && errors.some(({ code }) => code === 'MissingQuotes')) {
      throw new PlanError('plan_unrecognized', 'The text is not valid CSV: a quoted field is not closed');
    }
    if (result) {
      return result;
    }
  }
  return undefined;
}
