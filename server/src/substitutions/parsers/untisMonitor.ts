import type { CheerioAPI } from 'cheerio';
import { readHtmlTables } from './htmlTables.ts';
import type { ParsedRows } from './types.ts';

const LAYOUT = { headingSelector: '.mon_title', tableSelector: 'table.mon_list' };
const PAGE_COUNT = /Seite\s+\d+\s*\/\s*(\d+)/;

export function parseUntisMonitor($: CheerioAPI, referenceDate: string): ParsedRows | undefined {
  if ($('.mon_title, table.mon_list').length === 0) {
    return undefined;
  }
  const pageCount = Number(PAGE_COUNT.exec($(LAYOUT.headingSelector).text())?.[1] ?? 1);
  return { format: 'untis-monitor', ...readHtmlTables($, LAYOUT, referenceDate), isPartial: pageCount > 1 };
}
