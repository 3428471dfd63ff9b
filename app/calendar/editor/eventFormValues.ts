import { convertToPeriod, type PeriodInput } from '@/domain/eventPeriodInput';
import type { EventContent } from '@/domain/events';
import type { Schemas } from '@/services/api/types';

export type EventFormValues = Pick<Schemas['Event'], 'title' | 'location' | 'description' | 'visibility'> & {
  period: PeriodInput;
};

export function buildEventContent({ title, location, description, period }: EventFormValues): EventContent {
  return { title: title.trim(), location: location.trim(), description, ...convertToPeriod(period) };
}
