import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADIUS } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BOX_SIZE = 24;

interface CheckboxProps {
  label: string;
  /** Shows `label` beside the box; otherwise it is only announced. */
  showsLabel?: boolean;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  color?: string;
}

export function Checkbox({ label, showsLabel, isChecked, onChange, color }: CheckboxProps): ReactElement {
  const theme = useTheme();
  const boxColor = color ?? theme.primary;
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <View style={[styles.box, { borderColor: boxColor }, isChecked && { backgroundColor: boxColor }]}>
        {isChecked && <Icon icon={Check} size={18} tone="onPrimary" />}
      </View>
      {showsLabel && <Text variant="secondary">{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  box: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    marginHorizontal: (CONTROL_HEIGHT - BOX_SIZE) / 2,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
