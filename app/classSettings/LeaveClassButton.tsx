import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useActiveClass } from '@/stores/classes';
import { useClassRequests } from '@/stores/classRequests';
import { requestConfirmation } from '@/stores/dialog';
import { useRoleCount } from '@/stores/members';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../shell/useAsyncAction';

export function LeaveClassButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { role, schoolClass } = useActiveClass();
  const { removeMember } = useClassRequests();
  const adminCount = useRoleCount('admin');
  const { name } = schoolClass;

  async function promptForSuccessor(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('classSettings.leave.lastAdminTitle'),
      message: t('classSettings.leave.lastAdminMessage'),
      confirmLabel: t('classSettings.leave.showMembers'),
    });
    if (isConfirmed) {
      navigation.navigate('Members');
    }
  }

  async function leaveClass(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('classSettings.leave.title', { name }),
      message: t(role === 'parent' ? 'classSettings.leave.parentMessage' : 'classSettings.leave.message'),
      confirmLabel: t('classSettings.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeMember(userId);
      showToast({ message: t('classSettings.leave.done', { name }) });
    }
  }

  const { run, isPending } = useAsyncAction(role === 'admin' && adminCount === 1 ? promptForSuccessor : leaveClass);
  return (
    <Button
      variant="outline"
      icon={DoorOpen}
      label={t('classSettings.leave.label')}
      onPress={run}
      isLoading={isPending}
    />
  );
}
