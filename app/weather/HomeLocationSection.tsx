import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { Row } from '@/components/common/Row';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { requestConfirmation } from '@/stores/dialog';
import { useServices } from '@/stores/services';
import { useHomeLocation, useHomeLocationWrites } from '@/stores/weather';
import { TownSearchSheet } from '../classes/TownSearchSheet';
import { useAsyncAction } from '../shell/useAsyncAction';

export function HomeLocationRow({ town }: { town: string | null }): ReactElement {
  const { t } = useTranslation();
  const { deleteHomeLocation } = useHomeLocationWrites();
  const removeAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('weather.removeTitle'),
      message: t('weather.removeMessage'),
      confirmLabel: t('weather.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteHomeLocation();
    }
  });
  return (
    <Row
      icon={House}
      title={town ?? t('weather.savedPosition')}
      subtitle={t(town === null ? 'weather.rounded' : 'weather.townCenter')}
      trailingControl={
        <IconButton
          variant="plain"
          icon={Trash2}
          label={t('weather.removeHome')}
          onPress={removeAction.run}
          isCompact
        />
      }
    />
  );
}

export function HomeLocationSection(): ReactElement {
  const { t } = useTranslation();
  const { location } = useServices();
  const homeLocation = useHomeLocation();
  const { setHomeLocation } = useHomeLocationWrites();
  const [isSearching, setIsSearching] = useState(false);
  const [failure, setFailure] = useState<'denied' | 'unavailable'>();

  const townAction = useAsyncAction(setHomeLocation);
  const locateAction = useAsyncAction(async () => {
    setFailure(undefined);
    const result = await location.requestLocation();
    if (result.status === 'located') {
      await setHomeLocation(result.coordinates);
    } else {
      setFailure(result.status);
    }
  });

  function openTownSearch(): void {
    setFailure(undefined);
    setIsSearching(true);
  }

  return (
    <Section title={t('weather.home')}>
      {homeLocation ? (
        <HomeLocationRow town={homeLocation.town} />
      ) : (
        <EmptyRow icon={House} message={t('weather.noHome')} />
      )}
      <Button
        variant="outline"
        icon={LocateFixed}
        label={t('weather.useLocation')}
        onPress={locateAction.run}
        isLoading={locateAction.isPending}
      />
      <ErrorText message={failure && t(`weather.locationFailures.${failure}`)} />
      <Button
        variant="outline"
        icon={Search}
        label={t('weather.searchTown')}
        onPress={openTownSearch}
        isLoading={townAction.isPending}
      />
      <Hint text={t('weather.privacyHint')} />
      {isSearching && (
        <TownSearchSheet
          title={t('weather.townSearchTitle')}
          onSelect={({ name, lat, lon }) => townAction.run({ town: name, lat, lon })}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Section>
  );
}
