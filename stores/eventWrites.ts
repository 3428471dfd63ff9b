import { pickChangedFields } from '@/domain/changedFields';
import { pickEventChanges, type EventContent } from '@/domain/events';
import { unwrapData } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';
import { useSession } from './session';
import { selectRecordsById } from './sync/selectors';

type CalendarEvent = Schemas['Event'];

/** `base` is the event as the user saw it. A write rejects with `version_conflict` if it has changed since. */
export interface EventWrites {
  createEvent: (body: Required<Schemas['NewEvent']>) => Promise<CalendarEvent>;
  /** Restores `base` if it is a tombstone. */
  updateEvent: (base: CalendarEvent, changes: Partial<EventContent>) => Promise<CalendarEvent>;
  deleteEvent: (base: CalendarEvent) => Promise<CalendarEvent>;
  restoreEvent: (base: CalendarEvent) => Promise<CalendarEvent>;
}

function isEmpty(changes: object): boolean {
  return Object.keys(changes).length === 0;
}

/** Events bypass the offline queue, so each write needs a connection. */
export function useEventWrites(): EventWrites {
  const { api, sync } = useSession();

  /** Settles a conflict silently if the event already has `expectedFields`, as after a lost response. */
  async function sendEdit(
    { id, scopeId }: CalendarEvent,
    expectedFields: Partial<CalendarEvent>,
    response: Promise<CalendarEvent>,
  ): Promise<CalendarEvent> {
    try {
      return await sync.cacheResponse('events', response);
    } catch (error) {
      const event = selectRecordsById(sync.store.getState().scopes, 'events', scopeId)[id];
      if (hasErrorCode(error, 'version_conflict') && event && isEmpty(pickChangedFields(event, expectedFields))) {
        return event;
      }
      throw error;
    }
  }

  async function updateEvent(base: CalendarEvent, changes: Partial<EventContent>): Promise<CalendarEvent> {
    if (isEmpty(changes) && !base.deleted) {
      return base;
    }
    const body: Schemas['EventPatch'] = { ...changes, version: base.version, ...(base.deleted && { deleted: false }) };
    const response = unwrapData(api.PATCH('/events/{id}', { params: { path: { id: base.id } }, body }));
    return sendEdit(base, { ...changes, deleted: false }, response);
  }

  function deleteEvent(base: CalendarEvent): Promise<CalendarEvent> {
    const params = { path: { id: base.id }, query: { version: base.version } };
    return sendEdit(base, { deleted: true }, unwrapData(api.DELETE('/events/{id}', { params })));
  }

  async function createEvent(body: Required<Schemas['NewEvent']>): Promise<CalendarEvent> {
    const params = { header: { 'Idempotency-Key': body.id } };
    const event = await sync.cacheResponse('events', unwrapData(api.POST('/events', { params, body })));
    // After a lost response the server replays the first attempt, which lacks what the user has typed since.
    return updateEvent(event, pickEventChanges(event, body));
  }

  return { createEvent, updateEvent, deleteEvent, restoreEvent: (base) => updateEvent(base, {}) };
}
