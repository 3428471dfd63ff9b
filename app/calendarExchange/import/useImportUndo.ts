import { useTranslation } from 'react-i18next';
import { useCalendarImports } from '@/stores/calendarImports';
import { showToast } from '@/stores/toast';

/** Returns a function that undoes an import and reports the outcome in a toast. */
export function useImportUndo(): (importId: string) => Promise<void> {
  const { t } = useTranslation();
  const { undoImport } = useCalendarImports();
  return async (importId) => {
    const { keptCount } = await undoImport(importId);
    showToast({ message: t('calendarExchange.import.undone', { count: keptCount }) });
  };
}
