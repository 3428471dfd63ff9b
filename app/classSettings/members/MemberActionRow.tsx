import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';
import { Row } from '@/components/common/Row';
import { Spinner } from '@/components/common/Spinner';
import type { Schemas } from '@/services/api/types';
import { useClassRequests } from '@/stores/classRequests';
import { requestConfirmation } from '@/stores/dialog';
import { showToast } from '@/stores/toast';
import { useSheetAction } from '../../shell/useSheetAction';
import type { MemberAction } from './memberActions';

const ICONS: Record<MemberAction, LucideIcon> = {
  promote: ShieldCheck,
  demote: ShieldOff,
  resign: ShieldOff,
  convertToParent: Mail,
  remove: UserX,
  readmit: UserCheck,
};

const DESTRUCTIVE_ACTIONS: MemberAction[] = ['resign', 'convertToParent', 'remove'];

interface MemberActionRowProps {
  member: Schemas['Member'];
  action: MemberAction;
  onDone: () => void;
}

export function MemberActionRow({ member, action, onDone }: MemberActionRowProps): ReactElement {
  const { t } = useTranslation();
  const { updateMember, removeMember, readmitMember } = useClassRequests();
  const { id, displayName: name } = member;

  function sendRequest(): Promise<void> {
    switch (action) {
      case 'promote':
        return updateMember(id, { role: 'admin' });
      case 'demote':
      case 'resign':
        return updateMember(id, { role: 'member' });
      case 'convertToParent':
        return updateMember(id, { role: 'parent' });
      case 'remove':
        return removeMember(id);
      case 'readmit':
        return readmitMember(id);
    }
  }

  async function confirmAction(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`classSettings.actions.${action}.title`, { name }),
      message: t(`classSettings.actions.${action}.message`, { name }),
      confirmLabel: t(`classSettings.actions.${action}.label`),
      isDestructive: DESTRUCTIVE_ACTIONS.includes(action),
    });
    if (isConfirmed) {
      await sendRequest();
      showToast({ message: t(`classSettings.actions.${action}.done`, { name }) });
      onDone();
    }
  }

  const { run, isPending, errorMessage } = useSheetAction(confirmAction);
  return (
    <>
      <Row
        icon={ICONS[action]}
        title={t(`classSettings.actions.${action}.label`)}
        subtitle={t(`classSettings.actions.${action}.hint`)}
        trailing={isPending ? <Spinner /> : undefined}
        onPress={run}
      />
      <ErrorText message={errorMessage} />
    </>
  );
}
