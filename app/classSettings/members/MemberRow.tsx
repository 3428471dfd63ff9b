import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useHasLargeText } from '@/components/common/useLayout';
import { Avatar } from '@/components/ui/Avatar';
import { formatChildNames } from '@/domain/letters';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { useRecord } from '@/stores/records';
import { useSession } from '@/stores/session';

export function MemberRow({ member, onPress }: { member: Schemas['Member']; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isSelf = useSession().userId === member.id;
  const childLabel = formatChildNames(useRecord('parentProfiles', member.scopeId, member.id)?.childNames ?? []);
  const subtitle = joinPhrases(
    member.role === 'parent' && childLabel && t('classSettings.parentOf', { name: childLabel }),
    ...member.responsibilities.map((responsibility) => t(`classSettings.responsibilities.labels.${responsibility}`)),
  );
  return (
    <RowFrame label={null} onPress={onPress}>
      {!hasLargeText && <Avatar userId={member.id} name={member.displayName} />}
      <VStack gap="none" fills>
        <Text weight="medium">{member.displayName}</Text>
        {subtitle !== '' && (
          <Text variant="secondary" tone="textMuted">
            {subtitle}
          </Text>
        )}
      </VStack>
      {isSelf && <Badge label={t('classSettings.self')} />}
      {onPress && <Icon icon={ChevronRight} size={18} />}
    </RowFrame>
  );
}
