import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { useClassRequests } from '@/stores/classRequests';
import { showToast } from '@/stores/toast';
import { CodeField } from '../../classes/CodeField';
import { useFormSubmission } from '../../shell/useFormSubmission';

export function LinkSchoolSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { linkSchool } = useClassRequests();
  const form = useForm({ defaultValues: { code: '' } });

  async function submitCode({ code }: { code: string }): Promise<void> {
    await linkSchool(code);
    showToast({ message: t('classSettings.school.linked') });
    onClose();
  }

  const { onSubmit, isSubmitting, errorMessage } = useFormSubmission(form, submitCode, {
    code_not_found: 'code',
    already_linked: 'code',
  });
  return (
    <Sheet
      title={t('classSettings.school.enterCode')}
      description={t('classSettings.school.linkMessage')}
      onClose={onClose}
      actions={<Button label={t('classSettings.school.link')} onPress={onSubmit} isLoading={isSubmitting} />}
    >
      <CodeField control={form.control} label={t('classSettings.school.code')} onSubmit={onSubmit} />
      <ErrorText message={errorMessage} />
    </Sheet>
  );
}
