import { randomUUID } from 'node:crypto';
import type { EventRow } from '../events/tables.ts';
import type { DateRange } from '../schoolCalendar/holidays.ts';
import { pickEventState } from './eventState.ts';
import type { ParsedCalendar } from './parser/types.ts';
import type { PreviewEvent } from './schemas.ts';
import type { EventState } from './tables.ts';

type IcsIdentity = Pick<EventRow, 'icsUid' | 'icsRecurrenceId'>;

export type ImportedEvent = EventState & IcsIdentity & { id: string };

export interface PlannedChange {
  change: PreviewEvent['change'];
  event: ImportedEvent;
  previousEvent: ImportedEvent | undefined;
}

export interface ImportPlan {
  changes: PlannedChange[];
  unchangedCount: number;
}

function getEventKey({ icsUid, icsRecurrenceId }: IcsIdentity): string {
  return `${icsRecurrenceId}/${icsUid}`;
}

function hasSameState(first: EventState, second: EventState): boolean {
  return JSON.stringify(pickEventState(first)) === JSON.stringify(pickEventState(second));
}

/** An occurrence from another school year is missing from the file's expansion without having been dropped. */
function isCoveredByRange({ icsRecurrenceId }: IcsIdentity, { startDate, endDate }: DateRange): boolean {
  const date = icsRecurrenceId?.slice(0, 'YYYY-MM-DD'.length);
  return date === undefined || (date >= startDate && date <= endDate);
}

function planRemoval(previousEvent: ImportedEvent): PlannedChange {
  return { change: 'removed', event: { ...previousEvent, deleted: true }, previousEvent };
}

/** Matches the file's occurrences to earlier imported events and their tombstones, by UID and RECURRENCE-ID. */
export function planImport(
  calendar: ParsedCalendar,
  existingEvents: ImportedEvent[],
  seriesRange: DateRange,
): ImportPlan {
  // Where a tombstone and a live event share a key, the live event comes last and wins.
  const sortedEvents = existingEvents.toSorted((first, second) => Number(second.deleted) - Number(first.deleted));
  const unmatchedEvents = new Map(sortedEvents.map((event) => [getEventKey(event), event]));
  const plan: ImportPlan = { changes: [], unchangedCount: 0 };

  for (const { isCancelled, ...occurrence } of calendar.occurrences) {
    const previousEvent = unmatchedEvents.get(getEventKey(occurrence));
    unmatchedEvents.delete(getEventKey(occurrence));
    const event = { ...occurrence, id: previousEvent?.id ?? randomUUID(), deleted: false };
    if (!previousEvent || previousEvent.deleted) {
      if (!isCancelled) {
        plan.changes.push({ change: 'created', event, previousEvent });
      }
    } else if (isCancelled) {
      plan.changes.push(planRemoval(previousEvent));
    } else if (hasSameState(event, previousEvent)) {
      plan.unchangedCount++;
    } else {
      plan.changes.push({ change: 'updated', event, previousEvent });
    }
  }

  // A series that moves to another time gets new recurrence ids, and its old occurrences would stay as duplicates.
  const completeUids = new Set<string | null>(calendar.completeUids);
  for (const event of unmatchedEvents.values()) {
    if (!event.deleted && completeUids.has(event.icsUid) && isCoveredByRange(event, seriesRange)) {
      plan.changes.push(planRemoval(event));
    }
  }
  return plan;
}
