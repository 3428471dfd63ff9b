import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_HEIGHT, SPACING } from '@/constants/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSurfaceStyles } from './useSurfaceStyles';

interface ChoiceButtonProps {
  title: string;
  caption: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a row of two-line quick choices, such as a suggested date. */
export function ChoiceButton({ title, caption, isSelected, onPress }: ChoiceButtonProps): ReactElement {
  const { outline, primary } = useSurfaceStyles();
  const tone = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      label={`${title}, ${caption}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, outline, isSelected && primary]}
    >
      <Text variant="secondary" weight="medium" tone={tone} align="center">
        {title}
      </Text>
      <Text variant="caption" tone={tone} align="center">
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: { flex: 1, alignSelf: 'stretch', minHeight: ROW_HEIGHT, justifyContent: 'center', padding: SPACING.xs },
});
