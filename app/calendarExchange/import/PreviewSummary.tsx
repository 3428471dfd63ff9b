import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';
import { Hint } from '@/components/ui/Hint';
import { StatusCard } from '@/components/ui/StatusCard';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';

export function PreviewSummary({ result }: { result: Schemas['CalendarImportResult'] }): ReactElement {
  const { t } = useTranslation();
  const { createdCount, updatedCount, unchangedCount, invalidEventCount, outOfRangeSeriesCount } = result;
  const counts = (['created', 'updated', 'unchanged', 'removed'] as const).map((change) => {
    const count = result[`${change}Count`];
    return count > 0 && t(`calendarExchange.import.counts.${change}`, { count });
  });
  return (
    <>
      <StatusCard
        icon={CalendarCheck}
        title={t('calendarExchange.import.eventCount', { count: createdCount + updatedCount + unchangedCount })}
        subtitle={joinPhrases(...counts) || t('calendarExchange.import.emptyCalendar')}
      />
      {outOfRangeSeriesCount > 0 && (
        <Hint text={t('calendarExchange.import.outOfRange', { count: outOfRangeSeriesCount })} />
      )}
      {invalidEventCount > 0 && (
        <ErrorText message={t('calendarExchange.import.invalidEvents', { count: invalidEventCount })} />
      )}
    </>
  );
}
