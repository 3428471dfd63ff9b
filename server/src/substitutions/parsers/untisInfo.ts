import type { CheerioAPI } from 'cheerio';
import { addPlainDays } from '../../time/plainDate.ts';
import { normalizeCell } from '../notation/cellText.ts';
import { parsePlanDate } from '../notation/dates.ts';
import { readHtmlTables } from './htmlTables.ts';
import type { PageLink, ParsedRows } from './types.ts';

// Bold text inside the plan's tables is a message or a changed value, not the date of a day.
const LAYOUT = { headingSelector: 'b:not(#vertretung table b, table.subst b)', tableSelector: 'table.subst' };
const MAX_WEEK_COUNT = 4;

export function parseUntisInfo($: CheerioAPI, referenceDate: string): ParsedRows | undefined {
  if ($(LAYOUT.tableSelector).length === 0) {
    return undefined;
  }
  return { format: 'untis-info', ...readHtmlTables($, LAYOUT, referenceDate) };
}

/** Reads the weeks that `frames/navbar.htm` offers. It does not say which of the two directory orders is in use. */
export function listUntisInfoLinks($: CheerioAPI, referenceDate: string): PageLink[] {
  const previousWeekDate = addPlainDays(referenceDate, -7);
  return $('select[name="week"] option[value]')
    .toArray()
    .filter((option) => (parsePlanDate(normalizeCell($(option).text()), referenceDate) ?? '') > previousWeekDate)
    .slice(0, MAX_WEEK_COUNT)
    .flatMap(({ attribs: { value: week } }) => [`../w/${week}/w00000.htm`, `../${week}/w/w00000.htm`])
    .map((href) => ({ href, role: 'datedFile' }));
}
