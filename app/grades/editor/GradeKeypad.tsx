import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useSurfaceStyles } from '@/components/common/useSurfaceStyles';
import { CONTROL_HEIGHT } from '@/constants/layout';
import { applyKeypadKey, parseGradeValue } from '@/domain/grades/input';
import type { GradeScale } from '@/domain/grades/scales';

const POINT_KEY_ROWS = [
  ['15', '14', '13', '12', '11', '10'],
  ['9', '8', '7', '6', '5', '4'],
  ['3', '2', '1', '0'],
];

interface GradeKeypadProps {
  scale: GradeScale;
  value: string;
  onChange: (text: string) => void;
}

/** A key that would make the value invalid is disabled, such as 7 before a decimal separator. */
export function GradeKeypad({ scale, value, onChange }: GradeKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { surface } = useSurfaceStyles();
  const gradeKeyRows = [
    ['1', '2', '3', '4', '5'],
    ['6', '7', '8', '9', '0'],
    ['+', '-', t('grades.decimalSeparator')],
  ];
  const keyRows = scale === '1-6' ? gradeKeyRows : POINT_KEY_ROWS;

  function renderKey(key: string): ReactElement {
    const nextValue = applyKeypadKey(value, key);
    return (
      <Touchable
        key={key}
        label={key}
        disabled={parseGradeValue(nextValue, scale) === undefined}
        onPress={() => onChange(nextValue)}
        style={[surface, styles.key]}
      >
        <Text variant="title">{key}</Text>
      </Touchable>
    );
  }

  return (
    <VStack>
      {keyRows.map((keys) => (
        <HStack key={keys[0]} gap="row">
          {keys.map(renderKey)}
          {keys === keyRows.at(-1) && (
            <Touchable
              label={t('grades.backspace')}
              onPress={() => onChange(value.slice(0, -1))}
              style={[surface, styles.key, styles.doubleKey]}
            >
              <Icon icon={Delete} />
            </Touchable>
          )}
        </HStack>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, flexBasis: 0, minHeight: CONTROL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  // Spans two keys, the gap between them and their borders.
  doubleKey: { flexGrow: 2, flexBasis: 10 },
});
