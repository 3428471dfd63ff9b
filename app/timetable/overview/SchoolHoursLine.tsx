import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDaySummary } from '@/stores/timetable';
import { formatTimeRange } from '../lessonText';

/** The summary card's line "8:00 – 11:25 · ends early". */
export function SchoolHoursLine({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const { time, deviations = [] } = useDaySummary(date) ?? {};
  const remarks = joinPhrases(...deviations.map((deviation) => t(`timetable.deviations.${deviation}`)));
  if (!time && remarks === '') {
    return null;
  }
  return (
    <Text variant="secondary" tone="onSummaryCard">
      {time && (
        <Text variant="secondary" weight="semibold" tone="onSummaryCard">
          {formatTimeRange(time)}
        </Text>
      )}
      {time && remarks !== '' && ' · '}
      {remarks}
    </Text>
  );
}
