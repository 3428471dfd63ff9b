import type { CheerioAPI } from 'cheerio';
import type { Element } from 'domhandler';
import { normalizeCell } from '../notation/cellText.ts';
import { parsePlanDate } from '../notation/dates.ts';
import { PlanError } from '../planError.ts';
import { readPlanTable, type TableDialect, type TableRow } from './planTable.ts';
import type { ParsedRows, PlanRow } from './types.ts';

const STRUCK_TEXT = 's, strike, del';
const MAX_COLUMN_SPAN = 30;

interface PageLayout extends TableDialect {
  /** Selects the headings, each of which holds the date or the class of the tables that follow it. */
  headingSelector: string;
  tableSelector: string;
}

/** Rewrites markup that carries meaning as text: `<s>old</s>?new` becomes `old→new`. */
function flattenCellMarkup($: CheerioAPI): void {
  $('br').replaceWith(' ');
  for (const cell of new Set(
    $(STRUCK_TEXT)
      .toArray()
      .flatMap((element) => $(element).closest('td').toArray()),
  )) {
    const struckText = $(cell).find(STRUCK_TEXT).remove().text();
    const remainingText = normalizeCell($(cell).text()).replace(/^(?:[?→,]|->)|,$/g, '');
    $(cell).text(struckText.trim() ? `${struckText}→${remainingText}` : remainingText);
  }
}

/** Repeats the text of a merged cell in each position that it covers. A row of one cell is a message and stays one. */
function readCellGrid($: CheerioAPI, cellsByRow: Element[][]): string[][] {
  const grid = cellsByRow.map((): string[] => []);
  cellsByRow.forEach((cells, rowIndex) => {
    let columnIndex = 0;
    for (const cell of cells) {
      while (grid[rowIndex]?.[columnIndex] !== undefined) {
        columnIndex++;
      }
      const text = normalizeCell($.text([cell]));
      const columnSpan = cells.length === 1 ? 1 : Math.min(Number(cell.attribs.colspan) || 1, MAX_COLUMN_SPAN);
      for (const texts of grid.slice(rowIndex, rowIndex + (Number(cell.attribs.rowspan) || 1))) {
        for (let offset = 0; offset < columnSpan; offset++) {
          texts[columnIndex + offset] = text;
        }
      }
    }
  });
  return grid;
}

function readTableRows($: CheerioAPI, table: Element, headings: Omit<TableRow, 'cells'>): TableRow[] {
  const cellsByRow = $(table)
    .children()
    .children('tr')
    .toArray()
    .map((row) => $(row).children().toArray());
  let { headingClassList } = headings;
  return readCellGrid($, cellsByRow).map((cells, rowIndex) => {
    const firstCell = $(cellsByRow[rowIndex]?.[0]);
    if (firstCell.hasClass('inline_header')) {
      // Untis writes the short name, two spaces and the long name.
      const [shortName = ''] = firstCell.text().trim().split(/\s\s/);
      headingClassList = normalizeCell(shortName);
    }
    return { ...headings, headingClassList, cells };
  });
}

/** Reads the plan tables of an HTML page. A table of messages alone, such as "Keine Vertretungen", has no rows. */
export function readHtmlTables($: CheerioAPI, layout: PageLayout, referenceDate: string): Omit<ParsedRows, 'format'> {
  flattenCellMarkup($);
  const headingDates: string[] = [];
  const rowsByTable: PlanRow[][] = [];
  let headings: Omit<TableRow, 'cells'> = {};
  let hasUnknownColumns = false;
  for (const element of $('body').find(`${layout.headingSelector}, ${layout.tableSelector}`)) {
    if (element.tagName === 'table') {
      const tableRows = readTableRows($, element, headings);
      const rows = readPlanTable(tableRows, referenceDate, layout);
      hasUnknownColumns ||= !rows && tableRows.some(({ cells }) => cells.length > 2);
      rowsByTable.push(rows ?? []);
    } else {
      const heading = normalizeCell($(element).text());
      const headingDate = parsePlanDate(heading, referenceDate);
      headings = headingDate ? { headingDate } : { ...headings, headingClassList: heading };
      headingDates.push(...(headingDate ? [headingDate] : []));
    }
  }
  const rows = rowsByTable.flat();
  if (rows.length === 0 && hasUnknownColumns) {
    throw new PlanError('plan_missing_column', 'The plan has no column Stunde');
  }
  return { rows, headingDates };
}
