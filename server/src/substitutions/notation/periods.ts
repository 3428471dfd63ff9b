import { MAX_PERIOD } from '../../time/periods.ts';

const BREAK_SUPERVISION = /^\d+\/\d+$/;
const PERIOD_RANGE = /^(\d{1,2})(?:-(\d{1,2}))?$/;
const ALL_PERIODS = Array.from({ length: MAX_PERIOD }, (_, index) => index + 1);

/**
 * Reads `3`, `3 - 4`, `3./4.` or `1, 2`. Break supervision (`2/3`) and periods outside 1 to MAX_PERIOD yield nothing.
 * Returns undefined for an unknown notation.
 */
export function parsePeriods(text: string): number[] | undefined {
  const notation = text
    .toLowerCase()
    .replace(/stunden?|std\.?|\s/g, '')
    .replace(/\p{Pd}|bis/gu, '-')
    // A spreadsheet's number format turns 3 into 3,00.
    .replace(/^(\d+)[.,]0+$/, '$1');
  if (BREAK_SUPERVISION.test(notation)) {
    return [];
  }
  const periods = new Set<number>();
  for (const item of notation.replaceAll('.', '').split(/[,+&/]|und/)) {
    const [, first, last = first] = PERIOD_RANGE.exec(item) ?? [];
    if (first === undefined || Number(first) > Number(last)) {
      return undefined;
    }
    ALL_PERIODS.filter((period) => Number(first) <= period && period <= Number(last)).forEach((period) =>
      periods.add(period),
    );
  }
  return [...periods];
}
