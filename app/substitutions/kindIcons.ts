import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import DoorOpen from 'lucide-react-native/icons/door-open';
import UserRound from 'lucide-react-native/icons/user-round';
import type { Schemas } from '@/services/api/types';

export const KIND_ICONS: Record<Schemas['Substitution']['kind'], LucideIcon> = {
  cancelled: CalendarX,
  room: DoorOpen,
  teacher: UserRound,
  moved: ArrowRightLeft,
};
