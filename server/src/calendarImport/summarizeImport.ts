import type { ParsedCalendar } from './parser/types.ts';
import type { ImportPlan } from './planImport.ts';
import type { ImportResult, PreviewEvent } from './schemas.ts';

const MAX_PREVIEW_COUNT_PER_KIND = 100;

function listChangesByDate({ changes }: ImportPlan, change: PreviewEvent['change']): PreviewEvent[] {
  return changes
    .filter((plannedChange) => plannedChange.change === change)
    .map(({ event: { id, title, location, allDay, start, end } }) => ({
      id,
      change,
      title,
      location,
      allDay,
      start,
      end,
    }))
    .sort((first, second) => (first.start < second.start ? -1 : 1));
}

export function summarizeImport(importId: string | null, calendar: ParsedCalendar, plan: ImportPlan): ImportResult {
  const created = listChangesByDate(plan, 'created');
  const updated = listChangesByDate(plan, 'updated');
  const removed = listChangesByDate(plan, 'removed');
  return {
    importId,
    calendarName: calendar.name,
    createdCount: created.length,
    updatedCount: updated.length,
    removedCount: removed.length,
    unchangedCount: plan.unchangedCount,
    invalidEventCount: calendar.invalidEventCount,
    outOfRangeSeriesCount: calendar.outOfRangeSeriesCount,
    preview: [created, updated, removed].flatMap((events) => events.slice(0, MAX_PREVIEW_COUNT_PER_KIND)),
  };
}
