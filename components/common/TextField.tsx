import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROW_HEIGHT } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { IconButton } from './Button';
import { ErrorText } from './ErrorText';
import { FormRow } from './FormRow';
import { HStack, VStack } from './Stack';
import { TextInput, type TextInputProps } from './TextInput';
import { useSurfaceStyles } from './useSurfaceStyles';

export interface TextFieldProps<Values extends FieldValues> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** `headline` is the large outlined field at the top of an editor, and `body` the one for its long text. */
  variant?: 'row' | 'headline' | 'body';
  /** Makes the field required. */
  requiredMessage?: string;
  /** Longer text is kept and reported, never cut off. */
  maxLength?: number;
  /** Returns an error message, or undefined for a valid value. */
  validate?: (value: string) => string | undefined;
  /** Shows Next on the keyboard, and is called to focus the following field. */
  onNext?: () => void;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  variant = 'row',
  requiredMessage,
  maxLength,
  validate,
  onNext,
  secureTextEntry,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const surfaceStyles = useSurfaceStyles();
  const [isRevealed, setIsRevealed] = useState(false);

  function validateText(value: string): string | undefined {
    if (value.trim() === '' && requiredMessage) {
      return requiredMessage;
    }
    if (maxLength !== undefined && value.length > maxLength) {
      return t('common.tooLong', { maxLength, length: value.length });
    }
    return validate?.(value);
  }

  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: { validate: validateText } });
  const nextKeyProps: Partial<TextInputProps> = onNext
    ? { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext }
    : {};
  const fieldProps = { ...inputProps, ...nextKeyProps, ref, value, onChangeText: onChange, onBlur };

  if (variant !== 'row') {
    return (
      <VStack gap="xs">
        <HStack style={[surfaceStyles.surface, error ? surfaceStyles.danger : surfaceStyles.outline]}>
          <TextInput multiline={variant === 'body'} {...fieldProps} style={styles[variant]} />
        </HStack>
        <ErrorText message={error?.message} />
      </VStack>
    );
  }
  return (
    <FormRow label={inputProps.label} errorMessage={error?.message}>
      <TextInput {...fieldProps} secureTextEntry={secureTextEntry && !isRevealed} />
      {secureTextEntry && (
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.hideInput' : 'common.showInput')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: ROW_HEIGHT, fontSize: TEXT_VARIANTS.title.fontSize },
  body: { minHeight: 200 },
});
