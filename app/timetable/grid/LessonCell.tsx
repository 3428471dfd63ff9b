import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { getSubjectStyle } from '@/components/ui/subjectStyle';
import { BORDER_WIDTH, RADIUS } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import { formatCellLabel, type CellContent } from './cellContent';
import { gridStyles } from './gridLayout';
import { GridText } from './GridText';
import { HomeworkBadge } from './HomeworkBadge';

const TITLE_VARIANTS = { detailed: 'body', regular: 'body', narrow: 'secondary', tiny: 'caption' } as const;
const MAX_FULL_SIZE_SHORT_NAME_LENGTH = 5;

interface LessonCellProps {
  content: CellContent;
  frame: ViewStyle;
  /** Omit it for a cell that is part of a larger touch target. */
  onPress?: () => void;
}

// A week mounts about 30 of these at once, so a cell reads no store but the theme, and nests no view that it can omit.
export function LessonCell({ content, frame, onPress }: LessonCellProps): ReactElement {
  const theme = useTheme();
  const { size, title, details, bands, homework, status, isTall, isRunning } = content;
  const { color, fillColor, icon } = getSubjectStyle(theme, content.subject);
  const isCancelled = status === 'cancelled';
  const titleColor = isCancelled ? theme.textMuted : color;
  const hasLongShortName = size !== 'detailed' && title.length > MAX_FULL_SIZE_SHORT_NAME_LENGTH;
  const wrapsTitle = (size === 'tiny' || size === 'narrow') && title.includes(' ');

  const summary = (
    <>
      {isTall && <Icon icon={icon} size={size === 'tiny' ? 16 : 20} color={titleColor} />}
      <GridText
        variant={hasLongShortName ? 'caption' : TITLE_VARIANTS[size]}
        weight="semibold"
        color={titleColor}
        isStruck={isCancelled}
        numberOfLines={wrapsTitle ? 2 : 1}
        style={isTall && styles.titleBelowIcon}
      >
        {title}
      </GridText>
      {details !== '' && <GridText tone="textMuted">{details}</GridText>}
    </>
  );
  const children = (
    <>
      {bands.length === 0 ? summary : <View style={styles.aboveBands}>{summary}</View>}
      {bands.map(({ tone, label }) => (
        <GridText
          key={tone}
          weight="semibold"
          tone="onPrimary"
          style={[
            gridStyles.smallText,
            styles.band,
            size === 'tiny' && styles.tinyBand,
            { backgroundColor: theme[tone] },
          ]}
        >
          {label}
        </GridText>
      ))}
      {homework.length > 0 && <HomeworkBadge homework={homework} color={color} />}
    </>
  );
  const style = [
    styles.cell,
    frame,
    { borderColor: color, backgroundColor: isCancelled ? undefined : fillColor },
    status === 'changed' && [styles.outlined, { borderColor: theme.warning }],
    isCancelled && [styles.outlined, styles.dashed, { borderColor: theme.danger }],
    isRunning && [styles.running, { borderColor: theme.primary }],
  ];

  if (!onPress) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Touchable label={formatCellLabel([content])} onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
  aboveBands: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  band: { alignSelf: 'stretch', paddingVertical: 1 },
  tinyBand: { fontSize: 10, letterSpacing: -0.3 },
  titleBelowIcon: { marginTop: 4 },
  outlined: { borderWidth: BORDER_WIDTH },
  dashed: { borderStyle: 'dashed' },
  running: { borderWidth: 3, borderLeftWidth: 3, borderRightWidth: 3 },
});
