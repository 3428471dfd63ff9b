import { getISOWeek } from 'date-fns/getISOWeek';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { addPlainDays } from '../../time/plainDate.ts';
import type { PageLink } from '../parsers/types.ts';

const INDIWARE_DAY_FILE = /(?<prefix>v?plankl)\d{8}(?=\.xml$)/i;
const INDIWARE_MOBIL_START = /(?:\/mobdaten\/Klassen\.xml|(?<=\/\d{8}\/mobil)(?:\/|\/\w+\.html)?)$/i;
const INDIWARE_LIST_START = /(?<=\/\d{8}\/vplan)(?:\/|\/\w+\.html)?$/i;
const UNTIS_WEEK_DIRECTORY = /(?<=\/w\/)\d\d(?=\/w\d{5}\.htm$)|(?<=\/)\d\d(?=\/w\/w\d{5}\.htm$)/;
const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7];

function listDatedPaths(path: string, today: string): string[] {
  const dates = DAY_OFFSETS.map((offset) => addPlainDays(today, offset)).filter((date) => !isWeekend(parseISO(date)));
  const dayFilePath = path
    .replace(INDIWARE_MOBIL_START, '/mobdaten/PlanKl00000000.xml')
    .replace(INDIWARE_LIST_START, '/vdaten/VplanKl00000000.xml');
  if (INDIWARE_DAY_FILE.test(dayFilePath)) {
    return dates.map((date) => dayFilePath.replace(INDIWARE_DAY_FILE, `$<prefix>${date.replaceAll('-', '')}`));
  }
  if (UNTIS_WEEK_DIRECTORY.test(path)) {
    return dates.map((date) => path.replace(UNTIS_WEEK_DIRECTORY, String(getISOWeek(parseISO(date))).padStart(2, '0')));
  }
  return [];
}

/** Indiware publishes one file per day and Untis Info one per week, so such a URL also stands for the coming ones. */
export function listEntryLinks(feedUrl: string, today: string): PageLink[] {
  const { origin, pathname, search } = new URL(feedUrl);
  const datedPaths = listDatedPaths(pathname, today);
  if (datedPaths.length === 0) {
    return [{ href: feedUrl, role: 'plan' }];
  }
  // The start pages of stundenplan24.de hold no plan themselves.
  const paths = /\.(xml|htm)$/i.test(pathname) ? [pathname, ...datedPaths] : datedPaths;
  return [...new Set(paths)].map((path) => ({ href: origin + path + search, role: 'datedFile' }));
}
