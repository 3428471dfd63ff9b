import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';

export function PreviewSummary({ result }: { result: Schemas['CalendarImportResult'] }): ReactElement {
  const { t } = useTranslation();
  const { calendarName, createdCount, updatedCount, unchangedCount, invalidEventCount, outOfRangeSeriesCount } = result;
  const counts = (['created', 'updated', 'unchanged', 'removed'] as const).map((change) => {
    const count = result[`${change}Count`];
    return count > 0 && t(`calendarExchange.import.counts.${change}`, { count });
  });
  return (
    <Card>
      {calendarName !== '' && (
        <Text variant="secondary" tone="textMuted">
          {calendarName}
        </Text>
      )}
      <Text variant="hero">
        {t('calendarExchange.import.eventCount', { count: createdCount + updatedCount + unchangedCount })}
      </Text>
      <Text>{joinPhrases(...counts) || t('calendarExchange.import.emptyCalendar')}</Text>
      {outOfRangeSeriesCount > 0 && (
        <Text variant="secondary" tone="textMuted">
          {t('calendarExchange.import.outOfRange', { count: outOfRangeSeriesCount })}
        </Text>
      )}
      {invalidEventCount > 0 && (
        <Text variant="secondary" tone="warning">
          {t('calendarExchange.import.invalidEvents', { count: invalidEventCount })}
        </Text>
      )}
    </Card>
  );
}
