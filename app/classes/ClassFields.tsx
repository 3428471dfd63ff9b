import type { ReactElement } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/TextField';
import { Hint } from '@/components/ui/Hint';
import { SelectField } from '@/components/ui/SelectField';
import { MAX_CLASS_NAME_LENGTH, MAX_SCHOOL_NAME_LENGTH } from '@/constants/limits';
import { getSchoolYear } from '@/domain/schoolCalendar';
import type { Schemas } from '@/services/api/types';
import { useToday } from '@/stores/time';
import { FEDERAL_STATES } from './federalStates';
import { TownField } from './TownField';

export interface ClassFormValues {
  name: string;
  schoolName: string;
  schoolYear: string;
  federalState: Schemas['FederalState'];
  town?: string;
  lat?: number;
  lon?: number;
}

export function ClassFields({
  form,
  autoFocus,
}: {
  form: UseFormReturn<ClassFormValues>;
  autoFocus?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const initialYear = form.formState.defaultValues?.schoolYear ?? getSchoolYear(today);
  const years = new Set([initialYear, getSchoolYear(today), getSchoolYear(today, 1)]);
  const yearOptions = [...years].sort().map((value) => ({ value, label: value }));
  const stateOptions = FEDERAL_STATES.map((value) => ({ value, label: t(`classes.federalStates.${value}`) })).sort(
    (first, second) => first.label.localeCompare(second.label),
  );

  function handleTownChange({ name, federalState, lat, lon }: Schemas['Town']): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('town', name, options);
    form.setValue('lat', lat, options);
    form.setValue('lon', lon, options);
    form.setValue('federalState', federalState, options);
  }

  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('classes.name')}
        placeholder={t('classes.namePlaceholder')}
        requiredMessage={t('classes.nameRequired')}
        maxLength={MAX_CLASS_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => form.setFocus('schoolName')}
      />
      <TextField
        control={form.control}
        name="schoolName"
        label={t('classes.school')}
        placeholder={t('classes.schoolPlaceholder')}
        requiredMessage={t('classes.schoolRequired')}
        maxLength={MAX_SCHOOL_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="town"
        render={({ field }) => <TownField townName={field.value} onChange={handleTownChange} />}
      />
      <Controller
        control={form.control}
        name="federalState"
        rules={{ required: t('classes.federalStateRequired') }}
        render={({ field, fieldState }) => (
          <SelectField
            label={t('classes.federalState')}
            options={stateOptions}
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="schoolYear"
        render={({ field }) => (
          <SelectField
            label={t('classes.schoolYear')}
            options={yearOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Hint text={t('classes.townHint')} />
    </>
  );
}
