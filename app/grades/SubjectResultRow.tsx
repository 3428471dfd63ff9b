import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { RowFrame } from '@/components/common/Row';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { RADIUS, ROW_GAP } from '@/constants/layout';
import type { SubjectResult } from '@/domain/grades/report';
import { useGradeFormat } from './useGradeFormat';
import { useSubjectStyleLookup } from './useSubjectStyleLookup';

const MAX_SHOWN_GRADE_COUNT = 8;

export function SubjectResultRow({ result, onPress }: { result: SubjectResult; onPress: () => void }): ReactElement {
  const { formatAverage, formatGrade, formatNumber } = useGradeFormat();
  const { name, grades, average } = result;
  const { color, fillColor, icon } = useSubjectStyleLookup()(name);
  return (
    <RowFrame label={null} onPress={onPress} style={{ borderColor: color }}>
      <Icon icon={icon} color={color} size={24} />
      <VStack gap="xs" fills>
        <Text weight="medium">{name}</Text>
        {grades.length > 0 && (
          <HStack gap="xs" wraps>
            {grades.length > MAX_SHOWN_GRADE_COUNT && <Text variant="caption">…</Text>}
            {grades.slice(-MAX_SHOWN_GRADE_COUNT).map((grade) => (
              <View key={grade.id} style={[styles.tag, { backgroundColor: fillColor }]}>
                <Text variant="caption" weight="medium">
                  {formatGrade(grade)}
                  {grade.weight !== 1 && ` ×${formatNumber(grade.weight)}`}
                </Text>
              </View>
            ))}
          </HStack>
        )}
      </VStack>
      <Text variant="title" color={color}>
        {formatAverage(average)}
      </Text>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: ROW_GAP, paddingVertical: 2, borderRadius: RADIUS.control },
});
