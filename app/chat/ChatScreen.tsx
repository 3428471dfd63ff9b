import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Screen } from '@/components/ui/Screen';
import { useActiveClass } from '@/stores/classes';
import { useRecords } from '@/stores/records';
import { ClassSwitcher } from '../classes/ClassSwitcher';
import { Composer } from './composer/Composer';
import { ConversationHost } from './ConversationHost';
import { SafetySheet } from './safety/SafetySheet';
import { useOutbox } from './useOutbox';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const [showsSafetySheet, setShowsSafetySheet] = useState(false);
  const members = useRecords('members', useActiveClass().classId);
  const studentCount = members.filter(({ role, status }) => role !== 'parent' && status === 'active').length;

  const headerAccessory = (
    <>
      <IconButton
        variant="plain"
        icon={ShieldCheck}
        label={t('chat.safetyTitle')}
        onPress={() => setShowsSafetySheet(true)}
        isCompact
      />
      <ClassSwitcher />
    </>
  );
  return (
    <Screen
      title={t('shell.tabs.Chat')}
      caption={t('chat.memberCount', { count: studentCount })}
      headerAccessory={headerAccessory}
      footer={<Composer onSend={outbox.sendMessage} />}
    >
      <ConversationHost outbox={outbox} />
      {showsSafetySheet && <SafetySheet onClose={() => setShowsSafetySheet(false)} />}
    </Screen>
  );
}
