import { useMemo } from 'react';
import { listHolidayEntries, type HolidayEntry } from '@/domain/holidays';
import { useLocale } from '@/locales/useLocale';
import { unwrapData } from '@/services/api/apiClient';
import { useActiveClass } from './classes';
import { useRecords } from './records';
import { useSchoolCalendar } from './schoolCalendar';
import { useSession } from './session';

interface SchoolFreeDayWrites {
  createSchoolFreeDay: (input: Omit<HolidayEntry, 'kind'>) => Promise<unknown>;
  deleteSchoolFreeDay: (id: string) => Promise<unknown>;
}

/** The state's holidays and the active class's school-free days, in date order. */
export function useHolidayEntries(): HolidayEntry[] {
  const locale = useLocale();
  const { data: calendar } = useSchoolCalendar();
  const schoolFreeDays = useRecords('schoolFreeDays', useActiveClass().classId);
  return useMemo(
    () => listHolidayEntries(calendar?.holidays ?? [], schoolFreeDays, locale),
    [calendar, locale, schoolFreeDays],
  );
}

/** Both writes need a connection. */
export function useSchoolFreeDayWrites(): SchoolFreeDayWrites {
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  return {
    createSchoolFreeDay({ id, name, startDate, endDate }) {
      const request = {
        params: { header: { 'Idempotency-Key': id } },
        body: { id, classId, name, startDate, endDate },
      };
      return sync.cacheResponse('schoolFreeDays', unwrapData(api.POST('/school-free-days', request)));
    },
    deleteSchoolFreeDay(id) {
      const request = { params: { path: { id } } };
      return sync.cacheResponse('schoolFreeDays', unwrapData(api.DELETE('/school-free-days/{id}', request)));
    },
  };
}
