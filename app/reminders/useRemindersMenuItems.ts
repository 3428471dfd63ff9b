import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { listRemindersInState } from '@/domain/reminders';
import { useReminders } from '@/stores/reminders';
import type { MenuItem } from '../more/menuItem';
import { useFireTimeFormat } from './useFireTimeFormat';

export function useRemindersMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const { formatFireTime } = useFireTimeFormat();
  const [nextReminder] = listRemindersInState(useReminders(), 'scheduled');
  return [
    {
      group: 'mine',
      screen: 'Reminders',
      icon: Bell,
      title: t('reminders.title'),
      sidebarLabel: t('reminders.title'),
      subtitle: nextReminder
        ? t('reminders.nextAt', { time: formatFireTime(nextReminder.fireAt) })
        : t('reminders.scheduledCount', { count: 0 }),
    },
  ];
}
