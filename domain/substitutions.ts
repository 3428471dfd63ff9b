import type { Schemas } from '@/services/api/types';
import { groupItems } from './grouping';

export type PlanEntry = Schemas['PlanPreviewEntry'];

/** Equal entries of consecutive periods, from `period` to `lastPeriod`. */
export interface MergedPlanEntry extends PlanEntry {
  lastPeriod: number;
}

const MERGE_FIELDS = [
  'date',
  'kind',
  'subjectId',
  'replacementSubjectId',
  'subject',
  'room',
  'teacher',
  'note',
] as const;

/** Returns the merged entries by date, then by period. */
export function mergePlanEntries(entries: readonly PlanEntry[]): MergedPlanEntry[] {
  const sortedEntries = [...entries].sort(
    (first, second) => first.date.localeCompare(second.date) || first.period - second.period,
  );
  const latestByContent = new Map<string, MergedPlanEntry>();
  const mergedEntries: MergedPlanEntry[] = [];
  for (const entry of sortedEntries) {
    const content = JSON.stringify(MERGE_FIELDS.map((field) => entry[field]));
    const latestEntry = latestByContent.get(content);
    if (latestEntry && entry.period <= latestEntry.lastPeriod + 1) {
      latestEntry.lastPeriod = entry.period;
    } else {
      const mergedEntry = { ...entry, lastPeriod: entry.period };
      latestByContent.set(content, mergedEntry);
      mergedEntries.push(mergedEntry);
    }
  }
  return mergedEntries;
}

/** The plan's names that the server matched to no subject, with the number of entries that use each. */
export function listUnmatchedNames(entries: readonly PlanEntry[]): { name: string; entryCount: number }[] {
  const names = entries.flatMap(({ subjectId, replacementSubjectId, course, subject, originalSubject }) => [
    subjectId === null ? course || originalSubject || subject : '',
    originalSubject !== '' && replacementSubjectId === null ? subject : '',
  ]);
  return [...groupItems(names.filter(Boolean), (name) => name)]
    .map(([name, occurrences]) => ({ name, entryCount: occurrences.length }))
    .sort((first, second) => first.name.localeCompare(second.name));
}
