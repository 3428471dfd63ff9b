import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { HStack } from '@/components/common/Stack';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { SelectField } from '@/components/ui/SelectField';
import { MAX_ROOM_LENGTH, MAX_TEACHER_LENGTH } from '@/constants/subjectLimits';
import type { DraftSlot } from '@/domain/timetable/slotDraft';
import { useSubjectsById, useUpdateSubject } from '@/stores/subjects';
import { confirmDiscard } from '../../shell/useDiscardGuard';
import { useFormSubmission } from '../../shell/useFormSubmission';
import { useSubjectOptions } from '../../subjects/useSubjectOptions';
import { SlotPositionFields } from './SlotPositionFields';
import { SlotTimeFields } from './SlotTimeFields';

interface SlotSheetProps {
  slot: DraftSlot;
  isNew: boolean;
  onApply: (slot: DraftSlot) => void;
  onClose: () => void;
}

function hasRoomOrTeacher({ room, teacher }: Pick<DraftSlot, 'room' | 'teacher'>): boolean {
  return room !== '' || teacher !== '';
}

export function SlotSheet({ slot, isNew, onApply, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: slot });
  const { control, formState, setFocus } = form;
  const { isDirty } = formState;
  const subjectField = useController({ control, name: 'subjectId', rules: { required: t('tasks.subjectRequired') } });
  const subject = useSubjectsById()[subjectField.field.value];
  const subjectOptions = useSubjectOptions(subject);
  const updateSubject = useUpdateSubject();
  // The first room and teacher that an admin enters for a subject usually apply to all of its lessons.
  const isFirstEntry = subject !== undefined && !hasRoomOrTeacher(subject) && !hasRoomOrTeacher(slot);
  // Stored per subject, so that choosing another subject does not overwrite its room and teacher.
  const [choicesBySubjectId, setChoicesBySubjectId] = useState<Record<string, boolean>>({});
  const appliesToSubject = choicesBySubjectId[subjectField.field.value] ?? isFirstEntry;

  function applySlot(changedSlot: DraftSlot): void {
    onApply(changedSlot);
    onClose();
  }

  const { onSubmit, isSubmitting, errorMessage } = useFormSubmission(form, async (values) => {
    const room = values.room.trim();
    const teacher = values.teacher.trim();
    if (subject && appliesToSubject && hasRoomOrTeacher({ room, teacher })) {
      await updateSubject(subject.id, {
        version: subject.version,
        room: room || subject.room,
        teacher: teacher || subject.teacher,
      });
      applySlot({ ...values, room: '', teacher: '' });
    } else {
      applySlot({ ...values, room, teacher });
    }
  });

  async function handleClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  const actions = (
    <>
      <ErrorText message={errorMessage} />
      <HStack>
        {!isNew && (
          <IconButton
            variant="danger"
            icon={Trash2}
            label={t('common.delete')}
            onPress={() => applySlot({ ...slot, deleted: true })}
          />
        )}
        <Button label={t('timetable.slot.apply')} onPress={onSubmit} isLoading={isSubmitting} fills />
      </HStack>
    </>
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
      {subject && (
        <SwitchRow
          label={t('timetable.slot.forSubject', { subject: subject.name })}
          description={t('timetable.slot.forSubjectHint')}
          isOn={appliesToSubject}
          onChange={(isOn) => setChoicesBySubjectId({ ...choicesBySubjectId, [subject.id]: isOn })}
        />
      )}
      <SlotPositionFields control={control} />
      <SlotTimeFields control={control} />
    </Sheet>
  );
}
