import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { Row, RowFrame } from '@/components/common/Row';
import { Spinner } from '@/components/common/Spinner';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { joinPhrases } from '@/locales/joinPhrases';
import { useMemberships, useSchool, useUserClass } from '@/stores/classes';
import { useParentSummary } from '@/stores/letters';
import { useIsOnline } from '@/stores/records';

interface ClassListProps {
  selectedClassId?: string;
  onSelect: (classId: string) => void;
}

function UnloadedClassRow(): ReactElement {
  const { t } = useTranslation();
  return useIsOnline() ? (
    <Row icon={School} title={t('common.loading')} trailing={<Spinner />} />
  ) : (
    <Row icon={CloudOff} title={t('classes.notStoredTitle')} subtitle={t('classes.notStoredMessage')} />
  );
}

function ClassRow({ classId, selectedClassId, onSelect }: ClassListProps & { classId: string }): ReactElement {
  const { t } = useTranslation();
  const userClass = useUserClass(classId);
  const school = useSchool(userClass?.schoolClass.schoolId ?? '');
  const { childLabel, openLetterCount } = useParentSummary(classId);
  if (!userClass) {
    return <UnloadedClassRow />;
  }
  const { schoolClass, role } = userClass;
  const title = joinPhrases(childLabel, schoolClass.name);
  const membershipSummary = joinPhrases(schoolClass.schoolYear, t(`classes.roles.${role}`));
  const subtitle = joinPhrases(school?.name, membershipSummary);
  const letterSummary = openLetterCount > 0 && t('classes.openLetterCount', { count: openLetterCount });
  return (
    <RowFrame label={joinPhrases(`${title}, ${subtitle}`, letterSummary)} onPress={() => onSelect(classId)}>
      <Icon icon={School} size={24} />
      <VStack gap="none" fills>
        <Text weight="medium">{title}</Text>
        <Text variant="secondary" tone="textMuted">
          {school ? `${school.name}\n${membershipSummary}` : membershipSummary}
        </Text>
        {letterSummary && (
          <Text variant="secondary" weight="medium" tone="warning">
            {letterSummary}
          </Text>
        )}
      </VStack>
      <Icon icon={classId === selectedClassId ? Check : ChevronRight} size={20} />
    </RowFrame>
  );
}

export function ClassList(props: ClassListProps): ReactElement {
  return (
    <VStack>
      {useMemberships().map(({ classId }) => (
        <ClassRow key={classId} classId={classId} {...props} />
      ))}
    </VStack>
  );
}
