import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui/Section';
import type { SeparatorEntry } from '@/domain/chatEntries';
import { addPlainDays } from '@/domain/plainDate';
import { useDateFormat } from '@/locales/useDateFormat';
import { useToday } from '@/stores/time';

export const Separator = memo(function Separator({ date, newCount }: SeparatorEntry): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const today = useToday();

  function getTitle(): string {
    if (date === undefined) {
      return t('chat.newMessages');
    }
    if (date === today) {
      return t('common.today');
    }
    if (date === addPlainDays(today, -1)) {
      return t('chat.yesterday');
    }
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isThisYear ? 'longDay' : 'shortDayWithYear');
  }

  const note = newCount === undefined ? undefined : t('chat.newCount', { count: newCount });
  return <SectionHeader title={getTitle()} note={note} noteUrgency="warning" />;
});
