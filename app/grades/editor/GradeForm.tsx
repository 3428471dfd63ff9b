import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { useGoBack } from '@/components/ui/BackButton';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { MAX_GRADE_LABEL_LENGTH } from '@/constants/limits';
import { parseGradeValue, parseWeight } from '@/domain/grades/input';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useDiscardGuard } from '../../shell/useDiscardGuard';
import { useFormSubmission } from '../../shell/useFormSubmission';
import { NumberField, WEIGHT_PRESETS } from '../NumberField';
import { ScaleControl } from '../ScaleControl';
import { parseValidatedValues, type GradeContent, type GradeFormValues } from './gradeFormValues';
import { GradeSubjectField } from './GradeSubjectField';
import { GradeValueField } from './GradeValueField';

interface GradeFormProps {
  isNew: boolean;
  defaultValues: GradeFormValues;
  onSave: (content: GradeContent) => Promise<void>;
  onDelete?: () => Promise<void>;
}

export function GradeForm({ isNew, defaultValues, onSave, onDelete }: GradeFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useForm({ defaultValues });
  const { control } = form;
  const [scale, date] = useWatch({ control, name: ['scale', 'date'] });

  const markSaved = useDiscardGuard(form.formState.isDirty);
  async function closeAfter(write: Promise<void> | undefined): Promise<void> {
    await write;
    markSaved();
    goBack();
  }
  const submission = useFormSubmission(form, (values) => closeAfter(onSave(parseValidatedValues(values))));
  const deleteAction = useAsyncAction(() => closeAfter(onDelete?.()));

  function handleScaleChange(newScale: GradeContent['scale']): void {
    if (newScale !== scale) {
      // A 2 means the opposite on the other scale.
      form.setValue('value', '');
      form.clearErrors('value');
      form.setValue('scale', newScale);
    }
  }

  return (
    <FormScreen
      title={t(isNew ? 'grades.newTitle' : 'grades.editTitle')}
      caption={t('grades.editorPrivacy')}
      submitLabel={t('common.save')}
      secondaryAction={onDelete && <IconButton icon={Trash2} label={t('common.delete')} onPress={deleteAction.run} />}
      {...submission}
    >
      {isNew && <ScaleControl value={scale} onChange={handleScaleChange} />}
      <Controller
        control={control}
        name="value"
        rules={{
          validate: (text, values) =>
            parseGradeValue(text, values.scale) !== undefined || t(`grades.invalidValue.${values.scale}`),
        }}
        render={({ field, fieldState }) => (
          <GradeValueField {...field} scale={scale} errorMessage={fieldState.error?.message} />
        )}
      />
      <GradeSubjectField control={control} initialSubject={defaultValues.subject} />
      <Section title={t('grades.details')}>
        <Controller
          control={control}
          name="weight"
          rules={{ validate: (text) => parseWeight(text) !== undefined || t('grades.invalidWeight') }}
          render={({ field, fieldState }) => (
            <NumberField
              {...field}
              label={t('grades.weight')}
              presets={WEIGHT_PRESETS}
              presetPrefix="× "
              errorMessage={fieldState.error?.message}
            />
          )}
        />
        <DateTimeField
          mode="date"
          label={t('grades.date')}
          value={date}
          onChange={(newDate) => form.setValue('date', newDate, { shouldDirty: true })}
        />
        <TextField
          control={control}
          name="label"
          label={t('grades.label')}
          placeholder={t('common.optional')}
          maxLength={MAX_GRADE_LABEL_LENGTH}
          returnKeyType="done"
        />
      </Section>
    </FormScreen>
  );
}
