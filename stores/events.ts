import { useMemo } from 'react';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from './classes';
import { useRecord, useRecordsById } from './records';
import { useSession } from './session';

type CalendarEvent = Schemas['Event'];

/** The active class's events, its school's, and the user's private ones in that class. Includes tombstones. */
export function useEventsWithTombstones(): CalendarEvent[] {
  const { classId, schoolClass } = useActiveClass();
  const classEvents = useRecordsById('events', classId);
  const schoolEvents = useRecordsById('events', schoolClass.schoolId);
  const privateEvents = useRecordsById('events', useSession().userId);
  return useMemo(
    () =>
      Object.values(classEvents).concat(
        Object.values(schoolEvents),
        Object.values(privateEvents).filter((event) => event.classId === classId),
      ),
    [classEvents, classId, privateEvents, schoolEvents],
  );
}

export function useEvents(): CalendarEvent[] {
  const events = useEventsWithTombstones();
  return useMemo(() => events.filter((event) => !event.deleted), [events]);
}

/** Returns an event that the active class shows, or its tombstone. */
export function useEvent(eventId: string): CalendarEvent | undefined {
  const { classId, schoolClass } = useActiveClass();
  const classEvent = useRecord('events', classId, eventId);
  const schoolEvent = useRecord('events', schoolClass.schoolId, eventId);
  const privateEvent = useRecord('events', useSession().userId, eventId);
  return privateEvent?.classId === classId ? privateEvent : (classEvent ?? schoolEvent);
}
