import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import type { GradeFilter } from '@/domain/grades/report';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useIsUnsent } from '@/stores/records';
import { useGradeFormat } from './useGradeFormat';
import { useSubjectStyleLookup } from './useSubjectStyleLookup';

export function GradeRow({ grade, filter }: { grade: Schemas['Grade']; filter?: GradeFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useDateFormat();
  const { formatGrade, formatNumber } = useGradeFormat();
  const { color, fillColor } = useSubjectStyleLookup()(grade.subject);
  const isUnsent = useIsUnsent('grades', grade.id);
  const dateText = formatDate(grade.date, 'shortDay');
  return (
    <RowFrame
      label={null}
      onPress={() => navigation.navigate('EditGrade', { ...filter, gradeId: grade.id })}
      style={{ borderColor: color }}
    >
      <VStack isCentered style={[styles.value, { backgroundColor: fillColor }]}>
        <Text variant="title" color={color}>
          {formatGrade(grade)}
        </Text>
      </VStack>
      <VStack gap="none" fills>
        <Text weight="medium">{grade.label || dateText}</Text>
        <Text variant="secondary" tone="textMuted">
          {joinPhrases(
            grade.label !== '' && dateText,
            `${t('grades.weight')} ${formatNumber(grade.weight)}`,
            isUnsent && t('sync.unsent'),
          )}
        </Text>
      </VStack>
      <Icon icon={isUnsent ? Clock : ChevronRight} size={18} />
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
