import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/locales/useDateFormat';
import type { RecordDescriber } from '../sync/recordDescriber';

export function useReminderDescriber(): RecordDescriber {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  return {
    titleField: 'text',
    describeField(name, reminder) {
      const value = String(reminder[name]);
      switch (name) {
        case 'text':
          return { label: t('reminders.reminder'), text: value };
        case 'fireAt':
          return { label: t('reminders.when'), text: formatDate(value, 'dateAndTime') };
        case 'repeat':
          return {
            label: t('reminders.repeat'),
            text: t(`reminders.repeats.${value === 'daily' || value === 'weekly' ? value : 'none'}`),
          };
        default:
          return undefined;
      }
    },
  };
}
