import Flag from 'lucide-react-native/icons/flag';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Users from 'lucide-react-native/icons/users';
import type { MarkerShape } from '@/components/common/Marker';
import { getPaletteColors, type SubjectStyle } from '@/components/ui/subjectStyle';
import type { Theme } from '@/constants/palettes';
import type { Schemas } from '@/services/api/types';

const TEAL_COLOR_INDEX = 5;
const VIOLET_COLOR_INDEX = 10;

export interface EventStyle extends SubjectStyle {
  shape: MarkerShape;
}

export function getEventStyle(theme: Theme, visibility: Schemas['Event']['visibility']): EventStyle {
  switch (visibility) {
    case 'class':
      return { color: theme.primary, fillColor: theme.surfaceRaised, icon: Users, shape: 'square' };
    case 'school':
      return { ...getPaletteColors(theme, TEAL_COLOR_INDEX), icon: Flag, shape: 'circle' };
    case 'private':
      return { ...getPaletteColors(theme, VIOLET_COLOR_INDEX), icon: LockKeyhole, shape: 'ring' };
  }
}
