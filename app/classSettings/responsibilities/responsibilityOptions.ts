import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { Schemas } from '@/services/api/types';

export interface ResponsibilityOption {
  responsibility: Schemas['Responsibility'];
  icon: LucideIcon;
}

export const RESPONSIBILITY_OPTIONS: ResponsibilityOption[] = [
  { responsibility: 'homework', icon: SquareCheckBig },
  { responsibility: 'exams', icon: GraduationCap },
  { responsibility: 'events', icon: CalendarDays },
];
