import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { LinkedText } from '@/components/ui/linkedText/LinkedText';
import { getEventDates } from '@/domain/events';
import type { Schemas } from '@/services/api/types';
import { useTheme } from '@/stores/theme';
import { showErrorToast } from '../../shell/errorMessages';
import { Countdown } from '../../tasks/Countdown';
import { getEventStyle } from '../eventStyle';
import { useEventAudience } from '../useEventAudience';
import { useEventTimeFormat } from '../useEventTimeFormat';

function DetailLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <HStack>
      <Icon icon={icon} size={18} />
      <Text selectable>{text}</Text>
    </HStack>
  );
}

export function EventCard({ event }: { event: Schemas['Event'] }): ReactElement {
  const { formatPeriod } = useEventTimeFormat();
  const { icon, color, fillColor } = getEventStyle(useTheme(), event.visibility);
  const audience = useEventAudience(event);
  return (
    <Card style={{ borderColor: color, backgroundColor: fillColor }}>
      <HStack>
        <Icon icon={icon} color={color} size={18} />
        <Text weight="medium" color={color}>
          {audience}
        </Text>
      </HStack>
      <Text variant="title" selectable>
        {event.title}
      </Text>
      <HStack gap="md">
        <VStack gap="sm" fills>
          <DetailLine icon={Clock} text={formatPeriod(event)} />
          {event.location !== '' && <DetailLine icon={MapPin} text={event.location} />}
        </VStack>
        <Countdown date={getEventDates(event).startDate} color={color} />
      </HStack>
      {event.description !== '' && (
        <>
          <Divider />
          <LinkedText text={event.description} onLinkError={showErrorToast} selectable />
        </>
      )}
    </Card>
  );
}
