import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <HStack role="alert" gap="row">
      <Icon icon={CircleAlert} size={16} tone="danger" />
      <Text variant="secondary" tone="danger">
        {message}
      </Text>
    </HStack>
  );
}
