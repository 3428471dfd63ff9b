import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, useState, type ChangeEvent, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/stores/theme';
import { IconButton } from '../Button';
import type { DateTimeInputProps } from './types';

const DATE_RANGE = { min: '2000-01-01', max: '2099-12-31' };

const VISIBLE_INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: SPACING.md,
  border: 0,
  background: 'none',
  fontFamily: TEXT_VARIANTS.body.fontFamily,
  fontSize: TEXT_VARIANTS.body.fontSize,
};

// Covers the icon button: Safari on iOS opens its picker only for a direct tap on the input.
const TRANSPARENT_INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function DateTimeInput({ mode, label, value, onChange, isIconOnly }: DateTimeInputProps): ReactElement {
  const theme = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  // Holds a half-typed value, which must not reach the form.
  const [invalidText, setInvalidText] = useState<string>();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setInvalidText(target.validity.valid ? undefined : target.value);
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  const openPicker = (): void => inputRef.current?.showPicker();
  const colorScheme = theme.isDark ? 'dark' : 'light';
  const inputProps = {
    ...(mode === 'date' && DATE_RANGE),
    type: mode,
    required: true,
    value: invalidText ?? value,
    onChange: handleChange,
    onBlur: () => setInvalidText(undefined),
  };

  if (!isIconOnly) {
    return (
      <input {...inputProps} aria-label={label} style={{ ...VISIBLE_INPUT_STYLE, colorScheme, color: theme.text }} />
    );
  }
  return (
    <View style={styles.iconContainer}>
      <IconButton variant="outline" icon={Calendar} label={label} onPress={openPicker} />
      <input
        {...inputProps}
        ref={inputRef}
        aria-hidden
        tabIndex={-1}
        onClick={openPicker}
        style={{ ...TRANSPARENT_INPUT_STYLE, colorScheme }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ iconContainer: { flexDirection: 'row' } });
