import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coins from 'lucide-react-native/icons/coins';
import Cpu from 'lucide-react-native/icons/cpu';
import Croissant from 'lucide-react-native/icons/croissant';
import Drama from 'lucide-react-native/icons/drama';
import Earth from 'lucide-react-native/icons/earth';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Leaf from 'lucide-react-native/icons/leaf';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Music from 'lucide-react-native/icons/music';
import Notebook from 'lucide-react-native/icons/notebook';
import Palette from 'lucide-react-native/icons/palette';
import Radical from 'lucide-react-native/icons/radical';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import Volleyball from 'lucide-react-native/icons/volleyball';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Theme } from '@/constants/palettes';
import type { Schemas } from '@/services/api/types';
import { useTheme } from '@/stores/theme';

export type SubjectAppearance = Pick<Schemas['Subject'], 'colorIndex' | 'icon'>;

export const SUBJECT_ICONS: Record<SubjectAppearance['icon'], LucideIcon> = {
  radical: Radical,
  'book-open': BookOpen,
  'messages-square': MessagesSquare,
  leaf: Leaf,
  landmark: Landmark,
  atom: Atom,
  palette: Palette,
  earth: Earth,
  volleyball: Volleyball,
  croissant: Croissant,
  music: Music,
  'flask-conical': FlaskConical,
  scale: Scale,
  'heart-handshake': HeartHandshake,
  cpu: Cpu,
  languages: Languages,
  'scroll-text': ScrollText,
  drama: Drama,
  wrench: Wrench,
  coins: Coins,
  users: Users,
  notebook: Notebook,
};

export interface PaletteColors {
  color: string;
  fillColor: string;
}

export interface SubjectStyle extends PaletteColors {
  icon: LucideIcon;
}

/** Falls back to neutral colors, as for a subject that has not arrived yet. */
export function getPaletteColors(theme: Theme, colorIndex = -1): PaletteColors {
  return {
    color: theme.subjectColors[colorIndex] ?? theme.primary,
    fillColor: theme.subjectFills[colorIndex] ?? theme.surface,
  };
}

export function getSubjectStyle(theme: Theme, subject: SubjectAppearance | undefined): SubjectStyle {
  return { ...getPaletteColors(theme, subject?.colorIndex), icon: SUBJECT_ICONS[subject?.icon ?? 'notebook'] };
}

export function useSubjectStyle(subject: SubjectAppearance | undefined): SubjectStyle {
  return getSubjectStyle(useTheme(), subject);
}
