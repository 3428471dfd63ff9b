import type { LucideIcon } from 'lucide-react-native';

/** An entry of the More tab. */
export interface MenuItem {
  /** `mine` entries show as tiles, the others as rows. */
  group: 'mine' | 'class' | 'account';
  /** A screen without required parameters. */
  screen: keyof ReactNavigation.RootParamList;
  icon: LucideIcon;
  title: string;
  subtitle: string;
  /** Also lists the entry in the wide layout's sidebar, under this short name. */
  sidebarLabel?: string;
}
