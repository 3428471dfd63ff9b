import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import { Icon } from '../common/Icon';
import { Logo } from '../common/Logo';
import { getSubjectStyle, type SubjectAppearance } from './subjectStyle';

const WIDTH = 200;
const HEIGHT = 176;

const SUBJECT_TILES: (SubjectAppearance & { left: number; top: number })[] = [
  { icon: 'radical', colorIndex: 0, left: 4, top: 24 },
  { icon: 'leaf', colorIndex: 3, left: 162, top: 38 },
  { icon: 'book-open', colorIndex: 1, left: 10, top: 120 },
  { icon: 'palette', colorIndex: 6, left: 152, top: 128 },
];

/** The line drawing of empty screens: `icon`, or the logo, in a hexagon with subject tiles around it. */
export function Illustration({
  icon: Glyph,
  showsSubjects = true,
}: {
  icon?: LucideIcon;
  showsSubjects?: boolean;
}): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.canvas}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Polygon
          points="100,2 174,45 174,131 100,174 26,131 26,45"
          fill={theme.surface}
          stroke={theme.divider}
          strokeDasharray="4 4"
        />
      </Svg>
      <View>{Glyph ? <Glyph size={72} color={theme.primary} strokeWidth={1.25} /> : <Logo size={100} />}</View>
      {showsSubjects &&
        SUBJECT_TILES.map(({ left, top, ...subject }) => {
          const { color, fillColor, icon } = getSubjectStyle(theme, subject);
          return (
            <View key={subject.icon} style={[styles.tile, { left, top, backgroundColor: fillColor }]}>
              <Icon icon={icon} color={color} />
            </View>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  tile: { position: 'absolute', padding: 8, borderRadius: RADIUS.control },
});
