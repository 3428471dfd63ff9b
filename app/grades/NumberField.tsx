import type { ReactElement } from 'react';
import { Chip } from '@/components/common/Chip';
import { FormRow } from '@/components/common/FormRow';
import { HStack } from '@/components/common/Stack';
import { TextInput, type TextInputProps } from '@/components/common/TextInput';
import { useGradeFormat } from './useGradeFormat';

export const WEIGHT_PRESETS = [0.5, 1, 1.5, 2, 3];

interface NumberFieldProps extends Pick<TextInputProps, 'label' | 'ref'> {
  /** The text as typed. */
  value: string;
  onChange: (text: string) => void;
  presets: number[];
  presetPrefix: string;
  errorMessage: string | undefined;
}

/** A decimal field with chips for its most common values. */
export function NumberField({
  onChange,
  presets,
  presetPrefix,
  errorMessage,
  ...inputProps
}: NumberFieldProps): ReactElement {
  const { formatNumber } = useGradeFormat();
  return (
    <>
      <FormRow label={inputProps.label} errorMessage={errorMessage}>
        <TextInput {...inputProps} onChangeText={onChange} inputMode="decimal" returnKeyType="done" selectTextOnFocus />
      </FormRow>
      <HStack gap="row" wraps>
        {presets.map(formatNumber).map((text) => (
          <Chip
            key={text}
            label={presetPrefix + text}
            isSelected={text === inputProps.value}
            onPress={() => onChange(text)}
          />
        ))}
      </HStack>
    </>
  );
}
