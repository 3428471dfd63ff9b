import { useTranslation } from 'react-i18next';
import { formatPlainDate } from '@/domain/plainDate';
import { useDateFormat } from '@/locales/useDateFormat';
import { usePlanSettings, useSubstitutionFeed } from '@/stores/substitutions';
import { useToday } from '@/stores/time';

/** When the school's plan was last fetched or uploaded: "16:45" today, and with the date otherwise. */
export function usePlanTime(): string | undefined {
  const formatDate = useDateFormat();
  const today = useToday();
  const instants = [useSubstitutionFeed()?.fetchedAt, usePlanSettings().uploadedAt];
  const instant = instants.filter(Boolean).sort().pop();
  if (!instant) {
    return undefined;
  }
  return formatDate(instant, formatPlainDate(new Date(instant)) === today ? 'time' : 'dateAndTime');
}

/** "Substitutions as of 16:45", or undefined for a class that has never read a plan. */
export function useSubstitutionCaption(): string | undefined {
  const { t } = useTranslation();
  const time = usePlanTime();
  return time && t('substitutions.caption', { time });
}
