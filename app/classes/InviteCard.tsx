import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Sheet } from '@/components/common/Sheet';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { buildInviteUrl, formatInviteCode } from '@/domain/inviteCode';
import { useActiveClass } from '@/stores/classes';
import { useServices } from '@/stores/services';
import { useTextSharing } from '../shell/useTextSharing';
import { InviteQrCode } from './InviteQrCode';

/** Shows a member or parent invite code of the active class, with share, QR code and copy. */
export function InviteCard({ headline, code }: { headline: string; code: string }): ReactElement {
  const { t } = useTranslation();
  const { schoolClass } = useActiveClass();
  const { shareText, copyText } = useTextSharing();
  const [showsQrCode, setShowsQrCode] = useState(false);
  const url = buildInviteUrl(useServices().appUrl, code);
  const formattedCode = formatInviteCode(code);
  return (
    <Card>
      <Text weight="medium" align="center">
        {headline}
      </Text>
      <Text variant="display" align="center" selectable style={styles.code}>
        {formattedCode}
      </Text>
      <HStack>
        <Button
          icon={Share2}
          label={t('classes.shareInvite')}
          onPress={() => shareText(t('classes.inviteMessage', { name: schoolClass.name, url, code: formattedCode }))}
          fills
        />
        <IconButton
          variant="outline"
          icon={QrCode}
          label={t('classes.showQrCode')}
          onPress={() => setShowsQrCode(true)}
        />
        <IconButton variant="outline" icon={Copy} label={t('classes.copyCode')} onPress={() => copyText(code)} />
      </HStack>
      {showsQrCode && (
        <Sheet
          title={t('classes.qrCodeTitle')}
          description={t('classes.qrCodeHint')}
          onClose={() => setShowsQrCode(false)}
        >
          <InviteQrCode url={url} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 32, lineHeight: 38, letterSpacing: 4 } });
