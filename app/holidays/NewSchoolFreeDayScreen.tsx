import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { HStack } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { MAX_SCHOOL_FREE_DAY_NAME_LENGTH } from '@/constants/calendarLimits';
import { moveRange } from '@/domain/dateRange';
import { findSchoolFreeRangeError } from '@/domain/holidays';
import { getNextSchoolDay } from '@/domain/schoolCalendar';
import { useActiveClass } from '@/stores/classes';
import { useSchoolFreeDayWrites } from '@/stores/holidays';
import { useSchoolCalendar } from '@/stores/schoolCalendar';
import { useServices } from '@/stores/services';
import { useToday } from '@/stores/time';
import { showToast } from '@/stores/toast';
import { useEditorSubmission } from '../shell/useEditorSubmission';

const NAME_SUGGESTIONS = ['movableHoliday', 'staffTraining', 'bridgeDay', 'carnival'] as const;

export function NewSchoolFreeDayScreen(): ReactElement {
  const { t } = useTranslation();
  const { schoolClass } = useActiveClass();
  const { createSchoolFreeDay } = useSchoolFreeDayWrites();
  const [id] = useState(useServices().createId);
  const today = useToday();
  const { data: calendar } = useSchoolCalendar();
  const date = (calendar && getNextSchoolDay(calendar, today)?.date) ?? today;
  const form = useForm({ defaultValues: { name: '', range: { startDate: date, endDate: date } } });
  const {
    field: { value: range, onChange: setRange },
  } = useController({
    control: form.control,
    name: 'range',
    rules: { validate: (value) => !findSchoolFreeRangeError(value, today) },
  });
  const rangeError = findSchoolFreeRangeError(range, today);

  const submission = useEditorSubmission(form, async (values) => {
    const name = values.name.trim();
    await createSchoolFreeDay({ id, name, ...values.range });
    showToast({ message: t('holidays.added', { name }) });
  });

  return (
    <FormScreen
      title={t('holidays.newTitle')}
      caption={t('classes.className', { name: schoolClass.name })}
      submitLabel={t('common.save')}
      {...submission}
    >
      <TextField
        control={form.control}
        name="name"
        variant="headline"
        label={t('holidays.name')}
        placeholder={t('holidays.namePlaceholder')}
        requiredMessage={t('holidays.nameRequired')}
        maxLength={MAX_SCHOOL_FREE_DAY_NAME_LENGTH}
        returnKeyType="done"
      />
      <HStack gap="row" wraps>
        {NAME_SUGGESTIONS.map((key) => t(`holidays.suggestions.${key}`)).map((name) => (
          <Chip
            key={name}
            label={name}
            onPress={() => form.setValue('name', name, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </HStack>
      <Section title={t('calendar.fields.period')}>
        <DateTimeField
          mode="date"
          label={t('holidays.firstDay')}
          value={range.startDate}
          onChange={(startDate) => setRange(moveRange(range, startDate))}
        />
        <DateTimeField
          mode="date"
          label={t('holidays.lastDay')}
          value={range.endDate}
          onChange={(endDate) => setRange({ ...range, endDate })}
          errorMessage={rangeError && t(`holidays.rangeErrors.${rangeError}`)}
        />
      </Section>
      <Hint text={t('holidays.effectHint')} />
    </FormScreen>
  );
}
