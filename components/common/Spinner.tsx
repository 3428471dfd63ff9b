import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ThemeColors } from '@/constants/palettes';
import { useTheme } from '@/stores/theme';

export function Spinner({
  tone = 'primary',
  size = 'small',
}: {
  tone?: keyof ThemeColors;
  size?: 'small' | 'large';
}): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator role="progressbar" aria-label={t('common.loading')} color={useTheme()[tone]} size={size} />;
}
