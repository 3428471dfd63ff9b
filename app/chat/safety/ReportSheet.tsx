import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Sheet } from '@/components/common/Sheet';
import { Hint } from '@/components/ui/Hint';
import { OptionList } from '@/components/ui/OptionList';
import type { Schemas } from '@/services/api/types';
import { useSession } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { useFormSubmission } from '../../shell/useFormSubmission';

type ReportReason = Schemas['ChatReportReason'];

const REPORT_REASONS: ReportReason[] = ['bullying', 'inappropriate', 'spam', 'other'];

export function ReportSheet({ messageId, onClose }: { messageId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const form = useForm<{ reason: ReportReason }>();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'reason',
    rules: { required: t('chat.reasonRequired') },
  });
  const { onSubmit, isSubmitting, errorMessage } = useFormSubmission(form, async (body) => {
    await api.POST('/chat/{id}/reports', { params: { path: { id: messageId } }, body });
    onClose();
    showToast({ message: t('chat.reportSent') });
  });

  const actions = (
    <>
      <ErrorText message={fieldState.error?.message ?? errorMessage} />
      <Button label={t('chat.sendReport')} onPress={onSubmit} isLoading={isSubmitting} />
    </>
  );
  return (
    <Sheet title={t('chat.report')} description={t('chat.reportHint')} onClose={onClose} actions={actions}>
      <OptionList
        label={t('chat.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`chat.reasons.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <Hint text={t('chat.helpline')} />
    </Sheet>
  );
}
