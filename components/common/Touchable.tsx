import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader announces. It must contain the visible text; null announces exactly that text. */
  label: string | null;
  onPress?: () => void;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The base of every control: a role, a label and pressed feedback. */
export function Touchable({ label, role = 'button', disabled, style, ...props }: TouchableProps): ReactElement {
  // React Native Web handles the space key only for buttons; checkboxes, radios, switches and tabs need it too.
  const handleKeyDown: ViewProps['onKeyDown'] = (event) => {
    if (event.nativeEvent.key === ' ' && !disabled) {
      event.preventDefault();
      props.onPress?.();
    }
  };

  return (
    <Pressable
      {...props}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? handleKeyDown : undefined}
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      style={({ pressed }) => [styles.focusRing, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  // Inset, so that a clipping parent such as a scroll view does not hide it.
  focusRing: { outlineOffset: -2 },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
