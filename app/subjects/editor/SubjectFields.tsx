import type { ReactElement } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/TextField';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { MAX_SUBJECT_NAME_LENGTH } from '@/constants/limits';
import {
  MAX_FEED_NAME_COUNT,
  MAX_FEED_NAME_LENGTH,
  MAX_ROOM_LENGTH,
  MAX_SHORT_NAME_LENGTH,
  MAX_TEACHER_LENGTH,
} from '@/constants/subjectLimits';
import { SubjectRow } from '../SubjectRow';
import { AppearanceFields } from './AppearanceFields';
import { parseFeedNames, type SubjectFormValues } from './subjectFormValues';

function SubjectPreview({ control }: { control: Control<SubjectFormValues> }): ReactElement {
  const { t } = useTranslation();
  const [name, shortName, colorIndex, icon, teacher, room] = useWatch({
    control,
    name: ['name', 'shortName', 'colorIndex', 'icon', 'teacher', 'room'],
  });
  return <SubjectRow subject={{ name: name || t('subjects.preview'), shortName, colorIndex, icon, teacher, room }} />;
}

export function SubjectFields({
  form: { control, setFocus },
  isNew,
}: {
  form: UseFormReturn<SubjectFormValues>;
  isNew?: boolean;
}): ReactElement {
  const { t } = useTranslation();

  function validateFeedNames(text: string): string | undefined {
    const names = parseFeedNames(text);
    const isValid = names.length <= MAX_FEED_NAME_COUNT && names.every(({ length }) => length <= MAX_FEED_NAME_LENGTH);
    const limits = { maxCount: MAX_FEED_NAME_COUNT, maxLength: MAX_FEED_NAME_LENGTH };
    return isValid ? undefined : t('subjects.feedNamesInvalid', limits);
  }

  return (
    <>
      <SubjectPreview control={control} />
      <TextField
        control={control}
        name="name"
        label={t('subjects.fields.name')}
        requiredMessage={t('tasks.subjectNameRequired')}
        maxLength={MAX_SUBJECT_NAME_LENGTH}
        autoFocus={isNew}
        onNext={() => setFocus('shortName')}
      />
      <TextField
        control={control}
        name="shortName"
        label={t('subjects.fields.shortName')}
        requiredMessage={isNew ? undefined : t('subjects.shortNameRequired')}
        placeholder={isNew ? t('subjects.automatic') : undefined}
        maxLength={MAX_SHORT_NAME_LENGTH}
        autoCorrect={false}
        onNext={() => setFocus('teacher')}
      />
      <TextField
        control={control}
        name="teacher"
        label={t('subjects.fields.teacher')}
        maxLength={MAX_TEACHER_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => setFocus('room')}
      />
      <TextField
        control={control}
        name="room"
        label={t('subjects.fields.room')}
        maxLength={MAX_ROOM_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
      />
      <AppearanceFields control={control} />
      <Section title={t('subjects.substitutionPlan')}>
        <TextField
          control={control}
          name="feedNames"
          label={t('subjects.fields.feedNames')}
          validate={validateFeedNames}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Hint text={t('subjects.feedNamesHint')} />
      </Section>
    </>
  );
}
