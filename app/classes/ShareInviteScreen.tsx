import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Banner } from '@/components/ui/Banner';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { buildInviteUrl } from '@/domain/inviteCode';
import { useActiveClass } from '@/stores/classes';
import type { InviteRole } from '@/stores/classRequests';
import { useServices } from '@/stores/services';
import { InviteCard } from './InviteCard';
import { InviteControls } from './InviteControls';
import { InviteQrCode } from './InviteQrCode';

const INVITE_ROLES: InviteRole[] = ['member', 'parent'];

/** Shows one code at a time, so that classmates who scan the screen do not see the parent code. */
export function ShareInviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { appUrl } = useServices();
  const { role, schoolClass } = useActiveClass();
  const [selectedRole, setSelectedRole] = useState<InviteRole>('member');
  const isAdmin = role === 'admin';
  const inviteRole = isAdmin ? selectedRole : 'member';
  const { name, joiningClosed } = schoolClass;
  const code = inviteRole === 'parent' ? schoolClass.parentInviteCode : schoolClass.inviteCode;

  const footer = (
    <ActionBar>
      <BackButton />
      {isAdmin && (
        <SegmentedControl
          label={t('classes.inviteCode')}
          options={INVITE_ROLES.map((value) => ({ value, label: t(`classes.inviteRoles.${value}`) }))}
          value={inviteRole}
          onChange={setSelectedRole}
        />
      )}
    </ActionBar>
  );
  return (
    <Screen
      title={t(`classes.inviteTitle.${inviteRole}`)}
      caption={t('classes.className', { name })}
      footer={footer}
      isNarrow
    >
      {code !== null && (
        <ScrollContent>
          {joiningClosed && <Banner icon={Lock} message={t('classes.joiningClosedNotice')} />}
          <InviteCard headline={t(`classes.inviteHint.${inviteRole}`, { name })} code={code} />
          {isAdmin && <InviteControls inviteRole={inviteRole} />}
          <Section title={t('classes.qrCodeTitle')}>
            <InviteQrCode url={buildInviteUrl(appUrl, code)} />
            <Hint text={t('classes.qrCodeHint')} />
          </Section>
        </ScrollContent>
      )}
    </Screen>
  );
}
