const MAX_CELL_LENGTH = 500;
const MAX_NAME_LENGTH = 40;
// The zero-width joiner is part of many emoji.
const INVISIBLE_CHARACTER = /(?!\u200d)\p{Cf}/gu;

/** Shortens `text` without leaving an unpaired surrogate, which PostgreSQL cannot store. */
export function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/\p{Surrogate}/gu, '')
    .trim();
}

export function truncateName(name: string): string {
  return truncateText(name, MAX_NAME_LENGTH);
}

/** Reduces a cell to one line of bounded length, without control or zero-width characters. */
export function normalizeCell(text: string): string {
  const line = text.replace(INVISIBLE_CHARACTER, '').replace(/[\s\p{Cc}]+/gu, ' ');
  return truncateText(line.normalize(), MAX_CELL_LENGTH);
}
