import School from 'lucide-react-native/icons/school';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { GradientCard } from '@/components/ui/GradientCard';
import { joinPhrases } from '@/locales/joinPhrases';
import { useActiveClass, useSchool } from '@/stores/classes';

export function ClassCard(): ReactElement {
  const { t } = useTranslation();
  const { name, schoolYear, schoolId } = useActiveClass().schoolClass;
  const school = useSchool(schoolId);
  return (
    <GradientCard>
      <HStack>
        <VStack gap="none" fills>
          <Text variant="secondary" tone="onSummaryCard">
            {t('classSettings.schoolYear', { schoolYear })}
          </Text>
          <Text variant="display" tone="onSummaryCard">
            {t('classes.className', { name })}
          </Text>
        </VStack>
        <Icon icon={School} size={32} tone="onSummaryCard" />
      </HStack>
      {school && (
        <VStack gap="none">
          <Text weight="medium" tone="onSummaryCard">
            {school.name}
          </Text>
          <Text variant="secondary" tone="onSummaryCard">
            {joinPhrases(school.town, t(`classes.federalStates.${school.federalState}`))}
          </Text>
        </VStack>
      )}
    </GradientCard>
  );
}
