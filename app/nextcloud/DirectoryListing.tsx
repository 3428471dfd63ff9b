import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { MAX_ATTACHMENT_BYTES } from '@/constants/attachmentLimits';
import { searchItems } from '@/domain/search';
import { joinPhrases } from '@/locales/joinPhrases';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useFileTransfers } from '@/stores/files';
import { useSession } from '@/stores/session';
import { useFileSizeFormat } from '../attachments/useFileSizeFormat';
import { getErrorMessage } from '../shell/errorMessages';
import { useRequest } from '../shell/useRequest';

// A sheet's content is not virtualized; the search reaches the remaining entries.
const MAX_SHOWN_ENTRIES = 100;

type NextcloudEntry = Schemas['NextcloudEntry'];

interface DirectoryListingProps {
  path: string;
  query: string;
  onSelect: (entry: NextcloudEntry) => void;
}

function EntryRow({ entry, onPress }: { entry: NextcloudEntry; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFileSizeFormat();
  if (entry.isDirectory) {
    return <Row icon={Folder} title={entry.name} onPress={onPress} />;
  }
  const isTooLarge = entry.sizeBytes > MAX_ATTACHMENT_BYTES;
  const subtitle = joinPhrases(formatFileSize(entry.sizeBytes), isTooLarge && t('nextcloud.entryTooLarge'));
  return (
    <Row
      icon={isTooLarge ? Ban : FileText}
      title={entry.name}
      subtitle={subtitle}
      onPress={isTooLarge ? undefined : onPress}
      trailing={false}
    />
  );
}

export function DirectoryListing({ path, query, onSelect }: DirectoryListingProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { slowRequestOptions } = useFileTransfers();
  const { data, error, isLoading, retry } = useRequest(path, () =>
    unwrapData(api.GET('/nextcloud/entries', { params: { query: { path } }, ...slowRequestOptions })),
  );
  if (isLoading) {
    return <LoadingState />;
  }
  if (!data) {
    return <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
  }
  if (data.entries.length === 0) {
    return <EmptyRow icon={FolderOpen} message={t('nextcloud.emptyDirectory')} />;
  }

  const entries = searchItems(data.entries, query, ({ name }) => ({ title: name, body: '' }));
  if (entries.length === 0) {
    return <EmptyRow icon={SearchX} message={t('common.noResultsMessage', { query })} />;
  }
  const hiddenCount = entries.length - MAX_SHOWN_ENTRIES;
  return (
    <>
      {entries.slice(0, MAX_SHOWN_ENTRIES).map((entry) => (
        <EntryRow key={entry.path} entry={entry} onPress={() => onSelect(entry)} />
      ))}
      {hiddenCount > 0 && <Hint text={t('nextcloud.moreEntries', { count: hiddenCount })} />}
    </>
  );
}
