import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useIsMuted } from '@/stores/chat';
import { useActiveClass } from '@/stores/classes';
import { useIsOnline, useRecord } from '@/stores/records';
import { useSheetAction } from '../../shell/useSheetAction';
import { useSafetyActions } from './useSafetyActions';

/** Renders nothing unless the user is an admin and `userId` is a current member with the role member. */
export function MuteSwitch({ userId }: { userId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { classId, role } = useActiveClass();
  const isOnline = useIsOnline();
  const member = useRecord('members', classId, userId);
  const isMuted = useIsMuted(userId);
  const muteAction = useSheetAction(useSafetyActions().setMemberMuted);
  if (role !== 'admin' || member?.role !== 'member' || member.status !== 'active') {
    return null;
  }
  return (
    <>
      <SwitchRow
        label={t('chat.mute', { name: member.displayName })}
        description={t(isOnline ? 'chat.muteHint' : 'common.errors.network')}
        isOn={isMuted}
        onChange={(muted) => muteAction.run(userId, muted)}
        disabled={muteAction.isPending || !isOnline}
      />
      <ErrorText message={muteAction.errorMessage} />
    </>
  );
}
