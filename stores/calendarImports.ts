import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import type { PickedFile } from '@/services/files/types';
import { useActiveClass } from './classes';
import { useFileTransfers } from './files';
import { useSession } from './session';

export type ImportSource = { file: PickedFile } | { url: string };

type Visibility = Schemas['CalendarImport']['visibility'];
type ImportRequest = (source: ImportSource, visibility: Visibility) => Promise<Schemas['CalendarImportResult']>;

interface CalendarImports {
  previewImport: ImportRequest;
  runImport: ImportRequest;
  listImports: () => Promise<Schemas['CalendarImport'][]>;
  undoImport: (importId: string) => Promise<{ keptCount: number }>;
}

/** The ICS imports of the active class. Every call needs a connection. */
export function useCalendarImports(): CalendarImports {
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  const { buildUploadOptions, slowRequestOptions } = useFileTransfers();

  function sendSource(
    source: ImportSource,
    visibility: Visibility,
    dryRun: 'true' | 'false',
  ): ReturnType<ImportRequest> {
    const params = { path: { classId }, query: { visibility, dryRun } };
    const options = 'file' in source ? buildUploadOptions(source.file) : { body: source, ...slowRequestOptions };
    return unwrapData(api.POST('/classes/{classId}/calendar-imports', { params, ...options }));
  }

  /** The response holds only counts, so the events arrive in a pull. */
  async function pullAfter<Result>(request: Promise<Result>): Promise<Result> {
    const result = await request;
    await sync.synchronizeScopes();
    return result;
  }

  return {
    previewImport: (source, visibility) => sendSource(source, visibility, 'true'),
    runImport: (source, visibility) => pullAfter(sendSource(source, visibility, 'false')),
    async listImports() {
      const params = { path: { classId } };
      return (await unwrapData(api.GET('/classes/{classId}/calendar-imports', { params }))).imports;
    },
    undoImport(importId) {
      const params = { path: { classId, importId } };
      return pullAfter(unwrapData(api.DELETE('/classes/{classId}/calendar-imports/{importId}', { params })));
    },
  };
}
