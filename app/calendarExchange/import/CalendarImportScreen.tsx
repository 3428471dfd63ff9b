import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { ImportSource } from '@/stores/calendarImports';
import { ImportPreview } from './ImportPreview';
import { SourceForm } from './SourceForm';

/** Both steps share one route, because a source URL can hold a token and must stay out of the browser's history. */
export function CalendarImportScreen(): ReactElement {
  const form = useForm({ defaultValues: { url: '' } });
  const [source, setSource] = useState<ImportSource>();
  if (!source) {
    return <SourceForm form={form} onChoose={setSource} />;
  }
  return <ImportPreview source={source} onCancel={() => setSource(undefined)} />;
}
