import { load } from 'cheerio';
import { decodeText } from '../../text/decodeText.ts';
import { truncateName } from '../notation/cellText.ts';
import { parsePeriods } from '../notation/periods.ts';
import { PlanError } from '../planError.ts';
import { buildChangeText } from './changeText.ts';
import { parseCsv } from './csv.ts';
import { parseDaVinci } from './daVinci.ts';
import { parseDelimitedText } from './delimitedText.ts';
import { parseIndiwareHtml, parseIndiwareList } from './indiwareList.ts';
import { parseIndiwareMobil } from './indiwareMobil.ts';
import { listPageLinks } from './pageLinks.ts';
import type { ParsedRows, Plan, PlanPage } from './types.ts';
import { parseUntisGpu014 } from './untisGpu014.ts';
import { parseUntisInfo } from './untisInfo.ts';
import { parseUntisMonitor } from './untisMonitor.ts';

function buildPlan({ format, rows, headingDates, isPartial = false }: ParsedRows): Plan {
  const entries: Plan['entries'] = [];
  const skippedRows: Plan['skippedRows'] = [];
  for (const row of rows.filter(({ classList }) => classList !== '')) {
    const { classList, date } = row;
    const periods = parsePeriods(row.periodText);
    if (date && periods) {
      entries.push({ classList, date, periods, ...buildChangeText(row) });
    } else {
      skippedRows.push({ classList, value: truncateName(date ? row.periodText : row.dateText) });
    }
  }
  const [firstSkippedRow] = skippedRows;
  if (firstSkippedRow && entries.length === 0) {
    const message = `No row has a readable date and period; the first unreadable value is "${firstSkippedRow.value}"`;
    throw new PlanError('plan_unreadable_rows', `${message}, expected a date like 18.01.2027 or a period like 3-4`);
  }
  const dates = [...new Set([...headingDates, ...entries.map(({ date }) => date)])].sort();
  return { format, dates, entries, skippedRows, hasDayHeadings: headingDates.length > 0, isPartial };
}

function parseHtmlPage(html: string, referenceDate: string): PlanPage {
  const $ = load(html);
  const parsedRows =
    parseUntisMonitor($, referenceDate) ??
    parseUntisInfo($, referenceDate) ??
    parseIndiwareHtml($, referenceDate) ??
    parseDaVinci($, referenceDate);
  const links = listPageLinks($, referenceDate);
  if (!parsedRows && links.length === 0 && $('input[type="password"]').length > 0) {
    throw new PlanError('plan_login_page', 'The page is a login form, not a substitution plan');
  }
  return { plan: parsedRows && buildPlan(parsedRows), links };
}

/** Recognizes the format of `bytes` by content. Dates without a year are the ones nearest to `referenceDate`. */
export function parsePlanPage(bytes: Buffer, referenceDate: string): PlanPage {
  const text = decodeText(bytes);
  const markup = text.trimStart();
  if (markup.startsWith('<')) {
    const parsedRows = parseIndiwareList(markup, referenceDate) ?? parseIndiwareMobil(markup, referenceDate);
    return parsedRows ? { plan: buildPlan(parsedRows), links: [] } : parseHtmlPage(markup, referenceDate);
  }
  const parsedRows = parseDelimitedText(
    text,
    (records) => parseCsv(records, referenceDate) ?? parseUntisGpu014(records, referenceDate),
  );
  return { plan: parsedRows && buildPlan(parsedRows), links: [] };
}
