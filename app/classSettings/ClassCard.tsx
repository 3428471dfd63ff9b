import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { joinPhrases } from '@/locales/joinPhrases';
import { useActiveClass, useSchool } from '@/stores/classes';

export function ClassCard(): ReactElement {
  const { t } = useTranslation();
  const { name, schoolYear, schoolId } = useActiveClass().schoolClass;
  const school = useSchool(schoolId);
  return (
    <Card>
      <HStack>
        <VStack gap="none" fills>
          <Text variant="secondary">{t('classSettings.schoolYear', { schoolYear })}</Text>
          <Text variant="display">{t('classes.className', { name })}</Text>
        </VStack>
        <Icon icon={School} size={40} />
      </HStack>
      {school && (
        <VStack gap="none">
          <Text weight="medium">{school.name}</Text>
          <Text variant="secondary">{joinPhrases(school.town, t(`classes.federalStates.${school.federalState}`))}</Text>
        </VStack>
      )}
    </Card>
  );
}
