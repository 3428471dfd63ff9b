import type { LucideIcon } from 'lucide-react-native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Star from 'lucide-react-native/icons/star';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { getPaletteColors, type PaletteColors } from '@/components/ui/subjectStyle';
import type { Theme } from '@/constants/palettes';
import type { HolidayEntry } from '@/domain/holidays';

const GREEN_COLOR_INDEX = 3;

export const HOLIDAY_ICONS: Record<HolidayEntry['kind'], LucideIcon> = {
  school: TreePalm,
  public: Star,
  class: CalendarOff,
};

export function getHolidayColors(theme: Theme): PaletteColors {
  return getPaletteColors(theme, GREEN_COLOR_INDEX);
}
