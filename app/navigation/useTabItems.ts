import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { en } from '@/locales/en';

export interface TabItem {
  name: keyof typeof en.shell.tabs;
  icon: LucideIcon;
  badgeCount?: number;
}

/** The tabs that the user has in the active class, in order. */
export function useTabItems(): TabItem[] {
  return [
    { name: 'Overview', icon: Sunrise },
    { name: 'Tasks', icon: SquareCheckBig },
    { name: 'More', icon: Ellipsis },
  ];
}
