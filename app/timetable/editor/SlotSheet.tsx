import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { HStack } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { SelectField } from '@/components/ui/SelectField';
import { MAX_ROOM_LENGTH, MAX_TEACHER_LENGTH } from '@/constants/subjectLimits';
import type { DraftSlot } from '@/domain/timetable/slotDraft';
import { useSubjectsById } from '@/stores/subjects';
import { confirmDiscard } from '../../shell/useDiscardGuard';
import { useSubjectOptions } from '../../subjects/useSubjectOptions';
import { SlotPositionFields } from './SlotPositionFields';
import { SlotTimeFields } from './SlotTimeFields';

interface SlotSheetProps {
  slot: DraftSlot;
  isNew: boolean;
  onApply: (slot: DraftSlot) => void;
  onClose: () => void;
}

export function SlotSheet({ slot, isNew, onApply, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, setFocus } = useForm({ defaultValues: slot });
  const { isDirty } = formState;
  const subjectField = useController({ control, name: 'subjectId', rules: { required: t('tasks.subjectRequired') } });
  const subject = useSubjectsById()[subjectField.field.value];
  const subjectOptions = useSubjectOptions(subject);

  function applySlot(values: DraftSlot): void {
    onApply({ ...values, room: values.room.trim(), teacher: values.teacher.trim() });
    onClose();
  }

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const actions = (
    <HStack>
      {!isNew && (
        <IconButton
          variant="danger"
          icon={Trash2}
          label={t('common.delete')}
          onPress={() => applySlot({ ...slot, deleted: true })}
        />
      )}
      <Button label={t('timetable.slot.apply')} onPress={() => void handleSubmit(applySlot)()} fills />
    </HStack>
  );
  return (
    <Sheet
      title={t(isNew ? 'timetable.slot.newTitle' : 'timetable.slot.editTitle')}
      onClose={() => void handleClose()}
      actions={actions}
    >
      <SelectField
        label={t('tasks.subject')}
        options={subjectOptions}
        value={subjectField.field.value}
        onChange={subjectField.field.onChange}
        errorMessage={subjectField.fieldState.error?.message}
      />
      <TextField
        control={control}
        name="room"
        label={t('subjects.fields.room')}
        placeholder={subject?.room}
        maxLength={MAX_ROOM_LENGTH}
        autoCorrect={false}
        onNext={() => setFocus('teacher')}
      />
      <TextField
        control={control}
        name="teacher"
        label={t('subjects.fields.teacher')}
        placeholder={subject?.teacher}
        maxLength={MAX_TEACHER_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SlotPositionFields control={control} />
      <SlotTimeFields control={control} />
    </Sheet>
  );
}
