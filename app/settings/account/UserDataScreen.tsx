import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { useFileTransfers } from '@/stores/files';
import { useSession } from '@/stores/session';
import { useAsyncAction } from '../../shell/useAsyncAction';

export function UserDataScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useSession();
  const { shareDownload } = useFileTransfers();
  const exportAction = useAsyncAction(async () => {
    // Queued changes belong in the export.
    await sync.synchronizeScopes();
    await shareDownload('/me/export', 'ranzen-export.json');
  });
  return (
    <DetailScreen title={t('settings.data')} caption={t('settings.dataCaption')}>
      <Row
        icon={ShieldCheck}
        title={t('legal.links.Privacy')}
        subtitle={t('legal.captions.Privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Section title={t('settings.exportTitle')}>
        <Hint text={t('settings.exportHint')} />
        <Button
          icon={Download}
          label={t('settings.export')}
          onPress={exportAction.run}
          isLoading={exportAction.isPending}
        />
      </Section>
      <Section title={t('settings.deleteTitle')}>
        <Hint text={t('settings.deleteHint')} />
        <Button
          variant="danger"
          icon={Trash2}
          label={t('settings.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
    </DetailScreen>
  );
}
