import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { DateTimeInputProps } from './types';

// Pickers and formatters need a full Date for a time. This day has no daylight saving change in any zone.
const TIME_REFERENCE_DATE = '2001-01-01';

export const MODE_APPEARANCE = {
  date: { icon: Calendar, pattern: 'shortDayWithYear' },
  time: { icon: Clock, pattern: 'time' },
} as const;

export function parseInputValue(mode: DateTimeInputProps['mode'], value: string): Date {
  return parseISO(mode === 'date' ? value : `${TIME_REFERENCE_DATE}T${value}`);
}
