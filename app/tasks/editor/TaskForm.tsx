import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormRow } from '@/components/common/FormRow';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import { useGoBack } from '@/components/ui/BackButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { MAX_TASK_DETAILS_LENGTH, MAX_TASK_TITLE_LENGTH } from '@/constants/limits';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { showToast } from '@/stores/toast';
import { TaskAttachmentField } from '../../attachments/tasks/TaskAttachmentField';
import { useTaskAttachmentDraft } from '../../attachments/tasks/useTaskAttachmentDraft';
import { useDeferredSubmission } from '../../attachments/useDeferredSubmission';
import { useTaskReminderField } from '../../reminders/useTaskReminderField';
import { useDiscardGuard } from '../../shell/useDiscardGuard';
import { useFormSubmission } from '../../shell/useFormSubmission';
import { DueDateField } from './DueDateField';
import { ExistingTasksNotice } from './ExistingTasksNotice';
import { SubjectField } from './SubjectField';
import type { TaskContent, TaskFormValues } from './taskFormValues';
import { useDueDateSuggestions } from './useDueDateSuggestions';

interface TaskFormProps {
  taskId: string;
  type: Schemas['Task']['type'];
  isNew: boolean;
  defaultValues: TaskFormValues;
  onSave: (content: TaskContent) => Promise<void>;
}

export function TaskForm({ taskId, type, isNew, defaultValues, onSave }: TaskFormProps): ReactElement {
  const { t } = useTranslation();
  const { schoolClass } = useActiveClass();
  const formatDate = useDateFormat();
  const goBack = useGoBack();
  const form = useForm({ defaultValues });
  const { control } = form;
  const [subjectId, chosenDueDate, visibility] = useWatch({ control, name: ['subjectId', 'dueDate', 'visibility'] });
  const suggestions = useDueDateSuggestions(subjectId);
  const dueDate = chosenDueDate ?? suggestions[0].date;

  const attachmentDraft = useTaskAttachmentDraft(taskId, visibility);
  const reminder = useTaskReminderField(taskId, dueDate);

  const markSaved = useDiscardGuard(form.formState.isDirty || attachmentDraft.isDirty || reminder.isDirty);
  const submission = useFormSubmission(form, async (values) => {
    const title = values.title.trim();
    await onSave({ ...values, title, dueDate });
    await attachmentDraft.attachToTask();
    await reminder.saveReminder(title);
    if (isNew) {
      // The screen behind the editor may not show the chosen day.
      showToast({ message: t('tasks.added', { date: formatDate(dueDate, 'shortDay') }) });
    }
    markSaved();
    goBack();
  });
  const deferredSubmission = useDeferredSubmission(attachmentDraft, submission);

  return (
    <FormScreen
      title={t(isNew ? `tasks.newTitle.${type}` : `tasks.editTitle.${type}`)}
      caption={t('classes.className', { name: schoolClass.name })}
      submitLabel={t('common.save')}
      {...deferredSubmission}
    >
      <TextField
        control={control}
        name="title"
        variant="headline"
        label={t('tasks.title')}
        placeholder={t(`tasks.titlePlaceholder.${type}`)}
        requiredMessage={t('tasks.titleRequired')}
        maxLength={MAX_TASK_TITLE_LENGTH}
        autoFocus={isNew}
        returnKeyType="done"
      />
      <SubjectField control={control} />
      <DueDateField
        label={t(`tasks.dueDate.${type}`)}
        suggestions={suggestions}
        value={dueDate}
        onChange={(date) => form.setValue('dueDate', date, { shouldDirty: true })}
      />
      <ExistingTasksNotice subjectId={subjectId} dueDate={dueDate} editedTaskId={taskId} />
      <Section title={t('common.optional')}>
        <TextField
          control={control}
          name="details"
          label={t(`tasks.details.${type}`)}
          maxLength={MAX_TASK_DETAILS_LENGTH}
          multiline
        />
        {/* A record stays in one scope for life, so only a new task chooses its visibility. */}
        {isNew && (
          <FormRow label={t('tasks.visibleTo')} isPadded>
            <SegmentedControl
              label={t('tasks.visibleTo')}
              options={[
                { value: 'class', label: t('tasks.wholeClass') },
                { value: 'private', label: t('tasks.onlyMe') },
              ]}
              value={visibility}
              onChange={(value) => form.setValue('visibility', value, { shouldDirty: true })}
              isCompact
            />
          </FormRow>
        )}
        {reminder.field}
        <TaskAttachmentField draft={attachmentDraft} />
      </Section>
    </FormScreen>
  );
}
