import type { UserContext } from '../dependencies.ts';
import { ForbiddenError } from '../http/errors.ts';
import { requireVisibleRecord, type Access } from '../sync/access.ts';
import { getRow } from '../sync/collection.ts';
import { applyEdit, buildAuthorship, type Deletion } from '../sync/editable.ts';
import { writeRecord } from '../sync/runWrite.ts';
import { eventCollection } from './collections.ts';
import { normalizePeriod } from './eventPeriod.ts';
import { EDITOR_ROLES, loadPlacement, requirePlacement } from './placement.ts';
import type { CalendarEvent, EventPatch, NewEvent } from './schemas.ts';
import type { EventRow } from './tables.ts';

export async function createEvent(context: UserContext, input: NewEvent): Promise<CalendarEvent> {
  const period = normalizePeriod(input);
  const { scopeId } = await loadPlacement(context.db, context.userId, input);
  return writeRecord(context, eventCollection, [input.classId, scopeId], async (write, access) => {
    const placement = await requirePlacement(write, access, input);
    const authorship = buildAuthorship(context.userId, write.now);
    return write.insert(eventCollection, { ...input, ...period, ...placement, ...authorship });
  });
}

/** Throws 404 if the user cannot see `event`, and 403 if they can only read it, as in another class of the school. */
function requireEditor(access: Access, event: EventRow): void {
  requireVisibleRecord(access, eventCollection, event);
  const editorRoles = EDITOR_ROLES[event.visibility];
  if (!access.classes.some(({ classId, role }) => classId === event.classId && editorRoles.includes(role))) {
    throw new ForbiddenError(`Changing event ${event.id} requires role ${editorRoles.join(' or ')} in its class`);
  }
}

export async function editEvent(
  context: UserContext,
  eventId: string,
  edit: EventPatch | Deletion,
): Promise<CalendarEvent> {
  // A row never changes its class or scope, so both can be read before the lock.
  const { classId, scopeId } = await getRow(context.db, eventCollection, eventId);
  return writeRecord(context, eventCollection, [classId, scopeId], async (write, access) => {
    const event = await getRow(write.tx, eventCollection, eventId);
    requireEditor(access, event);
    // A stale edit must get the conflict from `applyEdit`, even if it does not fit the event's current period.
    const period = edit.version === event.version ? normalizePeriod({ ...event, ...edit }) : {};
    return applyEdit(write, access, eventCollection, event, { ...edit, ...period });
  });
}
