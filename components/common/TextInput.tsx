import { useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput as NativeTextInput, Platform, type TextInputProps as NativeTextInputProps } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILY, TEXT_VARIANTS } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/stores/theme';
import { scaleTextStyle } from './fontScale/fontScale';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  ref?: Ref<ComponentRef<typeof NativeTextInput>>;
}

/** A borderless input that fills the row holding it. A multiline one grows with its text. */
export function TextInput({ label, style, ...props }: TextInputProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const [contentHeight, setContentHeight] = useState<number>();
  // A browser's textarea keeps a fixed height, while native inputs grow on their own.
  const needsHeight = Platform.OS === 'web' && props.multiline && props.value !== '';
  if (!needsHeight && contentHeight !== undefined) {
    setContentHeight(undefined);
  }
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={theme.textMuted}
      cursorColor={theme.primary}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      onContentSizeChange={needsHeight ? (event) => setContentHeight(event.nativeEvent.contentSize.height) : undefined}
      {...props}
      style={scaleTextStyle(
        [styles.input, needsHeight && { height: contentHeight }, style],
        props.maxFontSizeMultiplier,
      )}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    color: theme.text,
    outlineColor: theme.primary,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
}));
