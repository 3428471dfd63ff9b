import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useDateFormat } from '@/locales/useDateFormat';
import { useTheme } from '@/stores/theme';
import { Button, IconButton } from '../Button';
import { PickerTrigger } from '../PickerTrigger';
import { Sheet } from '../Sheet';
import { VStack } from '../Stack';
import { MODE_APPEARANCE, parseInputValue } from './inputModes';
import type { DateTimeInputProps } from './types';

const MONDAY = 1;

/** Opens the platform's own picker: a dialog on Android, a sheet on iOS. */
export function DateTimeInput({ mode, label, value, onChange, isIconOnly }: DateTimeInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const formatDate = useDateFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDateMode = mode === 'date';
  const pickerValue = parseInputValue(mode, value);
  const { icon, pattern } = MODE_APPEARANCE[mode];

  function handleValueChange(_event: unknown, date: Date): void {
    onChange(lightFormat(date, isDateMode ? 'yyyy-MM-dd' : 'HH:mm'));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: pickerValue,
        is24Hour: true,
        firstDayOfWeek: MONDAY,
        onValueChange: handleValueChange,
      });
    } else {
      setIsSheetOpen(true);
    }
  }

  const closeSheet = (): void => setIsSheetOpen(false);
  const triggerProps = { label, icon, onPress: openPicker };
  return (
    <>
      {isIconOnly ? (
        <IconButton {...triggerProps} variant="outline" />
      ) : (
        <PickerTrigger {...triggerProps} text={formatDate(pickerValue, pattern)} />
      )}
      {isSheetOpen && (
        <Sheet title={label} onClose={closeSheet} actions={<Button label={t('common.done')} onPress={closeSheet} />}>
          <VStack isCentered>
            <DateTimePicker
              mode={mode}
              display={isDateMode ? 'inline' : 'spinner'}
              value={pickerValue}
              onValueChange={handleValueChange}
              locale={i18n.language === 'de' ? 'de-DE' : 'en-GB'}
              themeVariant={theme.isDark ? 'dark' : 'light'}
              accentColor={theme.primary}
            />
          </VStack>
        </Sheet>
      )}
    </>
  );
}
