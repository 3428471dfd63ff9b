import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { useTranslation } from 'react-i18next';
import { useHomeLocation, useWeatherAvailability } from '@/stores/weather';
import type { MenuItem } from '../more/menuItem';

export function useWeatherMenuItems(): MenuItem[] {
  const { t } = useTranslation();
  const isAvailable = useWeatherAvailability().data;
  const homeLocation = useHomeLocation();
  const item: MenuItem = {
    group: 'account',
    screen: 'Weather',
    icon: CloudSun,
    title: t('weather.title'),
    subtitle: t(homeLocation ? 'weather.menuWithHome' : 'weather.menuWithoutHome'),
  };
  // A stored home location stays removable after the operator has switched weather off.
  return isAvailable || homeLocation ? [item] : [];
}
