import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Section } from '@/components/ui/Section';
import { listUnreadMessages } from '@/domain/chat';
import { MAX_EXACT_UNREAD_COUNT, useChatReader, useChatWindow } from '@/stores/chat';
import { useMemberName } from '@/stores/classes';

/** The Overview's section. Renders nothing when no message is unread. */
export function UnreadChatSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const unreadMessages = listUnreadMessages(useChatWindow().messages, useChatReader());
  const latestMessage = unreadMessages.at(-1);
  if (!latestMessage) {
    return null;
  }
  const count = unreadMessages.length;
  const name = getMemberName(latestMessage.authorId) ?? t('chat.formerMember');
  const preview = latestMessage.text || (latestMessage.attachment?.name ?? t('chat.fileRemoved'));
  return (
    <Section title={t('shell.tabs.Chat')}>
      <RowFrame label={null} onPress={() => navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true })}>
        <Icon icon={MessageSquare} size={24} />
        <VStack gap="none" fills>
          <Text weight="medium">
            {count > MAX_EXACT_UNREAD_COUNT ? t('chat.manyUnread') : t('chat.unreadCount', { count })}
          </Text>
          <Text variant="secondary" tone="textMuted" numberOfLines={1}>
            {`${name}: ${preview}`}
          </Text>
        </VStack>
        <CountBadge count={count} />
      </RowFrame>
    </Section>
  );
}
