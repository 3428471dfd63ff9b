import { useRef, useState, type ChangeEvent, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useDateFormat } from '@/locales/useDateFormat';
import { useTheme } from '@/stores/theme';
import { IconButton } from '../Button';
import { useFontScale } from '../fontScale/fontScale';
import { Icon } from '../Icon';
import { pickerStyles } from '../PickerTrigger';
import { Text } from '../Text';
import { MODE_APPEARANCE, parseInputValue } from './inputModes';
import type { DateTimeInputProps } from './types';

const DATE_RANGE = { min: '2000-01-01', max: '2099-12-31' };

// The input covers the control, because Safari on iOS opens its picker only for a direct tap on the input.
const INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: SPACING.md,
  border: 0,
  borderRadius: RADIUS.control,
  outlineOffset: -2,
  background: 'none',
  fontFamily: TEXT_VARIANTS.body.fontFamily,
  cursor: 'pointer',
};

/**
 * A browser formats its input in the browser's language, not the page's.
 * So the input lies transparent over the app's own text, and shows only while the user types in it.
 */
export function DateTimeInput({ mode, label, value, onChange, isIconOnly }: DateTimeInputProps): ReactElement {
  const theme = useTheme();
  const fontScale = useFontScale();
  const formatDate = useDateFormat();
  const inputRef = useRef<HTMLInputElement>(null);
  const [interaction, setInteraction] = useState<'pointer' | 'keyboard'>();
  // Holds a half-typed value, which must not reach the form.
  const [invalidText, setInvalidText] = useState<string>();
  const { icon, pattern } = MODE_APPEARANCE[mode];
  // Desktop Safari and Firefox have no time picker, so there a click is followed by typing.
  const isTyping = interaction === 'keyboard' || (interaction === 'pointer' && mode === 'time');

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setInvalidText(target.validity.valid ? undefined : target.value);
    if (target.validity.valid) {
      onChange(target.value);
    }
    if (interaction === 'pointer') {
      setInteraction(undefined);
    }
  }

  function handleBlur(): void {
    setInteraction(undefined);
    setInvalidText(undefined);
  }

  const openPicker = (): void => inputRef.current?.showPicker();
  const inputProps = {
    ...(mode === 'date' && DATE_RANGE),
    ref: inputRef,
    type: mode,
    required: true,
    value: invalidText ?? value,
    onChange: handleChange,
    onClick: openPicker,
    onBlur: handleBlur,
    style: {
      ...INPUT_STYLE,
      opacity: isTyping ? 1 : 0,
      color: theme.text,
      outlineColor: theme.primary,
      colorScheme: theme.isDark ? 'dark' : 'light',
      fontSize: TEXT_VARIANTS.body.fontSize * fontScale,
    },
  };

  if (isIconOnly) {
    return (
      <View style={styles.iconContainer}>
        <IconButton variant="outline" icon={icon} label={label} onPress={openPicker} />
        <input {...inputProps} aria-hidden tabIndex={-1} />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <View aria-hidden style={[pickerStyles.trigger, isTyping && styles.transparent]}>
        <Text>{formatDate(parseInputValue(mode, value), pattern)}</Text>
        <Icon icon={icon} size={18} />
      </View>
      <input
        {...inputProps}
        aria-label={label}
        onPointerDown={() => setInteraction('pointer')}
        onKeyDown={() => setInteraction('keyboard')}
        // The Tab key that moves the focus here is released here.
        onKeyUp={() => setInteraction('keyboard')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: 'stretch', flexDirection: 'row' },
  iconContainer: { flexDirection: 'row' },
  transparent: { opacity: 0 },
});
