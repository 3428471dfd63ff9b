import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { useGoBack } from '@/components/ui/BackButton';
import { FormScreen } from '@/components/ui/FormScreen';
import { Hint } from '@/components/ui/Hint';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { requestConfirmation } from '@/stores/dialog';
import { useFileTransfers } from '@/stores/files';
import { useSession } from '@/stores/session';
import { usePlanSettings, useSubstitutionFeed } from '@/stores/substitutions';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../shell/useAsyncAction';
import { useDiscardGuard } from '../shell/useDiscardGuard';
import { useFormSubmission } from '../shell/useFormSubmission';
import { buildFeedInput, FeedFields, type FeedFormValues } from './FeedFields';
import { PlanPreview } from './PlanPreview';

const FIELDS_BY_ERROR_CODE = {
  feed_invalid_url: 'url',
  feed_unreachable: 'url',
  feed_not_found: 'url',
  plan_unrecognized: 'url',
  plan_login_page: 'url',
  feed_login_rejected: 'username',
} as const;

/** Two steps: the admin enters the URL and login, then checks what the feed holds before saving. */
export function FeedSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  const feed = useSubstitutionFeed();
  const { className } = usePlanSettings();
  const storedUsername = feed?.username ?? '';
  const [preview, setPreview] = useState<Schemas['PlanPreview']>();
  const form = useForm<FeedFormValues>({
    defaultValues: { url: feed?.url ?? '', className, username: storedUsername, password: '' },
  });
  const markSaved = useDiscardGuard(form.formState.isDirty, preview && (() => setPreview(undefined)));
  const options = { params: { path: { classId } }, ...useFileTransfers().slowRequestOptions };

  function closeWithMessage(message: string): void {
    markSaved();
    goBack();
    showToast({ message });
  }

  async function loadPreview(values: FeedFormValues): Promise<void> {
    const body = buildFeedInput(values, storedUsername);
    setPreview(await unwrapData(api.POST('/classes/{classId}/substitution-feed/preview', { ...options, body })));
    form.setValue('className', values.className, { shouldDirty: true });
  }

  async function saveFeed(values: FeedFormValues): Promise<void> {
    const body = buildFeedInput(values, storedUsername);
    await unwrapData(api.PUT('/classes/{classId}/substitution-feed', { ...options, body }));
    await sync.synchronizeScopes();
    closeWithMessage(t('substitutions.connectedToast'));
  }

  const classNameAction = useAsyncAction((name: string) => loadPreview({ ...form.getValues(), className: name }));
  const submission = useFormSubmission(form, preview ? saveFeed : loadPreview, preview ? {} : FIELDS_BY_ERROR_CODE);
  const disconnectAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('substitutions.disconnectTitle'),
      message: t('substitutions.disconnectMessage'),
      confirmLabel: t('substitutions.disconnectConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await unwrapData(api.DELETE('/classes/{classId}/substitution-feed', options));
      await sync.synchronizeScopes();
      closeWithMessage(t('substitutions.disconnectedToast'));
    }
  });

  return (
    <FormScreen
      {...submission}
      title={t('substitutions.connect')}
      caption={t(preview ? 'substitutions.previewStep' : 'substitutions.urlStep')}
      submitLabel={t(preview ? 'common.save' : 'substitutions.check')}
      isSubmitting={submission.isSubmitting || classNameAction.isPending}
    >
      {preview ? (
        <>
          <PlanPreview preview={preview} onChangeClassName={classNameAction.run} />
          <Hint text={t('substitutions.scheduleHint')} />
        </>
      ) : (
        <FeedFields form={form} storedUsername={storedUsername} onSubmit={submission.onSubmit} />
      )}
      {feed && !preview && (
        <Button
          variant="danger"
          icon={Unlink}
          label={t('substitutions.disconnect')}
          onPress={disconnectAction.run}
          isLoading={disconnectAction.isPending}
        />
      )}
    </FormScreen>
  );
}
