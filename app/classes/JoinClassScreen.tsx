import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/common/TextField';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { extractInviteCode } from '@/domain/inviteCode';
import { useFormSubmission } from '../shell/useFormSubmission';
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
      <TextField
        control={form.control}
        name="code"
        variant="headline"
        label={t('classes.inviteCode')}
        placeholder={t('classes.inviteCode')}
        requiredMessage={t('classes.inviteCodeRequired')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submission.onSubmit}
      />
      <Hint text={t('classes.joinHint')} />
    </FormScreen>
  );
}
