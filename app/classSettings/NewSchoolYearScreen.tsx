import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { HStack, VStack } from '@/components/common/Stack';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { useGoBack } from '@/components/ui/BackButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { MAX_CLASS_NAME_LENGTH } from '@/constants/limits';
import { getNextSchoolYear, suggestNextClassName } from '@/domain/newSchoolYear';
import { useActiveClass } from '@/stores/classes';
import { useClassRequests } from '@/stores/classRequests';
import { requestConfirmation } from '@/stores/dialog';
import { useToday } from '@/stores/time';
import { showToast } from '@/stores/toast';
import { useDiscardGuard } from '../shell/useDiscardGuard';
import { useFormSubmission } from '../shell/useFormSubmission';

const RETAINED_CONTENT = ['members', 'subjects', 'records'] as const;

function ClassYear({
  name,
  schoolYear,
  tone,
}: {
  name: string;
  schoolYear: string;
  tone: 'text' | 'textMuted';
}): ReactElement {
  return (
    <VStack gap="none" fills>
      <Text variant="hero" tone={tone} align="center" numberOfLines={1} adjustsFontSizeToFit>
        {name || '–'}
      </Text>
      <Text variant="secondary" tone={tone} align="center">
        {schoolYear}
      </Text>
    </VStack>
  );
}

function NewSchoolYearForm(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { startSchoolYear } = useClassRequests();
  // Fixed on opening: if another admin starts the year meanwhile, this form must not advance a second one.
  const [openedClass] = useState(useActiveClass().schoolClass);
  const schoolYear = getNextSchoolYear(openedClass.schoolYear, useToday());
  const [clearsTimetable, setClearsTimetable] = useState(true);
  const form = useForm({ defaultValues: { name: suggestNextClassName(openedClass.name) } });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmission(form, async ({ name }) => {
    const confirmation = {
      title: t('classSettings.newYear.confirmTitle'),
      message: t('classSettings.newYear.confirmMessage'),
      confirmLabel: t('classSettings.newYear.confirm'),
      isDestructive: true,
    };
    if (clearsTimetable && !(await requestConfirmation(confirmation))) {
      return;
    }
    await startSchoolYear({ name, schoolYear, clearsTimetable });
    showToast({ message: t('classSettings.newYear.done', { name }) });
    markSaved();
    goBack();
  });

  return (
    <FormScreen
      title={t('classSettings.newYear.title')}
      caption={t('classes.className', { name: openedClass.name })}
      submitLabel={t('classSettings.newYear.start', { schoolYear })}
      {...submission}
    >
      <Card>
        <HStack>
          <ClassYear name={openedClass.name} schoolYear={openedClass.schoolYear} tone="textMuted" />
          <Icon icon={ArrowRight} size={28} />
          <ClassYear name={typedName.trim()} schoolYear={schoolYear} tone="text" />
        </HStack>
      </Card>
      <TextField
        control={form.control}
        name="name"
        label={t('classSettings.newYear.name')}
        requiredMessage={t('classes.nameRequired')}
        maxLength={MAX_CLASS_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <SwitchRow
        label={t('classSettings.newYear.clearTimetable')}
        description={t('classSettings.newYear.clearTimetableHint')}
        isOn={clearsTimetable}
        onChange={setClearsTimetable}
      />
      <Section title={t('classSettings.newYear.retainedTitle')}>
        {RETAINED_CONTENT.map((content) => (
          <HStack key={content}>
            <Icon icon={Check} size={18} tone="success" />
            <Text variant="secondary">{t(`classSettings.newYear.retained.${content}`)}</Text>
          </HStack>
        ))}
      </Section>
    </FormScreen>
  );
}

export function NewSchoolYearScreen(): ReactElement {
  // A notification can change the active class while this screen is open.
  return <NewSchoolYearForm key={useActiveClass().classId} />;
}
