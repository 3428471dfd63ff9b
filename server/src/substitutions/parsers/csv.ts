import { parsePlanDate } from '../notation/dates.ts';
import { addOriginalsFromInfo } from './indiwareInfo.ts';
import { readPlanTable, type TableRow } from './planTable.ts';
import type { ParsedRows } from './types.ts';

/** A row with a single filled cell is a title. A date in it applies to the rows below. */
function buildTableRows(records: string[][], referenceDate: string): TableRow[] {
  let headingDate: string | undefined;
  return records.map((cells) => {
    const [title = '', ...otherCells] = cells.filter(Boolean);
    if (otherCells.length === 0 && title === cells[0]) {
      headingDate = parsePlanDate(title, referenceDate) ?? headingDate;
    }
    return { cells, headingDate };
  });
}

export function parseCsv(records: string[][], referenceDate: string): ParsedRows | undefined {
  // A spreadsheet saves a merged date cell in its first row only.
  const rows = readPlanTable(buildTableRows(records, referenceDate), referenceDate, {
    inheritedColumns: ['date', 'day'],
  });
  if (!rows) {
    return undefined;
  }
  const isIndiwareExport = records.some((cells) => cells.some((cell) => /^![^!]/.test(cell)));
  return { format: 'csv', rows: isIndiwareExport ? rows.map(addOriginalsFromInfo) : rows, headingDates: [] };
}
