import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormRow } from '../common/FormRow';
import { PickerTrigger } from '../common/PickerTrigger';
import { OptionSheet, type OptionListProps } from './OptionList';

export function SelectField<Value>({
  errorMessage,
  ...listProps
}: OptionListProps<Value> & { errorMessage?: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = listProps;
  const selectedOption = options.find((option) => option.value === value);

  function handlePress(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FormRow label={label} errorMessage={errorMessage}>
      <PickerTrigger
        label={label}
        text={selectedOption?.label ?? t('common.choose')}
        isPlaceholder={!selectedOption}
        icon={ChevronDown}
        onPress={handlePress}
      />
      {isOpen && <OptionSheet {...listProps} onClose={() => setIsOpen(false)} />}
    </FormRow>
  );
}
