import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ThemeColors } from '@/constants/palettes';
import { useTheme } from '@/stores/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: keyof ThemeColors;
  /** Overrides `tone`, for subject colors. */
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, size = 22, tone = 'text', color }: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? theme[tone]} strokeWidth={1.5} />
    </View>
  );
});
