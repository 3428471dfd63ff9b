import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/stores/theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      stroke={useTheme().primary}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M37 22v-5a6 6 0 0 1 6-6h10a6 6 0 0 1 6 6v5" />
      <Path d="M26 22h44a10 10 0 0 1 10 10v13l-10 9H26l-10-9V32a10 10 0 0 1 10-10z" />
      <Path d="M16 57v20a8 8 0 0 0 8 8h48a8 8 0 0 0 8-8V57M32 49v11M64 49v11M40 69l6 6 11-11" />
    </Svg>
  );
}
