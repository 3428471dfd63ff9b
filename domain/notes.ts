import { startOfMonth } from 'date-fns/startOfMonth';
import type { Schemas } from '@/services/api/types';
import { compareText } from './compareText';
import { groupItems } from './grouping';

export type NoteText = Pick<Schemas['Note'], 'title' | 'body'>;

const MAX_HEADING_LENGTH = 60;
const MAX_EXCERPT_LENGTH = 240;
const CONTEXT_LENGTH = 40;

export function hasSameText(first: NoteText, second: NoteText): boolean {
  return first.title === second.title && first.body === second.body;
}

/** The most recently changed note first. A key is the start of a month in the device's time zone, in milliseconds. */
export function groupNotesByMonth(notes: readonly Schemas['Note'][]): Map<number, Schemas['Note'][]> {
  const sortedNotes = [...notes].sort((first, second) => compareText(second.updatedAt, first.updatedAt));
  return groupItems(sortedNotes, ({ updatedAt }) => startOfMonth(updatedAt).getTime());
}

/** Drops the half of an emoji that a cut leaves behind, which the server would reject. */
function sliceText(text: string, startIndex: number, length: number): string {
  return text.slice(startIndex, startIndex + length).replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');
}

/** A note without a title takes its first line as the heading. */
export function summarizeNote({ title, body }: NoteText): { heading: string; excerpt: string } {
  const text = sliceText(body.trimStart(), 0, MAX_EXCERPT_LENGTH);
  const firstLine = title.trim() === '' ? sliceText(text.split('\n', 1)[0] ?? '', 0, MAX_HEADING_LENGTH) : '';
  return {
    heading: title.trim() || firstLine.trim(),
    excerpt: text
      .slice(firstLine.length)
      .trim()
      .replace(/\s*\n\s*/g, ' · '),
  };
}

/** Returns the part of `text` around its first difference from `otherText`. */
export function excerptDifference(text: string, otherText: string): string {
  let differenceIndex = 0;
  while (differenceIndex < text.length && text[differenceIndex] === otherText[differenceIndex]) {
    differenceIndex++;
  }
  const startIndex = Math.max(0, differenceIndex - CONTEXT_LENGTH);
  const prefix = startIndex > 0 ? '…' : '';
  const suffix = text.length > startIndex + MAX_EXCERPT_LENGTH ? '…' : '';
  return prefix + sliceText(text, startIndex, MAX_EXCERPT_LENGTH) + suffix;
}
