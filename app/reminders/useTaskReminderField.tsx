import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '@/components/common/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { listRemindersInState } from '@/domain/reminders';
import { listTargetPresets, type TargetPresetName } from '@/domain/reminderTimes';
import { useActiveClass } from '@/stores/classes';
import { useReminders, useReminderWrites } from '@/stores/reminders';
import { useIsTaskDone, useTask } from '@/stores/tasks';
import { useNow } from '@/stores/time';
import { useFireTimeFormat } from './useFireTimeFormat';
import { useReminderActions } from './useReminderActions';

/** `custom` is an existing reminder at a time that no preset has. */
type Choice = TargetPresetName | 'none' | 'custom';

interface TaskReminderField {
  field: ReactElement | null;
  isDirty: boolean;
  /** Call it after the task is enqueued. An unchanged reminder is left to the server, which moves it with the task. */
  saveReminder: (taskTitle: string) => Promise<void>;
}

/** The task editor's choice for the task's next reminder. `dueDate` is the form's current value. */
export function useTaskReminderField(taskId: string, dueDate: string): TaskReminderField {
  const { t } = useTranslation();
  const now = useNow();
  const { classId } = useActiveClass();
  const { formatFireTime } = useFireTimeFormat();
  const { createReminder, updateReminder } = useReminderActions();
  const { deleteRecord } = useReminderWrites();
  const isDone = useIsTaskDone(taskId);
  const savedDueDate = useTask(taskId)?.dueDate ?? dueDate;
  const [reminder] = listRemindersInState(
    useReminders().filter(({ targetId }) => targetId === taskId),
    'scheduled',
  );
  const [editedChoice, setEditedChoice] = useState<Choice>();

  const presets = listTargetPresets(dueDate, now);
  const savedPresetName = listTargetPresets(savedDueDate, now).find(({ fireAt }) => fireAt === reminder?.fireAt)?.name;
  const savedChoice = reminder ? (presets.find(({ name }) => name === savedPresetName)?.name ?? 'custom') : 'none';
  const options: Option<Choice>[] = [
    { value: 'none', label: t('reminders.none') },
    ...presets.map(({ name }) => ({ value: name, label: t(`reminders.presets.${name}`) })),
  ];
  if (reminder && savedChoice === 'custom') {
    options.push({ value: 'custom', label: formatFireTime(reminder.fireAt) });
  }
  // A preset drops out of the options when an earlier due date puts it in the past.
  const choice = options.find(({ value }) => value === editedChoice)?.value ?? savedChoice;
  const isDirty = choice !== savedChoice;

  async function saveReminder(text: string): Promise<void> {
    if (!isDirty) {
      return;
    }
    const fireAt = presets.find(({ name }) => name === choice)?.fireAt;
    if (reminder) {
      await (fireAt ? updateReminder(reminder, { ...reminder, text, fireAt }) : deleteRecord(reminder));
    } else if (fireAt) {
      await createReminder({ classId, targetType: 'task', targetId: taskId, text, fireAt, repeat: 'none' });
    }
  }

  const field = isDone ? null : (
    <SelectField label={t('reminders.reminder')} options={options} value={choice} onChange={setEditedChoice} />
  );
  return { field, isDirty, saveReminder };
}
