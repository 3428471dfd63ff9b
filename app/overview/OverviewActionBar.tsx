import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useIsSmallPhone } from '@/components/common/useLayout';
import { ActionBar } from '@/components/ui/ActionBar';
import { useUnreadChatCount } from '@/stores/chat';
import { useActiveClass } from '@/stores/classes';
import { useSentLetters } from '@/stores/letters';

export function AddHomeworkButton(props: { fills?: boolean; hidesLabel?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      {...props}
      icon={Plus}
      label={t('tasks.add.homework')}
      onPress={() => navigation.navigate('NewTask', { type: 'homework' })}
    />
  );
}

/** A student's bar on a phone. It surfaces what waits below the fold. */
export function OverviewActionBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadChatCount();
  const letterCount = useSentLetters(useActiveClass().classId).filter(
    ({ needsConfirm, waitingCount }) => needsConfirm && waitingCount > 0,
  ).length;
  const showsIcons = !useIsSmallPhone();
  const hasShortcuts = unreadCount + letterCount > 0;
  return (
    <ActionBar>
      {letterCount > 0 && (
        <Button
          variant="surface"
          icon={showsIcons ? Mail : undefined}
          label={t('overview.openLetters', { count: letterCount })}
          onPress={() => navigation.navigate('Letters')}
          isCompact
          fills
        />
      )}
      {unreadCount > 0 && (
        <Button
          variant="surface"
          icon={showsIcons ? MessageSquare : undefined}
          label={t('overview.unreadMessages', { count: unreadCount })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Chat' })}
          isCompact
          fills
        />
      )}
      <AddHomeworkButton fills={!hasShortcuts} hidesLabel={hasShortcuts} />
    </ActionBar>
  );
}
