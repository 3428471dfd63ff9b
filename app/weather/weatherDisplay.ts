import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import type { Schemas } from '@/services/api/types';

const CONDITION_ICONS: Record<Schemas['WeatherCondition'], LucideIcon> = {
  'clear-day': Sun,
  'clear-night': Moon,
  'partly-cloudy-day': CloudSun,
  'partly-cloudy-night': CloudMoon,
  cloudy: Cloud,
  wind: Wind,
  fog: CloudFog,
  rain: CloudRain,
  sleet: CloudSnow,
  snow: Snowflake,
  hail: CloudHail,
  thunderstorm: CloudLightning,
};

export function getWeatherIcon({ condition }: Schemas['WeatherHour']): LucideIcon {
  return condition ? CONDITION_ICONS[condition] : Thermometer;
}

export function formatTemperature({ temperature }: Schemas['WeatherHour']): string {
  return temperature === null ? '–' : `${Math.round(temperature)}°`;
}
