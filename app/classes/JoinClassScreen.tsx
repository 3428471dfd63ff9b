import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { extractInviteCode } from '@/domain/inviteCode';
import { useFormSubmission } from '../shell/useFormSubmission';
import { CodeField } from './CodeField';
import { useJoinClass } from './useJoinClass';

export function JoinClassScreen(): ReactElement {
  const { t } = useTranslation();
  const joinClass = useJoinClass();
  const form = useForm({ defaultValues: { code: '' } });
  const submission = useFormSubmission(form, ({ code }) => joinClass(extractInviteCode(code)), {
    code_not_found: 'code',
  });
  return (
    <FormScreen
      title={t('classes.join')}
      caption={t('classes.joinCaption')}
      submitLabel={t('classes.join')}
      {...submission}
    >
      <CodeField control={form.control} label={t('classes.inviteCode')} onSubmit={submission.onSubmit} />
      <Hint text={t('classes.joinHint')} />
    </FormScreen>
  );
}
