import { useState } from 'react';
import { MAX_PLAN_FILE_BYTES } from '@/constants/substitutionLimits';
import type { PickedFile } from '@/services/files/types';
import { useServices } from '@/stores/services';
import { getErrorMessage, translateErrorCode } from '../shell/errorMessages';
import { useAsyncAction } from '../shell/useAsyncAction';

export interface FilePreviewState {
  isLoading: boolean;
  errorMessage: string | undefined;
  pickFile: () => void;
}

interface FilePreview<Preview> extends FilePreviewState {
  /** The last file that could be read. A later failure does not clear it. */
  result: { file: PickedFile; preview: Preview } | undefined;
  changeClassName: (className: string) => void;
  editPreview: (preview: Preview) => void;
}

/** Lets the user pick a file of the school, and asks the server what it holds for one class. */
export function useFilePreview<Preview>(
  fetchPreview: (file: PickedFile, className?: string) => Promise<Preview>,
): FilePreview<Preview> {
  const { files } = useServices();
  const [result, setResult] = useState<FilePreview<Preview>['result']>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const previewAction = useAsyncAction(
    async (knownFile?: PickedFile, className?: string) => {
      // No type filter: phones report .htm, .xml and .TXT exports under many media types.
      const file = knownFile ?? (await files.pickDocuments())[0];
      if (!file) {
        return;
      }
      if (file.sizeBytes > MAX_PLAN_FILE_BYTES) {
        setErrorMessage(translateErrorCode('plan_too_large'));
        return;
      }
      setErrorMessage(undefined);
      setResult({ file, preview: await fetchPreview(file, className) });
    },
    (error) => setErrorMessage(getErrorMessage(error)),
  );

  return {
    result,
    errorMessage,
    isLoading: previewAction.isPending,
    pickFile: () => previewAction.run(),
    changeClassName: (className) => previewAction.run(result?.file, className),
    editPreview: (preview) => setResult(result && { ...result, preview }),
  };
}
