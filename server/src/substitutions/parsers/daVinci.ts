import type { CheerioAPI } from 'cheerio';
import { normalizeCell } from '../notation/cellText.ts';
import { parsePlanDate } from '../notation/dates.ts';
import { readHtmlTables } from './htmlTables.ts';
import type { TableDialect } from './planTable.ts';
import type { PageLink, ParsedRows } from './types.ts';

const DIALECT: TableDialect = { listsOriginals: true, inheritedColumns: ['date', 'day', 'period'] };
const VERSION_6_LAYOUT = { headingSelector: 'h1.list-table-caption', tableSelector: 'table', ...DIALECT };
const VERSION_5_LAYOUT = { headingSelector: 'h2', tableSelector: 'table', ...DIALECT };
const VERSION_5_COMMENT = /<!--[^>]{0,100}daVinci 5/i;
const VERSION_5_DATE_RANGE = /\d{4}\s+bis\s/;
const BUTTON_TARGET = /location\.href='([^']+)'/;

export function parseDaVinci($: CheerioAPI, referenceDate: string): ParsedRows | undefined {
  if ($(VERSION_6_LAYOUT.headingSelector).length > 0) {
    return { format: 'davinci', ...readHtmlTables($, VERSION_6_LAYOUT, referenceDate) };
  }
  if (!VERSION_5_COMMENT.test($.html())) {
    return undefined;
  }
  const tables = readHtmlTables($, VERSION_5_LAYOUT, referenceDate);
  // The index page has the same comment, and must not read as a plan without changes.
  const isPlanPage = tables.rows.length > 0 || VERSION_5_DATE_RANGE.test($('p').text());
  return isPlanPage ? { format: 'davinci', ...tables } : undefined;
}

/** Reads an index of days or classes, and the "next" button of a day's page. */
export function listDaVinciLinks($: CheerioAPI, referenceDate: string): PageLink[] {
  const isDayPage = parsePlanDate(normalizeCell($(VERSION_6_LAYOUT.headingSelector).text()), referenceDate);
  const selector = isDayPage ? 'input.nav-right-button' : 'ul.day-index a, ul.classes a, ul.month a, ul.month input';
  return $(selector)
    .toArray()
    .flatMap((element): PageLink[] => {
      const href = $(element).attr('href') ?? BUTTON_TARGET.exec($(element).attr('onclick') ?? '')?.[1];
      const classList = $(element).is('ul.classes a') ? normalizeCell($(element).text()) : undefined;
      return href ? [{ href, role: 'plan', classList }] : [];
    });
}
