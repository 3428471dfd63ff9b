import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { useCalendarImports, type ImportSource } from '@/stores/calendarImports';
import { useActiveClass } from '@/stores/classes';
import { VisibilityField } from '../../calendar/editor/VisibilityField';
import { showUndoToast } from '../../shell/undoToast';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useStepBack } from '../../shell/useDiscardGuard';
import { useRequest } from '../../shell/useRequest';
import { PreviewEvents } from './PreviewEvents';
import { PreviewFailure } from './PreviewFailure';
import { PreviewSummary } from './PreviewSummary';
import { useImportUndo } from './useImportUndo';

function countChanges({ createdCount, updatedCount, removedCount }: Schemas['CalendarImportResult']): number {
  return createdCount + updatedCount + removedCount;
}

/** Shows what importing `source` would change, and for whom, and imports it on confirmation. */
export function ImportPreview({ source, onCancel }: { source: ImportSource; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { classId } = useActiveClass();
  const { previewImport, runImport } = useCalendarImports();
  const undoImport = useImportUndo();
  const [visibility, setVisibility] = useState<Schemas['CalendarImport']['visibility']>('class');
  const {
    data: preview,
    error,
    retry,
  } = useRequest(`${classId}/${visibility}`, () => previewImport(source, visibility));

  const importAction = useAsyncAction(async () => {
    const result = await runImport(source, visibility);
    const { importId } = result;
    if (importId) {
      showUndoToast(t('calendarExchange.import.done', { count: countChanges(result) }), () => undoImport(importId));
    }
    // The user may have left the screen during a slow request.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Calendar' }));
    }
  });

  useStepBack(onCancel);

  function renderContent(): ReactElement {
    if (error !== undefined) {
      return <PreviewFailure error={error} onRetry={retry} onChooseAnother={onCancel} />;
    }
    return (
      <>
        <VisibilityField value={visibility} onChange={setVisibility} />
        {preview ? (
          <>
            <PreviewSummary result={preview} />
            <PreviewEvents result={preview} change="removed" />
            <PreviewEvents result={preview} change="updated" />
            <PreviewEvents result={preview} change="created" />
          </>
        ) : (
          <LoadingState />
        )}
      </>
    );
  }

  const footer = (
    <ActionBar>
      <BackButton />
      {preview && (
        <Button
          label={t('calendarExchange.import.confirm', { count: countChanges(preview) })}
          onPress={importAction.run}
          isLoading={importAction.isPending}
          disabled={countChanges(preview) === 0}
          fills
        />
      )}
    </ActionBar>
  );
  const sourceName = 'file' in source ? source.file.name : t('calendarExchange.import.fromUrl');
  const caption = joinPhrases(sourceName, preview?.calendarName);
  return (
    <Screen title={t('calendarExchange.import.preview')} caption={caption} footer={footer} isNarrow>
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
