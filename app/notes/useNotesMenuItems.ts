import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/stores/records';
import { useSession } from '@/stores/session';
import type { MenuItem } from '../more/menuItem';

export function useNotesMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const count = useRecords('notes', useSession().userId).length;
  const title = t('notes.title');
  return [
    {
      group: 'mine',
      screen: 'Notes',
      icon: NotebookPen,
      title,
      subtitle: t('notes.count', { count }),
      sidebarLabel: title,
    },
  ];
}
