import type { ReactElement, ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { HStack } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { MAX_REMINDER_TEXT_LENGTH } from '@/domain/reminders';
import { suggestFireTimes } from '@/domain/reminderTimes';
import { useReminderTarget } from '@/stores/reminders';
import { useServices } from '@/stores/services';
import { useNow } from '@/stores/time';
import { useEditorSubmission } from '../../shell/useEditorSubmission';
import type { ReminderInput } from '../useReminderActions';
import { FireTimeFields } from './FireTimeFields';
import type { ReminderFormValues } from './reminderFormValues';
import { ReminderHint } from './ReminderHint';
import { TargetField } from './TargetField';
import { TargetRow } from './TargetRow';

const TARGET_TYPES = ['free', 'task', 'event'] as const;
const REPEATS = ['none', 'daily', 'weekly'] as const;

interface ReminderFormProps {
  classId: string | null;
  isNew: boolean;
  defaultValues: ReminderFormValues;
  secondaryAction?: ReactNode;
  onSave: (input: ReminderInput) => Promise<void>;
}

export function ReminderForm({
  classId,
  isNew,
  defaultValues,
  secondaryAction,
  onSave,
}: ReminderFormProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const now = useNow();
  const form = useForm({ defaultValues });
  const { control } = form;
  const [targetType, targetId, chosenFireAt, repeat] = useWatch({
    control,
    name: ['targetType', 'targetId', 'fireAt', 'repeat'],
  });
  const reference = { classId, targetType, targetId };
  const target = useReminderTarget(reference);
  const suggestions = suggestFireTimes(target, now);
  const fireAt = chosenFireAt ?? suggestions[0]?.fireAt ?? now.toISOString();
  const isSent = fireAt === defaultValues.fireAt && fireAt <= now.toISOString();
  const canChooseTarget = isNew && classId !== null && defaultValues.targetId === null;

  const {
    field: { onChange: handleFireAtChange },
    fieldState: { error: fireAtError },
  } = useController({
    control,
    name: 'fireAt',
    rules: { validate: (value) => value === null || new Date(value) > clock.now() || t('reminders.pastTime') },
  });
  const submission = useEditorSubmission(form, ({ text }) =>
    onSave({ ...reference, text: target?.title ?? text.trim(), fireAt, repeat }),
  );

  function handleTargetTypeChange(value: ReminderFormValues['targetType']): void {
    form.setValue('targetType', value);
    form.setValue('targetId', null);
    form.clearErrors();
  }

  return (
    <FormScreen
      title={t(isNew ? 'reminders.newTitle' : 'reminders.reminder')}
      caption={t('reminders.privateCaption')}
      submitLabel={t('common.save')}
      secondaryAction={secondaryAction}
      {...submission}
    >
      {canChooseTarget && (
        <HStack>
          <SegmentedControl
            label={t('reminders.targetType')}
            options={TARGET_TYPES.map((value) => ({ value, label: t(`reminders.targetTypes.${value}`) }))}
            value={targetType}
            onChange={handleTargetTypeChange}
          />
        </HStack>
      )}
      {targetType === 'free' && (
        <TextField
          control={control}
          name="text"
          variant="headline"
          label={t('reminders.about')}
          placeholder={t('reminders.textPlaceholder')}
          requiredMessage={t('reminders.textRequired')}
          maxLength={MAX_REMINDER_TEXT_LENGTH}
          autoFocus={isNew}
          returnKeyType="done"
        />
      )}
      {targetType !== 'free' && canChooseTarget && (
        <TargetField key={targetType} control={control} targetType={targetType} />
      )}
      {targetType !== 'free' && !canChooseTarget && (
        <TargetRow reference={reference} fallbackTitle={defaultValues.text} opensTarget={!isNew} />
      )}
      <FireTimeFields
        suggestions={suggestions}
        value={fireAt}
        errorMessage={fireAtError?.message}
        onChange={handleFireAtChange}
      />
      <Section title={t('reminders.repeat')}>
        <HStack>
          <SegmentedControl
            label={t('reminders.repeat')}
            options={REPEATS.map((value) => ({ value, label: t(`reminders.repeats.${value}`) }))}
            value={repeat}
            onChange={(value) => form.setValue('repeat', value, { shouldDirty: true })}
            isCompact
          />
        </HStack>
      </Section>
      <ReminderHint classId={classId} target={target} isSent={isSent} />
    </FormScreen>
  );
}
