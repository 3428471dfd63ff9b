import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Copy from 'lucide-react-native/icons/copy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { showToast } from '@/stores/toast';
import { useTextSharing } from '../../shell/useTextSharing';

export function SubscriptionCard({ icsUrl }: { icsUrl: string }): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useTextSharing();

  function handleOpen(): void {
    // Android has no built-in handler for webcal:// links.
    Linking.openURL(icsUrl.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast({ message: t('calendarExchange.subscription.noCalendarApp') }),
    );
  }

  return (
    <Card>
      <HStack>
        <Icon icon={LockKeyhole} size={20} />
        <Text variant="title">{t('calendarExchange.subscription.yourUrl')}</Text>
      </HStack>
      <Text variant="secondary" weight="medium" selectable>
        {icsUrl}
      </Text>
      <Text variant="secondary" tone="textMuted">
        {t('calendarExchange.subscription.secrecy')}
      </Text>
      <HStack>
        <Button icon={CalendarPlus} label={t('calendarExchange.subscription.open')} onPress={handleOpen} fills />
        <IconButton
          variant="outline"
          icon={Copy}
          label={t('calendarExchange.subscription.copyUrl')}
          onPress={() => copyText(icsUrl)}
        />
      </HStack>
    </Card>
  );
}
