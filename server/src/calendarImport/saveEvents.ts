import { and, eq, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../batches/batches.ts';
import { eventCollection } from '../events/collections.ts';
import type { EventPlacement } from '../events/placement.ts';
import { events, type EventRow } from '../events/tables.ts';
import { selectRows } from '../sync/collection.ts';
import type { Write } from '../sync/write.ts';
import type { ImportedEvent } from './planImport.ts';

// Other requests are served between two batches.
const BATCH_SIZE = 1000;

export type SavedEvent = ImportedEvent & Pick<EventRow, 'purged' | 'importId'>;

/**
 * Inserts or overwrites events. Each batch travels as one JSON parameter, because building a statement with a
 * parameter per value takes Drizzle longer than PostgreSQL takes to run it.
 */
export async function saveEvents(
  write: Write,
  userId: string,
  { scopeId, classId, visibility }: EventPlacement,
  savedEvents: SavedEvent[],
): Promise<void> {
  const revision = write.getNextRevision(scopeId);
  const now = write.now.toISOString();
  const savedRows: EventRow[] = [];
  for (const batch of splitIntoBatches(savedEvents, BATCH_SIZE)) {
    // A purged event has no authors, so importing it again makes the importing user its creator.
    await write.tx.execute(sql`
      insert into ${events} (
        id, title, description, location, all_day, start, "end", deleted, purged, ics_uid, ics_recurrence_id, import_id,
        scope_id, class_id, visibility, revision, created_by, created_at, updated_by, updated_at)
      select batch.*, ${scopeId}, ${classId}, ${visibility}, ${revision}, ${userId}, ${now}, ${userId}, ${now}
      from json_to_recordset(${JSON.stringify(batch)}) as batch (
        id uuid, title text, description text, location text, "allDay" boolean, start text, "end" text,
        deleted boolean, purged boolean, "icsUid" text, "icsRecurrenceId" text, "importId" uuid)
      on conflict (id) do update set
        title = excluded.title, description = excluded.description, location = excluded.location,
        all_day = excluded.all_day, start = excluded.start, "end" = excluded."end",
        deleted = excluded.deleted, purged = excluded.purged,
        ics_uid = excluded.ics_uid, ics_recurrence_id = excluded.ics_recurrence_id, import_id = excluded.import_id,
        revision = excluded.revision, version = ${events.version} + 1,
        created_by = case
          when excluded.purged then null
          when ${events.purged} then excluded.created_by
          else ${events.createdBy}
        end,
        updated_by = case when excluded.purged then null else excluded.updated_by end,
        updated_at = excluded.updated_at`);
    const isInBatch = sql`${events.id} = any(${sql.param(batch.map(({ id }) => id))})`;
    savedRows.push(...(await selectRows(write.tx, eventCollection, and(eq(events.scopeId, scopeId), isInBatch))));
  }
  await write.trackChanges(eventCollection, savedRows);
}
