import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { ValueRow } from '@/components/common/FormRow';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useNextcloudLink } from '@/stores/nextcloud';
import { LinkForm } from './LinkForm';
import { UnlinkButton } from './UnlinkButton';
import { UploadStorageSwitch } from './UploadStorageSwitch';

export function NextcloudScreen(): ReactElement {
  const { t } = useTranslation();
  const link = useNextcloudLink();
  if (!link || link.needsRelink) {
    return <LinkForm key={link?.serverUrl} revokedLink={link} />;
  }

  const footer = (
    <ActionBar>
      <BackButton />
      <UnlinkButton fills />
    </ActionBar>
  );
  return (
    <Screen title={t('nextcloud.title')} caption={t('nextcloud.caption')} footer={footer} isNarrow>
      <ScrollContent>
        <Card>
          <HStack gap="md">
            <Icon icon={Cloud} size={40} tone="success" />
            <VStack gap="none" fills>
              <Text variant="title" tone="success">
                {t('nextcloud.connected')}
              </Text>
              <Text>{new URL(link.serverUrl).host}</Text>
            </VStack>
          </HStack>
        </Card>
        <ValueRow label={t('nextcloud.username')} value={link.username} />
        <Section title={t('nextcloud.newFiles')}>
          <UploadStorageSwitch link={link} />
          <Hint text={t('nextcloud.sharingHint')} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
