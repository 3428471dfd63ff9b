import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. It must contain the visible text; null announces exactly that text. */
  label: string | null;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The base of every control: a role, a label and pressed feedback. */
export function Touchable({ label, role = 'button', disabled, style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
