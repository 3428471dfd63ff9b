import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { Spinner } from '@/components/common/Spinner';
import { HStack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { SearchField } from '@/components/ui/SearchField';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { getErrorMessage } from '../shell/errorMessages';
import { MIN_TOWN_QUERY_LENGTH, useTownSearch } from './useTownSearch';

const MAX_QUERY_LENGTH = 100;

interface TownSearchSheetProps {
  title: string;
  onSelect: (town: Schemas['Town']) => void;
  onClose: () => void;
}

function TownResults({ query, onSelect }: { query: string } & Pick<TownSearchSheetProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation();
  const { data: towns = [], error, isLoading, retry } = useTownSearch(query);

  if (query.length < MIN_TOWN_QUERY_LENGTH) {
    return <EmptyRow icon={MapPin} message={t('classes.townSearchHint')} />;
  }
  if (error) {
    return (
      <EmptyRow
        icon={CloudOff}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  if (towns.length === 0) {
    return isLoading ? (
      <Row icon={MapPin} title={t('common.loading')} trailing={<Spinner />} />
    ) : (
      <EmptyRow icon={SearchX} message={t('classes.townNotFound', { query })} />
    );
  }
  return (
    <>
      {towns.map((town) => (
        <Row
          key={`${town.name}/${town.lat}/${town.lon}`}
          icon={MapPin}
          title={town.name}
          subtitle={joinPhrases(
            t(`classes.federalStates.${town.federalState}`),
            town.nearestCity && t('classes.distanceToCity', town.nearestCity),
          )}
          onPress={() => onSelect(town)}
        />
      ))}
    </>
  );
}

/** Searches German towns by name, and closes on a choice. */
export function TownSearchSheet({ title, onSelect, onClose }: TownSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function handleSelect(town: Schemas['Town']): void {
    onClose();
    onSelect(town);
  }

  // Below the results, the field stays directly above the keyboard however many towns match.
  const searchControls = (
    <>
      <HStack>
        <SearchField
          label={t('classes.searchTown')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="words"
          autoFocus
        />
      </HStack>
      <Text variant="caption" tone="textMuted" align="center">
        {t('classes.townCredit')}
      </Text>
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={searchControls}>
      <TownResults query={query.trim()} onSelect={handleSelect} />
    </Sheet>
  );
}
