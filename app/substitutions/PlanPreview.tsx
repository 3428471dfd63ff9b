import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Hint } from '@/components/ui/Hint';
import { StatusCard } from '@/components/ui/StatusCard';
import { mergePlanEntries } from '@/domain/substitutions';
import { joinPhrases } from '@/locales/joinPhrases';
import { formatDateRange, useDateFormat, type DateFormatter } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useToday } from '@/stores/time';
import { ChangeList } from './ChangeList';
import { PlanClassField } from './PlanClassField';
import { PlanEntryRow } from './PlanEntryRow';
import { SkippedRowsNotice } from './SkippedRowsNotice';

interface PlanPreviewProps {
  preview: Schemas['PlanPreview'];
  onChangeClassName: (className: string) => void;
}

function formatCoveredDates(formatDate: DateFormatter, [firstDate, ...laterDates]: string[]): string | undefined {
  const lastDate = laterDates.at(-1);
  return firstDate && (lastDate ? formatDateRange(formatDate, firstDate, lastDate) : formatDate(firstDate, 'shortDay'));
}

/** What a feed or a file holds for the class, before it is saved. */
export function PlanPreview({ preview, onChangeClassName }: PlanPreviewProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();
  const entries = mergePlanEntries(preview.substitutions);
  const upcomingEntries = entries.filter(({ date }) => date >= today);
  const pastCount = entries.length - upcomingEntries.length;
  const title =
    entries.length > 0 ? t('substitutions.foundCount', { count: entries.length }) : t('substitutions.recognized');
  useAnnouncement(title);
  return (
    <>
      <StatusCard
        icon={CalendarCheck}
        title={title}
        subtitle={joinPhrases(
          t(`substitutions.formats.${preview.format}`),
          formatCoveredDates(formatDate, preview.dates),
        )}
      />
      <PlanClassField {...preview} onChange={onChangeClassName} />
      <SkippedRowsNotice values={preview.skippedValues} />
      {entries.length === 0 && (
        <EmptyRow icon={SearchX} message={t('substitutions.nothingForClass', { name: preview.className })} />
      )}
      <ChangeList changes={upcomingEntries} renderChange={(entry) => <PlanEntryRow entry={entry} />} />
      {pastCount > 0 && <Hint text={t('substitutions.pastChanges', { count: pastCount })} />}
    </>
  );
}
