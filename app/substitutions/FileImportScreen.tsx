import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton, useGoBack } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useActiveClass } from '@/stores/classes';
import { showToast } from '@/stores/toast';
import { getErrorMessage } from '../shell/errorMessages';
import { useAsyncAction } from '../shell/useAsyncAction';
import { useDiscardGuard } from '../shell/useDiscardGuard';
import type { FilePreviewState } from './useFilePreview';

interface FileImportScreenProps extends FilePreviewState {
  title: string;
  introTitle: string;
  introMessage: string;
  savedMessage: string;
  /** Undefined until a file has been read. */
  fileName: string | undefined;
  /** Resolves to false if the user decides against saving. */
  confirmSave?: () => Promise<boolean>;
  /** Undefined while there is nothing to save. */
  onSave: (() => Promise<void>) | undefined;
  /** The preview of the file. */
  children: ReactNode;
}

/** The frame of an import: choose a file, check the preview, save. */
export function FileImportScreen({
  title,
  introTitle,
  introMessage,
  savedMessage,
  fileName,
  isLoading,
  errorMessage,
  pickFile,
  confirmSave,
  onSave,
  children,
}: FileImportScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { name } = useActiveClass().schoolClass;
  const [saveErrorMessage, setSaveErrorMessage] = useState<string>();
  const hasPreview = fileName !== undefined;
  const markSaved = useDiscardGuard(hasPreview);

  const saveAction = useAsyncAction(
    async () => {
      setSaveErrorMessage(undefined);
      if (!onSave || (confirmSave && !(await confirmSave()))) {
        return;
      }
      await onSave();
      markSaved();
      goBack();
      showToast({ message: savedMessage });
    },
    (error) => setSaveErrorMessage(getErrorMessage(error)),
  );

  const footer = (
    <ActionBar errorMessage={errorMessage ?? saveErrorMessage}>
      <BackButton />
      {hasPreview ? (
        <>
          <IconButton
            icon={FileUp}
            label={t('substitutions.chooseOtherFile')}
            onPress={pickFile}
            isLoading={isLoading}
          />
          <Button
            label={t('substitutions.import')}
            onPress={saveAction.run}
            isLoading={saveAction.isPending}
            disabled={isLoading || !onSave}
            fills
          />
        </>
      ) : (
        <Button icon={FileUp} label={t('substitutions.chooseFile')} onPress={pickFile} isLoading={isLoading} fills />
      )}
    </ActionBar>
  );
  return (
    <Screen title={title} caption={fileName ?? t('classes.className', { name })} footer={footer} isNarrow>
      <ScrollContent>
        {hasPreview ? children : <EmptyState icon={FileUp} title={introTitle} message={introMessage} />}
      </ScrollContent>
    </Screen>
  );
}
