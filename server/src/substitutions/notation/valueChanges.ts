/** What a plan says about the subject, teacher or room of a lesson. A missing value is an empty string. */
export interface ValueChange {
  value: string;
  original: string;
  /** The cell itself marks a change, by strike-through, a prefix or a placeholder. */
  isMarked: boolean;
  /** `---`, or an original without a replacement. */
  isRemoved: boolean;
}

const REMOVAL = /^\p{Pd}{2,}$/u;
const PLACEHOLDER = /^(\p{Pd}+|\+|\?+)$/u;
const CHANGE_NOTATIONS = [
  /^(?<original>.*?) ?(?:→|->) ?(?<value>.*)$/,
  // ISO-8859-1 has no arrow, so Untis writes a question mark.
  /^(?<original>[^?]+)\?(?<value>.+)$/,
  /^\+(?<value>.+?)(?: \((?<original>.+)\))?$/,
  /^\((?<original>[^()]+)\)$/,
];

function omitPlaceholder(text: string): string {
  return PLACEHOLDER.test(text) ? '' : text.trim();
}

/** Reads `old→new`, `old?new`, `+new (old)`, `(old)`, `!new` or a plain value. */
function parseCell(cell: string): ValueChange {
  const text = cell.replace(/^!/, '');
  const parts = CHANGE_NOTATIONS.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
  const value = parts ? (parts.value ?? '') : text;
  return {
    value: omitPlaceholder(value),
    original: omitPlaceholder(parts?.original ?? ''),
    isMarked: parts !== undefined || text !== cell || PLACEHOLDER.test(text),
    isRemoved: REMOVAL.test(value) || (parts !== undefined && value === ''),
  };
}

/** Combines the cell of a value with the cell of its original, where the plan has a column for that. */
export function parseValueChange(cell = '', originalCell = ''): ValueChange {
  const change = parseCell(cell);
  const originalChange = parseCell(originalCell);
  // DaVinci writes `+PH (MA)` into the column of the original.
  const replacement = originalChange.isMarked ? originalChange.value : '';
  const original = originalChange.isMarked ? originalChange.original : originalChange.value;
  return { ...change, value: change.value || replacement, original: change.original || original };
}

export function isChanged({ value, original, isMarked }: ValueChange): boolean {
  return isMarked || (value !== '' && original !== '' && value !== original);
}
