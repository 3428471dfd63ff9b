import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { Hint } from '@/components/ui/Hint';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useRoleCount } from '@/stores/members';
import { useSession } from '@/stores/session';
import { MuteSwitch } from '../../chat/safety/MuteSwitch';
import { MemberActionRow } from './MemberActionRow';
import { listMemberActions } from './memberActions';

export function MemberSheet({ member, onClose }: { member: Schemas['Member']; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const isSelf = useSession().userId === member.id;
  const isLastAdmin = useRoleCount('admin') === 1 && isSelf;
  const actions = isLastAdmin ? [] : listMemberActions(member, isSelf);
  const description = joinPhrases(
    t(`classes.roles.${member.role}`),
    member.joinedAt && t('classSettings.joinedAt', { date: formatDate(member.joinedAt, 'shortDayWithYear') }),
  );
  return (
    <Sheet title={member.displayName} description={description} onClose={onClose}>
      <MuteSwitch userId={member.id} />
      {isLastAdmin && <Hint text={t('classes.errors.last_admin')} />}
      {actions.map((action) => (
        <MemberActionRow key={action} member={member} action={action} onDone={onClose} />
      ))}
    </Sheet>
  );
}
