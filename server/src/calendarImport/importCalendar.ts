import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { userCollection } from '../auth/collections.ts';
import { classCollection } from '../classes/collections.ts';
import type { Queryable } from '../database/database.ts';
import type { UserContext } from '../dependencies.ts';
import { EDITOR_ROLES, loadPlacement, requirePlacement, type EventPlacement } from '../events/placement.ts';
import { MAX_EVENT_DESCRIPTION_LENGTH, MAX_EVENT_LOCATION_LENGTH, MAX_EVENT_TITLE_LENGTH } from '../events/schemas.ts';
import { events } from '../events/tables.ts';
import { consumeAttempt } from '../rateLimits/rateLimits.ts';
import { loadAccess, requireRole } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import type { Write } from '../sync/write.ts';
import { hashEventState, pickEventState } from './eventState.ts';
import { parseCalendarFile } from './parseCalendarFile.ts';
import type { ParsedCalendar, ParseOptions } from './parser/types.ts';
import { planImport, type ImportedEvent, type PlannedChange } from './planImport.ts';
import { saveEvents } from './saveEvents.ts';
import type { ImportQuery, ImportResult } from './schemas.ts';
import { summarizeImport } from './summarizeImport.ts';
import { calendarImports } from './tables.ts';

const MAX_IMPORT_ATTEMPTS = 120;
const DEFAULT_TITLES = { de: 'Ohne Titel', en: 'Untitled' };

async function loadParseOptions({ db, userId }: UserContext, classId: string): Promise<ParseOptions> {
  const startYear = parseInt((await getRow(db, classCollection, classId)).schoolYear);
  const { locale } = await getRow(db, userCollection, userId);
  return {
    seriesRange: { startDate: `${startYear}-08-01`, endDate: `${startYear + 1}-08-31` },
    maxLengths: {
      title: MAX_EVENT_TITLE_LENGTH,
      description: MAX_EVENT_DESCRIPTION_LENGTH,
      location: MAX_EVENT_LOCATION_LENGTH,
    },
    defaultTitle: DEFAULT_TITLES[locale],
  };
}

/** Only the posting class's events match: a class never changes another class's school-wide events. */
function selectMatchingEvents(
  db: Queryable,
  placement: EventPlacement,
  calendar: ParsedCalendar,
): Promise<ImportedEvent[]> {
  const { id, icsUid, icsRecurrenceId, title, description, location, allDay, start, end, deleted } = events;
  const uids = new Set([...calendar.completeUids, ...calendar.occurrences.map((occurrence) => occurrence.icsUid)]);
  return db
    .select({ id, icsUid, icsRecurrenceId, title, description, location, allDay, start, end, deleted })
    .from(events)
    .where(
      and(
        eq(events.scopeId, placement.scopeId),
        eq(events.classId, placement.classId),
        sql`${icsUid} = any(${sql.param([...uids])})`,
      ),
    );
}

/** Returns the id of the import. */
async function applyChanges(
  write: Write,
  userId: string,
  placement: EventPlacement,
  calendarName: string,
  changes: PlannedChange[],
): Promise<string> {
  const importId = randomUUID();
  await saveEvents(
    write,
    userId,
    placement,
    changes.map(({ event }) => ({ ...event, purged: false, importId })),
  );
  const undoEntries = changes.map(({ event, previousEvent }) => ({
    eventId: event.id,
    importedHash: hashEventState(event),
    previousState: previousEvent ? pickEventState(previousEvent) : null,
  }));
  await write.tx.insert(calendarImports).values({
    ...placement,
    id: importId,
    calendarName,
    eventCount: changes.length,
    undoEntries,
    createdBy: userId,
    createdAt: write.now,
  });
  return importId;
}

/** `readFile` is called only after the role check, so that a stranger can cause neither an upload nor a download. */
export async function importCalendar(
  context: UserContext,
  classId: string,
  { visibility, dryRun }: ImportQuery,
  readFile: () => Promise<Buffer>,
): Promise<ImportResult> {
  const { db, userId } = context;
  requireRole(await loadAccess(db, userId), classId, EDITOR_ROLES[visibility]);
  await consumeAttempt(db, { key: `calendar-import:${userId}`, maxAttempts: MAX_IMPORT_ATTEMPTS });
  const options = await loadParseOptions(context, classId);
  const calendar = await parseCalendarFile(await readFile(), options, userId);
  const placement = await loadPlacement(db, userId, { classId, visibility });

  if (dryRun === 'true') {
    const existingEvents = await selectMatchingEvents(db, placement, calendar);
    return summarizeImport(null, calendar, planImport(calendar, existingEvents, options.seriesRange));
  }
  return runWrite(context, [classId, placement.scopeId], async (write) => {
    await requirePlacement(write, await loadAccess(write.tx, userId), placement);
    const plan = planImport(calendar, await selectMatchingEvents(write.tx, placement, calendar), options.seriesRange);
    const hasChanges = plan.changes.length > 0;
    const importId = hasChanges ? await applyChanges(write, userId, placement, calendar.name, plan.changes) : null;
    return summarizeImport(importId, calendar, plan);
  });
}
