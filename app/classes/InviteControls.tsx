import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Section } from '@/components/ui/Section';
import { useActiveClass } from '@/stores/classes';
import { useClassRequests, type InviteRole } from '@/stores/classRequests';
import { useAsyncAction } from '../shell/useAsyncAction';
import { RegenerateCodeRow } from './RegenerateCodeRow';

/** An admin's control over who can join. */
export function InviteControls({ inviteRole }: { inviteRole: InviteRole }): ReactElement {
  const { t } = useTranslation();
  const { version, joiningClosed } = useActiveClass().schoolClass;
  const { updateClass, regenerateInviteCode } = useClassRequests();
  const joiningAction = useAsyncAction((isOpen: boolean) => updateClass({ version, joiningClosed: !isOpen }));
  return (
    <Section title={t('classes.access')}>
      <SwitchRow
        label={t('classes.joiningOpen')}
        description={t('classes.joiningOpenHint')}
        isOn={!joiningClosed}
        onChange={joiningAction.run}
        disabled={joiningAction.isPending}
      />
      <RegenerateCodeRow
        confirmationMessage={t(`classes.regenerateMessage.${inviteRole}`)}
        onRegenerate={() => regenerateInviteCode(inviteRole)}
      />
    </Section>
  );
}
