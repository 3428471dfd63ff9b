import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns } from '@/components/ui/Columns';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { overlapsRange } from '@/domain/dateRange';
import { getSchoolYearRange, isSchoolYearCovered } from '@/domain/holidays';
import { getSchoolYear } from '@/domain/schoolCalendar';
import { useDateFormat } from '@/locales/useDateFormat';
import { useHolidayEntries } from '@/stores/holidays';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useSession } from '@/stores/session';
import { useToday } from '@/stores/time';
import { useIsAdmin } from '../navigation/conditions';
import { getErrorMessage } from '../shell/errorMessages';
import { CountdownCard } from './CountdownCard';
import { HolidaySection } from './HolidaySection';

export function HolidayList({ schoolYear }: { schoolYear: string }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { sync } = useSession();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const { data: calendar, error, retry } = useSchoolCalendar();
  const range = getSchoolYearRange(schoolYear);
  const holidays = useHolidayEntries().filter((holiday) => overlapsRange(holiday, range));
  if (!calendar) {
    return error ? <ErrorState message={getErrorMessage(error)} onRetry={retry} /> : <LoadingState />;
  }
  return (
    <ScrollContent onRefresh={sync.synchronizeScopes}>
      <Columns>
        <>
          {schoolYear === getSchoolYear(today) && <CountdownCard calendar={calendar} />}
          <HolidaySection
            title={t('holidays.upcoming', { schoolYear })}
            holidays={holidays.filter(({ endDate }) => endDate >= today)}
          />
          {!isSchoolYearCovered(calendar, schoolYear) && (
            <EmptyRow
              icon={CalendarOff}
              message={t('holidays.noDatesAfter', { date: formatDate(calendar.endDate, 'shortDayWithYear') })}
            />
          )}
        </>
        <DeferredContent>
          <HolidaySection title={t('holidays.past')} holidays={holidays.filter(({ endDate }) => endDate < today)} />
          <Hint text={t(isAdmin ? 'holidays.adminHint' : 'holidays.readerHint')} />
          <Hint text={t('holidays.source')} />
        </DeferredContent>
      </Columns>
    </ScrollContent>
  );
}
