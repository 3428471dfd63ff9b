import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { HStack, VStack } from '@/components/common/Stack';
import { SearchField } from '@/components/ui/SearchField';
import { ROW_HEIGHT } from '@/constants/layout';
import type { Schemas } from '@/services/api/types';
import { useNextcloudLink } from '@/stores/nextcloud';
import { DirectoryListing } from './DirectoryListing';

interface NextcloudPickerSheetProps {
  onSelect: (file: Schemas['NextcloudEntry']) => void;
  onClose: () => void;
}

function DirectoryBrowserSheet({ onSelect, onClose }: NextcloudPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [segments, setSegments] = useState<string[]>([]);
  const [query, setQuery] = useState('');

  function openDirectory(newSegments: string[]): void {
    setSegments(newSegments);
    setQuery('');
  }

  const actions = (
    <HStack>
      <IconButton
        icon={ChevronLeft}
        label={t('nextcloud.parentDirectory')}
        onPress={() => openDirectory(segments.slice(0, -1))}
        disabled={segments.length === 0}
      />
      <SearchField value={query} onChangeText={setQuery} />
    </HStack>
  );
  const breadcrumbs = [t('nextcloud.allFiles'), ...segments].join(' / ');
  return (
    <Sheet title={t('nextcloud.title')} description={breadcrumbs} onClose={onClose} actions={actions}>
      <VStack style={styles.listing}>
        <DirectoryListing
          path={`/${segments.join('/')}`}
          query={query}
          onSelect={(entry) => (entry.isDirectory ? openDirectory([...segments, entry.name]) : onSelect(entry))}
        />
      </VStack>
    </Sheet>
  );
}

export function NextcloudPickerSheet({ onSelect, onClose }: NextcloudPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const link = useNextcloudLink();
  if (link && !link.needsRelink) {
    return <DirectoryBrowserSheet onSelect={onSelect} onClose={onClose} />;
  }

  function handleLink(): void {
    onClose();
    navigation.navigate('Nextcloud');
  }
  return (
    <Sheet
      title={t('nextcloud.title')}
      description={t(link ? 'nextcloud.errors.nextcloud_relink_required' : 'nextcloud.intro')}
      onClose={onClose}
      actions={<Button label={t(link ? 'nextcloud.relink' : 'nextcloud.connectNextcloud')} onPress={handleLink} />}
    />
  );
}

// Keeps the sheet from jumping between directories with few entries.
const styles = StyleSheet.create({ listing: { minHeight: 5 * ROW_HEIGHT } });
