import { useTranslation } from 'react-i18next';
import type { RecordDescriber } from '../sync/recordDescriber';
import { useEventTimeFormat } from './useEventTimeFormat';

export function useEventDescriber(): RecordDescriber {
  const { t } = useTranslation();
  const { formatPeriod } = useEventTimeFormat();
  return {
    titleField: 'title',
    describeField(name, event) {
      switch (name) {
        case 'title':
        case 'location':
        case 'description':
          return { label: t(`calendar.fields.${name}`), text: String(event[name]) };
        // The period changes as a whole, so `start` stands for `allDay` and `end` as well.
        case 'start':
          return {
            label: t('calendar.fields.period'),
            text: formatPeriod({ allDay: event.allDay === true, start: String(event.start), end: String(event.end) }),
          };
        default:
          return undefined;
      }
    },
  };
}
