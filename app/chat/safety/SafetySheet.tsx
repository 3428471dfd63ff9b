import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { RowFrame } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { useActiveClass, useMemberName } from '@/stores/classes';
import { useIsOnline, useRecords, useRecordsById } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useSheetAction } from '../../shell/useSheetAction';
import { useSafetyActions } from './useSafetyActions';

interface RestrictedUserRowProps {
  userId: string;
  undoLabel: string;
  setRestricted: (userId: string, isRestricted: boolean) => Promise<void>;
}

function RestrictedUserRow({ userId, undoLabel, setRestricted }: RestrictedUserRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = useMemberName()(userId) ?? t('chat.formerMember');
  const { run, isPending, errorMessage } = useSheetAction(() => setRestricted(userId, false));
  const undoButton = (
    <Button variant="outline" label={undoLabel} onPress={run} isLoading={isPending} disabled={!isOnline} isCompact />
  );
  return (
    <>
      <RowFrame label={null} trailingControl={undoButton}>
        <Avatar userId={userId} name={name} />
        <Text weight="medium">{name}</Text>
      </RowFrame>
      <ErrorText message={errorMessage} />
    </>
  );
}

/** Explains the safety tools, and lists whom the user has hidden and whom the admins have muted. */
export function SafetySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { classId, role } = useActiveClass();
  const isOnline = useIsOnline();
  const { setUserHidden, setMemberMuted } = useSafetyActions();
  const members = useRecordsById('members', classId);
  const hiddenUsers = useRecords('chatHiddenUsers', useSession().userId).filter(({ id }) => id in members);
  const mutes = useRecords('chatMutes', classId).filter(
    ({ id }) => members[id]?.role === 'member' && members[id].status === 'active',
  );
  return (
    <Sheet title={t('chat.safetyTitle')} description={t('chat.safetyHint')} onClose={onClose}>
      {!isOnline && <Hint text={t('common.errors.network')} />}
      <Section title={t('chat.hiddenUsers')}>
        {hiddenUsers.map(({ id }) => (
          <RestrictedUserRow key={id} userId={id} undoLabel={t('chat.unhide')} setRestricted={setUserHidden} />
        ))}
        {hiddenUsers.length === 0 && <EmptyRow icon={EyeOff} message={t('chat.nobodyHidden')} />}
      </Section>
      {role === 'admin' && mutes.length > 0 && (
        <Section title={t('chat.mutedUsers')}>
          {mutes.map(({ id }) => (
            <RestrictedUserRow key={id} userId={id} undoLabel={t('chat.unmute')} setRestricted={setMemberMuted} />
          ))}
        </Section>
      )}
      <Hint text={t('chat.helpline')} />
    </Sheet>
  );
}
