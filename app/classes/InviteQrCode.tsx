import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { RADIUS, SPACING } from '@/constants/layout';
import { PALETTES } from '@/constants/palettes';

// Scanners need dark modules on a light ground, also in the dark theme.
const { text: MODULE_COLOR, surfaceRaised: BACKGROUND_COLOR } = PALETTES.lavender.light;

export function InviteQrCode({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('classes.qrCodeTitle')} style={styles.frame}>
      <QRCode value={url} size={216} color={MODULE_COLOR} backgroundColor={BACKGROUND_COLOR} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', padding: SPACING.xl, borderRadius: RADIUS.sheet, backgroundColor: BACKGROUND_COLOR },
});
