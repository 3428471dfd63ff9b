import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ROW_GAP } from '@/constants/layout';
import { joinPhrases } from '@/locales/joinPhrases';
import { useUnreadChatCount } from '@/stores/chat';

export function JumpButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadChatCount();
  const label = joinPhrases(t('chat.jumpToLatest'), unreadCount > 0 && t('chat.newCount', { count: unreadCount }));
  return (
    <View style={styles.container}>
      <Button variant="surface" icon={ArrowDown} label={label} onPress={onPress} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: ROW_GAP } });
