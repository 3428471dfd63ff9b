import { subDays } from 'date-fns/subDays';
import { and, desc, eq, getTableColumns, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { STUDENT_ROLES } from '../classes/roles.ts';
import type { UserContext } from '../dependencies.ts';
import { ERASED_EVENT_FIELDS, eventCollection } from '../events/collections.ts';
import { events, type EventRow } from '../events/tables.ts';
import { NotFoundError } from '../http/errors.ts';
import { defineCronJob } from '../jobs/job.ts';
import { loadAccess, requireRole, type Access } from '../sync/access.ts';
import { selectRows } from '../sync/collection.ts';
import { runWrite } from '../sync/runWrite.ts';
import { hashEventState } from './eventState.ts';
import { saveEvents, type SavedEvent } from './saveEvents.ts';
import type { CalendarImport, UndoResult } from './schemas.ts';
import { calendarImports, type EventState } from './tables.ts';

const UNDO_RETENTION_DAYS = 30;

/** Members undo their own imports. Admins also undo their classmates', except private ones. */
function matchUndoableImports(access: Access, classId: string): SQL | undefined {
  const { userId, role, schoolId } = requireRole(access, classId, STUDENT_ROLES);
  const isAllowed =
    role === 'admin'
      ? inArray(calendarImports.scopeId, [classId, schoolId, userId])
      : and(inArray(calendarImports.scopeId, [classId, userId]), eq(calendarImports.createdBy, userId));
  return and(eq(calendarImports.classId, classId), isAllowed);
}

export async function listUndoableImports({ db, userId }: UserContext, classId: string): Promise<CalendarImport[]> {
  const { id, visibility, calendarName, eventCount, createdBy, createdAt } = getTableColumns(calendarImports);
  const rows = await db
    .select({ id, visibility, calendarName, eventCount, createdBy, createdAt })
    .from(calendarImports)
    .where(matchUndoableImports(await loadAccess(db, userId), classId))
    .orderBy(desc(createdAt));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** An event that the import created is purged at once, so that it does not fill Recently deleted. */
function revertEvent(event: EventRow, previousState: EventState | null): SavedEvent {
  return { ...event, ...(previousState ?? { ...ERASED_EVENT_FIELDS, deleted: true, purged: true }) };
}

export async function undoImport(context: UserContext, classId: string, importId: string): Promise<UndoResult> {
  const { db, userId } = context;
  const { schoolId } = requireRole(await loadAccess(db, userId), classId, STUDENT_ROLES);
  return runWrite(context, [classId, schoolId, userId], async (write) => {
    const isUndoable = matchUndoableImports(await loadAccess(write.tx, userId), classId);
    const [calendarImport] = await write.tx
      .delete(calendarImports)
      .where(and(eq(calendarImports.id, importId), isUndoable))
      .returning();
    if (!calendarImport) {
      throw new NotFoundError('Import');
    }

    const entriesByEventId = new Map(calendarImport.undoEntries.map((entry) => [entry.eventId, entry]));
    const isImported = sql`${events.id} = any(${sql.param([...entriesByEventId.keys()])})`;
    const revertedEvents: SavedEvent[] = [];
    let keptCount = 0;
    for (const event of await selectRows(write.tx, eventCollection, isImported)) {
      const entry = entriesByEventId.get(event.id);
      if (entry?.importedHash === hashEventState(event)) {
        revertedEvents.push(revertEvent(event, entry.previousState));
      } else if (!event.deleted) {
        keptCount++;
      }
    }
    await saveEvents(write, userId, calendarImport, revertedEvents);
    return { revertedCount: revertedEvents.length, keptCount };
  });
}

export const purgeImportsJob = defineCronJob('purge-calendar-imports', '40 3 * * *', async ({ db, clock }) => {
  await db.delete(calendarImports).where(lt(calendarImports.createdAt, subDays(clock.now(), UNDO_RETENTION_DAYS)));
});
