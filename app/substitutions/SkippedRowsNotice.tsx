import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';

/** Names the dates and periods of the class's rows that the server could not read. */
export function SkippedRowsNotice({ values }: { values: string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (values.length === 0) {
    return null;
  }
  const valueList = values.map((value) => value || t('substitutions.blankValue')).join(', ');
  return <ErrorText message={t('substitutions.skippedRows', { values: valueList })} />;
}
