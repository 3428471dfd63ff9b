import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '@/components/common/Row';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { useTheme } from '@/stores/theme';
import { getEventStyle } from './eventStyle';
import { useEventAudience } from './useEventAudience';
import { useEventTimeFormat } from './useEventTimeFormat';

interface EventRowProps {
  event: Schemas['Event'];
  /** The day whose list holds the row. Without it the row names the event's own date. */
  date?: string;
}

export function EventRow({ event, date }: EventRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatPeriod, formatPeriodOnDate } = useEventTimeFormat();
  const { icon, color } = getEventStyle(useTheme(), event.visibility);
  const audience = useEventAudience(event);
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={event.title}
      subtitle={joinPhrases(
        date ? formatPeriodOnDate(event, date) : formatPeriod(event),
        event.location,
        event.visibility !== 'class' && audience,
      )}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={{ borderColor: color }}
    />
  );
}
