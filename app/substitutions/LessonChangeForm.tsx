import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { HStack } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { MAX_ROOM_LENGTH, MAX_TEACHER_LENGTH } from '@/constants/subjectLimits';
import { MAX_SUBSTITUTION_NOTE_LENGTH } from '@/constants/substitutionLimits';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import type { Schemas } from '@/services/api/types';
import { useLessonChangeWrites, useLessonSubstitutions } from '@/stores/substitutions';
import { showToast } from '@/stores/toast';
import { useEditorSubmission } from '../shell/useEditorSubmission';
import { formatPeriods } from '../timetable/lessonText';
import { MoveTargetFields, type LessonChangeValues } from './MoveTargetFields';

export const CHANGE_KINDS = ['room', 'teacher', 'moved', 'cancelled'] as const;
const FIELDS_BY_ERROR_CODE = {
  move_to_free_day: 'targetDate',
  move_to_invalid_period: 'targetPeriod',
  move_to_changed_lesson: 'targetPeriod',
} as const;

interface LessonChangeFormProps {
  lesson: Pick<Schemas['LessonChange'], 'date' | 'periods' | 'subjectId'>;
  subjectName: string;
  initialKind: LessonChangeValues['kind'];
}

export function LessonChangeForm({ lesson, subjectName, initialKind }: LessonChangeFormProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { saveChange } = useLessonChangeWrites();
  const { date, periods } = lesson;
  const manualChange = useLessonSubstitutions(lesson).find(({ source }) => source === 'manual');
  const { room = '', teacher = '', note = '' } = manualChange ?? {};
  const form = useForm<LessonChangeValues>({
    defaultValues: { kind: initialKind, room, teacher, note, singlePeriod: null, targetDate: date, targetPeriod: null },
  });
  const { control } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { field: singlePeriod } = useController({ control, name: 'singlePeriod' });
  const changedPeriods = singlePeriod.value === null ? periods : [singlePeriod.value];
  const hasTeacher = kind === 'teacher' || kind === 'moved';

  async function saveValues({ targetDate, targetPeriod, ...values }: LessonChangeValues): Promise<void> {
    const target = kind === 'moved' && targetPeriod ? { date: targetDate, period: targetPeriod } : undefined;
    const details = { room: values.room, teacher: hasTeacher ? values.teacher : '', note: values.note };
    await saveChange({ ...lesson, ...details, kind, periods: changedPeriods, target });
    showToast({ message: t('substitutions.savedToast') });
  }

  const submission = useEditorSubmission(form, saveValues, FIELDS_BY_ERROR_CODE);
  const periodLabel = formatPeriods(t, { firstPeriod: Math.min(...periods), lastPeriod: Math.max(...periods) });
  const periodOptions = [
    { value: null, label: periodLabel },
    ...periods.map((period) => ({ value: period, label: t('timetable.periods.single', { period }) })),
  ];
  return (
    <FormScreen
      title={subjectName}
      caption={joinPhrases(formatDate(date, 'day'), periodLabel)}
      submitLabel={t('common.save')}
      {...submission}
    >
      <Section title={t('substitutions.whatChanges')}>
        <HStack role="radiogroup" aria-label={t('substitutions.whatChanges')} wraps>
          {CHANGE_KINDS.map((option) => (
            <Chip
              key={option}
              label={t(`timetable.changes.${option}`)}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </HStack>
      </Section>
      <Section title={t('substitutions.details')}>
        {periods.length > 1 && (
          <SelectField
            label={t('substitutions.affectedPeriods')}
            options={periodOptions}
            value={singlePeriod.value}
            onChange={singlePeriod.onChange}
          />
        )}
        {kind === 'moved' && <MoveTargetFields control={control} periodCount={changedPeriods.length} />}
        {hasTeacher && (
          <TextField
            control={control}
            name="teacher"
            label={t('substitutions.teacher')}
            placeholder={t('common.optional')}
            maxLength={MAX_TEACHER_LENGTH}
            autoCapitalize="words"
            autoCorrect={false}
            onNext={() => form.setFocus('room')}
          />
        )}
        {kind !== 'cancelled' && (
          <TextField
            control={control}
            name="room"
            label={t('substitutions.newRoom')}
            placeholder={kind === 'room' ? undefined : t('common.optional')}
            requiredMessage={kind === 'room' ? t('substitutions.roomRequired') : undefined}
            maxLength={MAX_ROOM_LENGTH}
            autoFocus={kind === 'room'}
            autoCorrect={false}
            onNext={() => form.setFocus('note')}
          />
        )}
        <TextField
          control={control}
          name="note"
          label={t('substitutions.note')}
          placeholder={t('common.optional')}
          maxLength={MAX_SUBSTITUTION_NOTE_LENGTH}
          multiline
        />
        <Hint text={t(kind === 'moved' ? 'substitutions.moveHint' : 'substitutions.changeHint')} />
      </Section>
    </FormScreen>
  );
}
