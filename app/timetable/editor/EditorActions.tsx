import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton, useGoBack } from '@/components/ui/BackButton';
import { hasErrorCode } from '@/services/api/errors';
import { getErrorMessage } from '../../shell/errorMessages';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useDiscardGuard } from '../../shell/useDiscardGuard';
import { EditorMenu } from './EditorMenu';
import type { ConflictResolution, SlotDraft } from './useSlotDraft';

export function EditorActions({ draft }: { draft: SlotDraft }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const markSaved = useDiscardGuard(draft.hasEdits);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [hasConflict, setHasConflict] = useState(false);

  function handleError(error: unknown): void {
    setHasConflict(hasErrorCode(error, 'version_conflict'));
    setErrorMessage(getErrorMessage(error));
  }

  const saveAction = useAsyncAction(async (resolution?: ConflictResolution) => {
    setErrorMessage(undefined);
    setHasConflict(false);
    await draft.saveEdits(resolution);
    markSaved();
    goBack();
  }, handleError);

  const conflictActions = (
    <>
      <Button label={t('sync.applyMine')} onPress={() => saveAction.run('mine')} />
      <Button label={t('sync.keepTheirs')} variant="outline" onPress={() => saveAction.run('theirs')} />
    </>
  );
  return (
    <ActionBar errorMessage={hasConflict ? undefined : errorMessage}>
      <BackButton />
      <IconButton icon={Undo2} label={t('common.undo')} onPress={draft.undoStep} disabled={!draft.canUndo} />
      <EditorMenu draft={draft} />
      <Button label={t('common.done')} onPress={saveAction.run} isLoading={saveAction.isPending} fills />
      {hasConflict && (
        <Sheet
          title={t('common.errors.version_conflict')}
          description={t('timetable.editor.conflict')}
          onClose={() => setHasConflict(false)}
          actions={conflictActions}
        />
      )}
    </ActionBar>
  );
}
