import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackBar } from '@/components/ui/ActionBar';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { buildInviteUrl } from '@/domain/inviteCode';
import { useActiveClass } from '@/stores/classes';
import { useServices } from '@/stores/services';
import { InviteCard } from './InviteCard';
import { InviteQrCode } from './InviteQrCode';

export function ShareInviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { appUrl } = useServices();
  const { name, inviteCode } = useActiveClass().schoolClass;
  return (
    <Screen title={t('classes.inviteTitle')} caption={t('classes.className', { name })} footer={<BackBar />} isNarrow>
      {inviteCode !== null && (
        <ScrollContent>
          <InviteCard headline={t('classes.inviteHint', { name })} code={inviteCode} />
          <Section title={t('classes.qrCodeTitle')}>
            <InviteQrCode url={buildInviteUrl(appUrl, inviteCode)} />
            <Hint text={t('classes.qrCodeHint')} />
          </Section>
        </ScrollContent>
      )}
    </Screen>
  );
}
