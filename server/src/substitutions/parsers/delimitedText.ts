import Papa from 'papaparse';
import { normalizeCell } from '../notation/cellText.ts';
import { PlanError } from '../planError.ts';

const MAX_RECORD_COUNT = 50_000;

/** Splits text that is separated by commas, semicolons, tabs or pipes, and leaves out empty rows. */
export function readDelimitedRecords(text: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { skipEmptyLines: 'greedy' });
  // An unclosed quote swallows every following row.
  if (errors.some(({ code }) => code === 'MissingQuotes')) {
    throw new PlanError('plan_unrecognized', 'The text is not valid CSV: a quoted field is not closed');
  }
  if (data.length > MAX_RECORD_COUNT) {
    throw new PlanError('plan_too_large', `recordCount ${data.length} exceeds MAX_RECORD_COUNT ${MAX_RECORD_COUNT}`);
  }
  return data.map((fields) => fields.map(normalizeCell));
}
