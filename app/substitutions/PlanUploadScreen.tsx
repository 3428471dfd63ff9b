import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Hint';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import type { PickedFile } from '@/services/files/types';
import { useActiveClass } from '@/stores/classes';
import { useFileTransfers } from '@/stores/files';
import { useSession } from '@/stores/session';
import { useSubstitutionFeed } from '@/stores/substitutions';
import { FileImportScreen } from './FileImportScreen';
import { PlanPreview } from './PlanPreview';
import { useFilePreview } from './useFilePreview';

export function PlanUploadScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  const { buildUploadOptions } = useFileTransfers();
  const hasFeed = useSubstitutionFeed() !== undefined;

  function uploadPlan(
    file: PickedFile,
    query: { className?: string; dryRun?: string },
  ): Promise<Schemas['PlanPreview']> {
    const params = { path: { classId }, query };
    return unwrapData(api.POST('/classes/{classId}/substitution-imports', { params, ...buildUploadOptions(file) }));
  }

  const { result, changeClassName, ...previewState } = useFilePreview((file, className) =>
    uploadPlan(file, { className, dryRun: 'true' }),
  );

  async function savePlan(file: PickedFile, className: string): Promise<void> {
    await uploadPlan(file, { className });
    await sync.synchronizeScopes();
  }

  return (
    <FileImportScreen
      {...previewState}
      title={t('substitutions.upload')}
      introTitle={t('substitutions.uploadIntroTitle')}
      introMessage={t('substitutions.uploadIntroMessage')}
      savedMessage={t('substitutions.uploadedToast')}
      fileName={result?.file.name}
      onSave={result && (() => savePlan(result.file, result.preview.className))}
    >
      {result && <PlanPreview preview={result.preview} onChangeClassName={changeClassName} />}
      <Hint text={t(hasFeed ? 'substitutions.uploadHintWithFeed' : 'substitutions.uploadHint')} />
    </FileImportScreen>
  );
}
