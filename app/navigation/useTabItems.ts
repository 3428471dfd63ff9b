import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { en } from '@/locales/en';
import { useUnreadChatCount } from '@/stores/chat';
import { useOpenLetterCount } from '@/stores/letters';
import { useIsStudent } from './conditions';

export interface TabItem {
  name: keyof typeof en.shell.tabs;
  icon: LucideIcon;
  badgeCount?: number;
}

/** The tabs that the user has in the active class, in order. */
export function useTabItems(): TabItem[] {
  const unreadCount = useUnreadChatCount();
  const openLetterCount = useOpenLetterCount();
  const isStudent = useIsStudent();
  const chatItems: TabItem[] = isStudent ? [{ name: 'Chat', icon: MessageSquare, badgeCount: unreadCount }] : [];
  return [
    { name: 'Overview', icon: Sunrise },
    { name: 'Timetable', icon: LayoutGrid },
    { name: 'Tasks', icon: SquareCheckBig },
    { name: 'Calendar', icon: CalendarDays },
    ...chatItems,
    { name: 'More', icon: Ellipsis, badgeCount: isStudent ? 0 : openLetterCount },
  ];
}
