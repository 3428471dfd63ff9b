import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/TextField';
import { useGoBack } from '@/components/ui/BackButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import {
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_LOCATION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
} from '@/constants/calendarLimits';
import { useActiveClass } from '@/stores/classes';
import { useIsOnline } from '@/stores/records';
import { useDiscardGuard } from '../../shell/useDiscardGuard';
import { useFormSubmission } from '../../shell/useFormSubmission';
import type { EventFormValues } from './eventFormValues';
import { PeriodFields } from './PeriodFields';
import { VisibilityField } from './VisibilityField';

/** Leaves the editor without asking: to `calendarDate` in the Calendar, or else to the previous screen. */
export type CloseEditor = (calendarDate?: string) => void;

interface EventFormProps {
  isNew: boolean;
  defaultValues: EventFormValues;
  onSave: (values: EventFormValues, closeEditor: CloseEditor) => Promise<void>;
}

export function EventForm({ isNew, defaultValues, onSave }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isOnline = useIsOnline();
  const { name } = useActiveClass().schoolClass;
  const form = useForm({ defaultValues });
  const { control } = form;
  const visibility = useWatch({ control, name: 'visibility' });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const closeEditor: CloseEditor = (calendarDate) => {
    // The user may have left the editor during a slow request.
    if (!navigation.isFocused()) {
      return;
    }
    markSaved();
    if (calendarDate) {
      navigation.navigate('Tabs', { screen: 'Calendar', params: { date: calendarDate } }, { pop: true });
    } else {
      goBack();
    }
  };
  const submission = useFormSubmission(form, (values) => onSave(values, closeEditor));
  // The period's fields take no focus, so Save repeats their error, which may have scrolled out of view.
  const errorMessage = form.formState.errors.period ? t('calendar.endBeforeStart') : submission.errorMessage;

  return (
    <FormScreen
      title={t(isNew ? 'calendar.newEvent' : 'calendar.editEvent')}
      caption={t('classes.className', { name })}
      submitLabel={t('common.save')}
      {...submission}
      errorMessage={isOnline ? errorMessage : t('calendar.needsConnection')}
    >
      <TextField
        control={control}
        name="title"
        variant="headline"
        label={t('calendar.fields.title')}
        placeholder={t('calendar.titlePlaceholder')}
        requiredMessage={t('calendar.titleRequired')}
        maxLength={MAX_EVENT_TITLE_LENGTH}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <PeriodFields control={control} />
      {/* A record stays in one scope for life, so only a new event chooses its visibility. */}
      {isNew && (
        <VisibilityField
          value={visibility}
          onChange={(value) => form.setValue('visibility', value, { shouldDirty: true })}
        />
      )}
      <Section title={t('common.optional')}>
        <TextField
          control={control}
          name="location"
          label={t('calendar.fields.location')}
          maxLength={MAX_EVENT_LOCATION_LENGTH}
          onNext={() => form.setFocus('description')}
        />
        <TextField
          control={control}
          name="description"
          label={t('calendar.fields.description')}
          maxLength={MAX_EVENT_DESCRIPTION_LENGTH}
          multiline
        />
      </Section>
    </FormScreen>
  );
}
