import { useTranslation } from 'react-i18next';
import { canEditEvent } from '@/domain/events';
import { listRecentlyDeleted } from '@/domain/recentlyDeleted';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useActiveClass } from '@/stores/classes';
import { useEventsWithTombstones } from '@/stores/events';
import { useEventWrites } from '@/stores/eventWrites';
import { useTheme } from '@/stores/theme';
import { useNow } from '@/stores/time';
import type { DeletedItem } from '../trash/deletedItem';
import { getEventStyle } from './eventStyle';

/** The deleted events that the user may restore. */
export function useDeletedEvents(): DeletedItem[] {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const activeClass = useActiveClass();
  const { restoreEvent } = useEventWrites();
  return listRecentlyDeleted(useEventsWithTombstones(), useNow())
    .filter((event) => canEditEvent(event, activeClass))
    .map((event) => {
      const { icon, color } = getEventStyle(theme, event.visibility);
      return {
        id: event.id,
        title: event.title,
        description: joinPhrases(t('calendar.event'), formatDate(event.start, 'shortDay')),
        icon,
        color,
        deletedBy: event.updatedBy,
        deletedAt: event.updatedAt,
        restore: () => restoreEvent(event),
      };
    });
}
