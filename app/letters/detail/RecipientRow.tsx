import type { LucideIcon } from 'lucide-react-native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { CONTROL_HEIGHT, ROW_GAP, SPACING } from '@/constants/layout';
import { formatChildNames, type Recipient } from '@/domain/letters';
import { useDateFormat } from '@/locales/useDateFormat';
import { useTheme } from '@/stores/theme';

interface ReceiptStatus {
  name: 'notOpened' | 'read' | 'confirmed';
  icon: LucideIcon;
  tone: 'warning' | 'textMuted' | 'success';
  instant?: string;
}

function getReceiptStatus({ receipt, isWaiting }: Recipient): ReceiptStatus {
  if (receipt?.confirmedAt) {
    return { name: 'confirmed', icon: CheckCheck, tone: 'success', instant: receipt.confirmedAt };
  }
  if (receipt?.readAt) {
    return { name: 'read', icon: Eye, tone: isWaiting ? 'textMuted' : 'success', instant: receipt.readAt };
  }
  return { name: 'notOpened', icon: Mail, tone: 'warning' };
}

export const RecipientRow = memo(function RecipientRow(recipient: Recipient): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { surface } = useSurfaceStyles();
  const formatDate = useDateFormat();
  const { name, icon, tone, instant } = getReceiptStatus(recipient);
  const childLabel = formatChildNames(recipient.childNames);
  const status = t(`letters.${name}`);
  const time = instant && formatDate(instant, 'dateAndTime');
  const label = [childLabel, recipient.displayName, time ? `${status} ${time}` : status].filter(Boolean).join(', ');
  return (
    <HStack accessible role="group" aria-label={label} style={[surface, styles.row, { borderColor: theme[tone] }]}>
      <VStack gap="none" fills>
        <Text weight="medium">{childLabel || recipient.displayName}</Text>
        <Text variant="secondary" tone="textMuted">
          {childLabel ? recipient.displayName : t('letters.noChildName')}
        </Text>
      </VStack>
      <VStack gap="none" style={styles.status}>
        <HStack gap="row">
          <Icon icon={icon} size={16} tone={tone} />
          <Text variant="secondary" tone={tone}>
            {status}
          </Text>
        </HStack>
        {time !== undefined && (
          <Text variant="caption" tone="textMuted">
            {time}
          </Text>
        )}
      </VStack>
    </HStack>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.md, paddingVertical: ROW_GAP },
  status: { maxWidth: '55%', alignItems: 'flex-end' },
});
